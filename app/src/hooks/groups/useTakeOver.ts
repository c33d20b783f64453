import { mayTakeOver } from '@meal-decider/core/groups/lobby';

import type { Lobby } from '~/services/groups/lobbies';

import { useMove } from './useMove';
import { useNow } from './useNow';

/** Given only once the host has been away for long enough. */
export function useTakeOver(
  { state, aheadMs }: Lobby,
  viewerId: string
): (() => Promise<unknown>) | undefined {
  const takeOver = useMove(state.code, 'take-over');
  const now = useNow(5000) + aheadMs;
  return mayTakeOver(state, viewerId, now) ? () => takeOver.submit(undefined) : undefined;
}
