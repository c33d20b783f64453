import { allAgree, canSpin, onlyPick, stillAwaited } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { useTranslation } from 'react-i18next';

import { othersAwaited } from '~/utils/groups/progress';

import { useMove } from './useMove';

interface Decision {
  label: string;
  /** Whether everyone has had their say. */
  isDue: boolean;
  busy: boolean;
  onPress: () => Promise<unknown>;
}

/** How the host can end the lobby now, if at all. The label names whoever would be left out. */
export function useDecision(state: UntimedState): Decision | undefined {
  const { t } = useTranslation('groups');
  const spin = useMove(state.code, 'spin');
  const goWith = useMove(state.code, 'go-with');
  const isDue = stillAwaited(state).length === 0 && state.members.length > 1;
  const lone = onlyPick(state);
  if (lone) {
    const onPress = (): Promise<unknown> => goWith.submit({ pickId: lone.id });
    return { label: t('goWith', { label: lone.label }), isDue, busy: goWith.isBusy, onPress };
  }
  if (!canSpin(state)) return undefined;

  const names = othersAwaited(state, state.hostId ?? '');
  const label = names
    ? t('spinWithout', { names })
    : !isDue
      ? t('spinWithoutYou')
      : allAgree(state)
        ? t('goWith', { label: state.picks[0]?.label ?? '' })
        : t('spin');
  return { label, isDue, busy: spin.isBusy, onPress: () => spin.submit(undefined) };
}
