// The server erases a photo with the last thing that shows it, and nothing can bring it back. So
// such a removal is out of sight here at once, and reaches the server when its Undo has gone.
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';
import { Mutex } from 'async-mutex';

import { serverCache } from '~/api/serverCache';
import { endPostponingUndo, isUndoPostponing } from '~/hooks/kit/undo';
import { isInFront } from '~/services/connectivity';
import { defineStore } from '~/services/storage';
import { currentScope, perScope } from '~/store/scope';
import { isRefusal } from '~/utils/failure';
import { logged } from '~/utils/log';

import { removalSchema, REMOVERS, type Removal } from './removers';

/** Several syncs long, since the window that offers its Undo renews it with each. */
const ABANDONED_AFTER_MS = 20_000;

const postponedSchema = z.extend(removalSchema, { renewedAt: z.number() });
type Postponed = z.infer<typeof postponedSchema>;

export const postponedRemovals = defineStore({
  ...DEVICE_STORES.postponedRemovals,
  schema: z.array(postponedSchema),
});

const sending = perScope(() => new Mutex());
const listPostponed = async (): Promise<Postponed[]> => (await postponedRemovals.get()) ?? [];
const renewed = (removal: Removal): Postponed => ({ ...removal, renewedAt: Date.now() });
const isSame = (a: Removal, b: Removal): boolean => a.kind === b.kind && a.id === b.id;

export async function postpone(removal: Removal): Promise<void> {
  if (!currentScope().session) return;
  await postponedRemovals.update((held) => [...(held ?? []), renewed(removal)]);
}

/** False if the server may have been told already. */
export async function dropPostponed(removal: Removal): Promise<boolean> {
  let wasWaiting = false;
  await postponedRemovals.update((held) => {
    const others = held?.filter((other) => !isSame(other, removal)) ?? [];
    wasWaiting = others.length < (held?.length ?? 0);
    return others.length > 0 ? others : null;
  });
  return wasWaiting || !currentScope().session;
}

function unlessGone(error: unknown): void {
  if (!isRefusal(error) || error.status !== 404) throw error;
}

async function send(removal: Removal): Promise<void> {
  const remover = REMOVERS[removal.kind];
  if (await remover.shouldSend(removal)) await remover.send(removal.id);
}

function sendWaiting(isChosen: (removal: Postponed) => boolean): Promise<void> {
  return sending().runExclusive(async () => {
    for (const removal of (await listPostponed()).filter(isChosen)) {
      await send(removal).catch(unlessGone);
      await serverCache().invalidateQueries({ queryKey: [REMOVERS[removal.kind].listedIn] });
      await dropPostponed(removal);
    }
  });
}

/** For when its Undo goes. After a failure it waits for `sendAbandoned`. */
export function sendPostponed(removal: Removal): void {
  if (!currentScope().session) return;
  // A page that is closing can neither read its storage nor wait for an answer.
  const inHaste = isInFront() ? undefined : REMOVERS[removal.kind].send(removal.id);
  Promise.allSettled([inHaste])
    .then(() => sendWaiting((other) => isSame(other, removal)))
    .catch(logged('send a removal'));
}

/** Sends what a lost connection or a closed app left waiting. Each sync calls it. */
export async function sendAbandoned(): Promise<void> {
  if (isUndoPostponing()) await postponedRemovals.update((held) => held?.map(renewed) ?? null);
  else await sendWaiting(({ renewedAt }) => renewedAt < Date.now() - ABANDONED_AFTER_MS);
}

/** Ends the Undo, and sends all that waits. */
export function sendAllPostponed(): Promise<void> {
  endPostponingUndo();
  return sendWaiting(() => true);
}

export async function heldBackRecordIds(): Promise<string[]> {
  return (await listPostponed()).flatMap(({ kind, id }) => (kind === 'recipe' ? id : []));
}

/** Without the recipes, which sync counts. */
export async function countPostponed(): Promise<number> {
  return (await listPostponed()).filter(({ kind }) => kind !== 'recipe').length;
}
