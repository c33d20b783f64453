import { narrowGap, onDeviceClock, type ClockGap } from '@meal-decider/core/groups/clock';
import type { GroupState, UntimedState } from '@meal-decider/core/groups/state';

import { serverCache } from '~/api/serverCache';
import { perScope } from '~/store/scope';

/** A smaller correction of the clock is not worth disturbing a turning wheel for. */
const CLOCK_JUMP_MS = 1000;

export interface Lobby {
  state: UntimedState;
  /** When every wheel stops, by this device's clock. */
  stopsAt?: number;
}

const clock = perScope<{ gap: ClockGap | null }>(() => ({ gap: null }));

export const lobbyKey = (code: string): string[] => ['lobby', code];

export const knownLobby = (code: string): Lobby | undefined =>
  serverCache().getQueryData(lobbyKey(code));

export function forgetLobby(code: string): void {
  void serverCache().resetQueries({ queryKey: lobbyKey(code) });
}

/**
 * Makes a call that answers with a group's state, sets the clock by it, and keeps the state unless
 * a newer one overtook it. `isFresh` keeps it regardless, as the server may have been restored.
 */
export async function receiveState(
  call: () => Promise<GroupState>,
  isFresh = false
): Promise<UntimedState> {
  const sentAt = Date.now();
  const { askedAt, serverTime, ...state } = await call();
  const gap = narrowGap(clock().gap, { sentAt, askedAt, serverTime, answeredAt: Date.now() });
  clock().gap = gap;

  const known = knownLobby(state.code);
  const isOvertaken = known && !isFresh && known.state.version > state.version;
  if (isOvertaken) return state;

  const moment = state.revealAt ? onDeviceClock(state.revealAt, gap) : undefined;
  const isSettled = Math.abs((moment ?? NaN) - (known?.stopsAt ?? NaN)) < CLOCK_JUMP_MS;
  const lobby: Lobby = { state, stopsAt: isSettled ? known?.stopsAt : moment };
  serverCache().setQueryData(lobbyKey(state.code), lobby);
  return state;
}
