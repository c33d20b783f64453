import { tallyOf } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';
import { dotted } from '~/utils/dotted';

/** A larger group lists its leaders and the viewer. The circle's page has everyone. */
const LISTED_IN_FULL = 6;
const LEADERS = 3;

interface TallyProps {
  state: UntimedState;
  viewerId: string;
  isRevealed: boolean;
}

/** Who has won how often, on one line. A first spin has no tally, nor has a row of noughts. */
export function Tally({ state, viewerId, isRevealed }: TallyProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const ownId = state.members.find(({ userId }) => userId === viewerId)?.id;
  const everyone = tallyOf(state, isRevealed);
  const scores = everyone
    .filter(
      ({ id, wins }, rank) =>
        everyone.length <= LISTED_IN_FULL || id === ownId || (rank < LEADERS && wins > 0)
    )
    .map(({ id, displayName, wins }) => `${id === ownId ? t('you') : displayName}\u00a0${wins}`);
  if (state.earlierSpins === 0 || everyone.every(({ wins }) => wins === 0)) return null;
  return (
    <View testID="tally" className="flex-row items-center justify-center gap-1.5">
      <Icon icon={Trophy} size={16} tone="primary" />
      <Text variant="smallLabel" className="min-w-0 shrink text-center">
        {t('tally', { scores: dotted(...scores) })}
      </Text>
    </View>
  );
}
