import type { Refusal } from '@meal-decider/core/common/refusal';

import { joinGroup, pollGroup } from '~/api/groups';
import { isRefusal } from '~/utils/failure';

import { forgetLobby, knownLobby, receiveState } from './lobbies';

const RETRY_MS = 1000;

/** `offline` mends itself. A refusal ends the watch. */
export type Trouble = 'offline' | Refusal | null;

/** Joins a group that this device has not seen yet, then keeps its state current until aborted. */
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
        () => (isIn ? pollGroup(code, after, signal) : joinGroup(code, signal)),
        after === undefined
      );
      isIn = true;
      after = version;
      onTrouble(null);
    } catch (error) {
      if (signal.aborted) return;
      if (isRefusal(error) && error.status < 500) {
        onTrouble(error);
        return forgetLobby(code);
      }
      onTrouble('offline');
      // The next read is not held, so that "No connection" goes as soon as there is one.
      after = undefined;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
