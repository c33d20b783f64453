// The server erases a photo with the last thing that shows it, and nothing can bring it back. So
// such a removal is out of sight here at once, and reaches the server when its Undo has gone.
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { draftOfTip } from '@meal-decider/core/places/tips';
import { sameData } from '@meal-decider/core/sync/version';
import * as z from '@meal-decider/core/z';
import { Mutex } from 'async-mutex';

import { deleteAvatar, fetchAccount } from '~/api/account';
import { deleteTip, fetchTips } from '~/api/places';
import { serverCache } from '~/api/serverCache';
import { deletePost } from '~/api/social';
import { endPostponingUndo, isUndoPostponing } from '~/hooks/kit/undo';
import { defineStore } from '~/services/storage';
import { currentScope, perScope } from '~/store/scope';
import { updateSessionUser } from '~/store/session';
import { isRefusal } from '~/utils/failure';
import { logged } from '~/utils/log';

/** Well past an Undo, which another window may be showing. */
const ABANDONED_AFTER_MS = 20_000;

const removalSchema = z.object({
  kind: z.enum(['post', 'tip', 'picture', 'record']),
  /** A post's or a record's id, a tip's place or a picture's address. */
  id: z.string(),
  /** What a tip said. */
  seen: z.optional(z.unknown()),
});

export type Removal = z.infer<typeof removalSchema>;

export const postponedRemovals = defineStore({
  ...DEVICE_STORES.postponedRemovals,
  schema: z.array(z.extend(removalSchema, { since: z.number() })),
});

interface Remover {
  send(id: string): Promise<void>;
  /** Asked when a removal is sent late, since another device may have saved something newer. */
  isAsSeen?(removal: Removal): Promise<boolean>;
}

const REMOVERS: Record<Removal['kind'], Remover | undefined> = {
  post: { send: deletePost },
  tip: {
    send: deleteTip,
    isAsSeen: async ({ id, seen }) => sameData(draftOfTip((await fetchTips(id)).mine), seen),
  },
  picture: {
    send: async () => updateSessionUser(await deleteAvatar()),
    isAsSeen: async ({ id }) => (await fetchAccount()).avatarUrl === id,
  },
  // Sync sends it, once it is no longer held back.
  record: undefined,
};

const sending = perScope(() => new Mutex());

const listPostponed = async (): Promise<(Removal & { since: number })[]> =>
  (await postponedRemovals.get()) ?? [];

export async function postpone(removal: Removal): Promise<void> {
  if (!currentScope().session) return;
  await postponedRemovals.update((held) => [...(held ?? []), { ...removal, since: Date.now() }]);
}

/** False if it was no longer waiting. */
export async function dropPostponed({ kind, id }: Removal): Promise<boolean> {
  let wasWaiting = false;
  await postponedRemovals.update((held) => {
    const others = held?.filter((other) => other.kind !== kind || other.id !== id) ?? [];
    wasWaiting = others.length < (held?.length ?? 0);
    return others.length > 0 ? others : null;
  });
  return wasWaiting;
}

async function send(removal: Removal, when: 'onTime' | 'late'): Promise<void> {
  const remover = REMOVERS[removal.kind];
  try {
    if (when === 'onTime' || ((await remover?.isAsSeen?.(removal)) ?? true))
      await remover?.send(removal.id);
  } catch (error) {
    if (!isRefusal(error) || error.status !== 404) throw error;
  }
  if (remover) await serverCache().invalidateQueries();
  await dropPostponed(removal);
}

/** For when its Undo goes. After a failure it waits for `sendAbandoned`. */
export function sendPostponed(removal: Removal): void {
  sending()
    .runExclusive(() => send(removal, 'onTime'))
    .catch(logged('send a removal'));
}

function sendLate(madeBefore: number): Promise<void> {
  return sending().runExclusive(async () => {
    for (const removal of await listPostponed())
      if (removal.since < madeBefore) await send(removal, 'late');
  });
}

/** Sends what a lost connection or a closed app left waiting. */
export async function sendAbandoned(): Promise<void> {
  if (!isUndoPostponing()) await sendLate(Date.now() - ABANDONED_AFTER_MS);
}

/** Ends the Undo, and sends all that waits. */
export function sendAllPostponed(): Promise<void> {
  endPostponingUndo();
  return sendLate(Infinity);
}

export async function heldBackRecordIds(): Promise<string[]> {
  return (await listPostponed()).flatMap(({ kind, id }) => (kind === 'record' ? id : []));
}

/** Without the records, which sync counts. */
export async function countPostponed(): Promise<number> {
  return (await listPostponed()).filter(({ kind }) => kind !== 'record').length;
}
