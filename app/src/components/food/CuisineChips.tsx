import { cuisineName } from '@meal-decider/core/food/cuisines';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '~/components/kit/Chip';

interface CuisineChipsProps {
  offered: readonly string[];
  /** One that is not on offer gets a chip too, so that it can be switched off. */
  chosen: readonly string[];
  onToggle: (cuisine: string) => void;
}

export function CuisineChips({ offered, chosen, onToggle }: CuisineChipsProps): ReactElement {
  return (
    <ChipRow>
      {[...new Set([...offered, ...chosen])].map((key) => (
        <Chip
          key={key}
          label={cuisineName(key)}
          selected={chosen.includes(key)}
          onPress={() => onToggle(key)}
        />
      ))}
    </ChipRow>
  );
}
