import { tallyOf } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/kit/Badge';
import { SectionTitle } from '~/components/kit/Card';

/** In a group larger than this, those who have not won yet are left out. */
const LISTED_IN_FULL = 6;

/** Who has won how often. A group's first spin has no tally. */
export function Tally({
  state,
  isRevealed,
}: {
  state: UntimedState;
  isRevealed: boolean;
}): ReactElement | null {
  const { t } = useTranslation('groups');
  const everyone = tallyOf(state, isRevealed);
  const listed = everyone.filter(({ wins }) => wins > 0 || everyone.length <= LISTED_IN_FULL);
  if (state.earlierSpins === 0 || listed.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title={t('tally')} />
      <View className="flex-row flex-wrap gap-1.5">
        {listed.map(({ id, displayName: name, wins }) => (
          <Badge
            key={id}
            ground={wins > 0 ? 'primaryTint' : 'surfaceDim'}
            label={t('wins', { name, count: wins })}
          />
        ))}
      </View>
    </View>
  );
}
