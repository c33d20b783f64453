import { DIETS, type Diet } from '@meal-decider/core/food/diets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '~/components/kit/Chip';

interface DietChipsProps {
  chosen: readonly Diet[];
  onToggle: (diet: Diet) => void;
}

export function DietChips({ chosen, onToggle }: DietChipsProps): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <ChipRow>
      {DIETS.map((diet) => (
        <Chip
          key={diet}
          label={t(`diets.${diet}`)}
          selected={chosen.includes(diet)}
          onPress={() => onToggle(diet)}
        />
      ))}
    </ChipRow>
  );
}
