import type { UntimedState } from '@meal-decider/core/groups/state';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { suggestedTitle } from '~/utils/groups/wording';

import { useMove } from './useMove';

interface AgainButton {
  label: string;
  busy: boolean;
  onPress: () => void;
}

/** The button that makes these people's next group, or joins it if someone else just has. */
export function useSpinAgain(state: UntimedState, lastWinnerSitsOut?: boolean): AgainButton {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const again = useMove(state.code, 'again');

  async function onPress(): Promise<void> {
    // "Friday dinner" is wrong on a Tuesday, but a title of their own carries over.
    const wasSuggested = state.title === suggestedTitle(new Date(state.createdAt));
    const title = wasSuggested ? suggestedTitle(new Date()) : undefined;
    const next = await again.attempt({ title, lastWinnerSitsOut });
    if (next && navigation.isFocused())
      navigation.dispatch(StackActions.replace('Lobby', { code: next.code }));
  }

  return { label: t(state.followUpOpen ? 'joinNext' : 'again'), busy: again.isBusy, onPress };
}
