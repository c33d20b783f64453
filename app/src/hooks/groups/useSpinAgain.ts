import type { UntimedState } from '@meal-decider/core/groups/state';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { deviceTimeZone } from '~/utils/groups/times';
import { suggestedCircleName, suggestedTitle } from '~/utils/groups/wording';

import { useMove } from './useMove';

interface AgainButton {
  label: string;
  busy: boolean;
  onPress: () => Promise<void>;
}

/** The button that opens these people's next spin, and makes them a circle if they are none yet. */
export function useSpinAgain(
  state: UntimedState,
  viewerId: string,
  lastWinnerSitsOut?: boolean
): AgainButton | undefined {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const again = useMove(state.code, 'again');
  if (state.members.some(({ userId, guest }) => guest && userId === viewerId)) return undefined;

  async function onPress(): Promise<void> {
    // "Friday dinner" is no name for a circle, but a title of their own carries over.
    const createdAt = new Date(state.createdAt);
    const wasSuggested = state.title === suggestedTitle(createdAt);
    const title = wasSuggested ? suggestedCircleName(createdAt) : undefined;
    const { code } = await again.submit(
      state.circleId ? {} : { title, lastWinnerSitsOut, timeZone: deviceTimeZone() }
    );
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Lobby', { code }));
  }

  const label = state.followUpOpen ? 'joinNext' : state.circleId ? 'spinAgain' : 'again';
  return { label: t(label), busy: again.isBusy, onPress };
}
