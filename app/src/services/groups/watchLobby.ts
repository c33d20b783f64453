import type { Refusal } from '@meal-decider/core/common/refusal';
import type { GroupState } from '@meal-decider/core/groups/state';

import { joinGroup, pollGroup } from '~/api/groups';
import { currentScope } from '~/store/scope';
import { isRefusal } from '~/utils/failure';

import { forgetLobby, knownLobby, receiveState } from './lobbies';

const RETRY_MS = 1000;

/** A passing failure mends itself. A refusal ends the watch. */
export type Trouble = { passing?: unknown; refusal?: Refusal } | null;

/** Someone who is only invited can look in without joining, which their pick then does. */
async function enter(code: string, signal: AbortSignal): Promise<GroupState> {
  try {
    return await pollGroup(code, undefined, signal);
  } catch (error) {
    if (isRefusal(error, 'not_a_member')) return joinGroup(code, signal);
    throw error;
  }
}

/** Enters a group that this device has not seen yet, then keeps its state current until aborted. */
export async function watchLobby(
  code: string,
  signal: AbortSignal,
  onTrouble: (trouble: Trouble) => void
): Promise<void> {
  let isIn = knownLobby(code) !== undefined;
  let after: number | undefined;

  while (!signal.aborted) {
    try {
      const { version } = await receiveState(
        () => (isIn ? pollGroup(code, after, signal) : enter(code, signal)),
        after === undefined
      );
      isIn = true;
      after = version;
      onTrouble(null);
    } catch (error) {
      if (signal.aborted) return;
      if (isRefusal(error) && error.status < 500) {
        onTrouble({ refusal: error });
        return forgetLobby(code);
      }
      onTrouble({ passing: error });
      // The next read is not held, so that "No connection" goes as soon as there is one.
      after = undefined;
      await currentScope().sleep(RETRY_MS);
    }
  }
}
