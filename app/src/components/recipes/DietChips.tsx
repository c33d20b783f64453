import { DIETS, type Diet } from '@meal-decider/core/food/diets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '~/components/kit/Chip';

export function toggled<T>(list: readonly T[], entry: T): T[] {
  return list.includes(entry) ? list.filter((other) => other !== entry) : [...list, entry];
}

export function DietChips({
  diets,
  onChange,
}: {
  diets: Diet[];
  onChange: (diets: Diet[]) => void;
}): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <ChipRow>
      {DIETS.map((diet) => (
        <Chip
          key={diet}
          label={t(`diets.${diet}`)}
          selected={diets.includes(diet)}
          onPress={() => onChange(toggled(diets, diet))}
        />
      ))}
    </ChipRow>
  );
}
