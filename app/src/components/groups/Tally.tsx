import { tallyOf } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';
import { dotted } from '~/utils/dotted';
import { unbroken } from '~/utils/unbroken';

/** In a group larger than this, those who have not won yet are left out. */
const LISTED_IN_FULL = 6;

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
    .filter(({ wins }) => wins > 0 || everyone.length <= LISTED_IN_FULL)
    .map(({ id, displayName, wins }) => `${id === ownId ? t('you') : displayName} ${wins}`);
  if (state.earlierSpins === 0 || everyone.every(({ wins }) => wins === 0)) return null;
  return (
    <View testID="tally" className="flex-row items-center justify-center gap-1.5">
      <Icon icon={Trophy} size={16} tone="primary" />
      <Text variant="smallLabel" className="shrink text-center">
        {t('tally', { scores: dotted(...scores.map(unbroken)) })}
      </Text>
    </View>
  );
}
