import { narrowGap, onDeviceClock, type ClockGap } from '@meal-decider/core/groups/clock';
import type { GroupState, UntimedState } from '@meal-decider/core/groups/state';

import { serverCache } from '~/api/serverCache';
import { perScope } from '~/store/scope';

/** A smaller correction of the clock is not worth disturbing a turning wheel for. */
const CLOCK_JUMP_MS = 1000;

export interface Lobby {
  state: UntimedState;
  /** How far the server's clock is ahead of this device's. */
  aheadMs: number;
  /** When every wheel stops, by this device's clock. */
  stopsAt?: number;
}

const clock = perScope((): { gap: ClockGap | null } => ({ gap: null }));

export const lobbyKey = (code: string): string[] => ['lobby', code];

export const knownLobby = (code: string): Lobby | undefined =>
  serverCache().getQueryData(lobbyKey(code));

export function forgetLobby(code: string): void {
  void serverCache().resetQueries({ queryKey: lobbyKey(code) });
}

/**
 * Call it as a request for a group's state leaves. What it gives sets the clock by the answer, and
 * keeps the state unless a newer one overtook it. `isFresh` keeps it regardless, as the server may
 * have been restored.
 */
export function expectState(isFresh = false): (answer: GroupState) => Lobby {
  const sentAt = Date.now();
  return ({ askedAt, serverTime, ...state }) => {
    const gap = narrowGap(clock().gap, { sentAt, askedAt, serverTime, answeredAt: Date.now() });
    clock().gap = gap;
    const known = knownLobby(state.code);
    if (known && !isFresh && known.state.version > state.version) return known;

    const ahead = Date.parse(serverTime) - onDeviceClock(serverTime, gap);
    const isSettled = known && Math.abs(ahead - known.aheadMs) < CLOCK_JUMP_MS;
    const moment = state.revealAt ? Date.parse(state.revealAt) - ahead : undefined;
    const lobby: Lobby = {
      state,
      aheadMs: isSettled ? known.aheadMs : ahead,
      stopsAt: moment && isSettled ? (known.stopsAt ?? moment) : moment,
    };
    serverCache().setQueryData(lobbyKey(state.code), lobby);
    return lobby;
  };
}

export async function receiveState(
  call: () => Promise<GroupState>,
  isFresh = false
): Promise<UntimedState> {
  const keep = expectState(isFresh);
  return keep(await call()).state;
}
