import { SyncEngine, type Transport } from '@meal-decider/core/sync/engine';
import { summariseQueue } from '@meal-decider/core/sync/queue';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';

import { pullPage, pushChanges } from '~/api/sync';
import { showNotice, type Notice } from '~/hooks/kit/notices';
import { endPostponingUndo } from '~/hooks/kit/undo';
import { navigationRef } from '~/navigation/navigationRef';
import { isInFront, isOnline, onLeaving, onReturn } from '~/services/connectivity';
import { uploadLocalPhotos } from '~/services/photos/uploadLocalPhotos';
import { replica } from '~/services/records/replica';
import { onStorageChange } from '~/services/storage';
import { createScoped, currentScope, perScope } from '~/store/scope';
import { logError, logged } from '~/utils/log';

import { countPostponed, heldBackRecordIds, sendAbandoned, sendAllPostponed } from './postponed';

const POLL_MS = 4000;
const LONGEST_WAIT_MS = 30_000;
/** Long enough for a few quick edits to travel together. */
const AFTER_EDIT_MS = 400;
/** A poor connection must not keep someone from signing out. */
const PATIENCE_MS = 4000;
const CATCH_UP_MS = 1000;

interface SyncState {
  /** Why this tab's last attempt failed, and how many have in a row. */
  failure: unknown;
  failures: number;
  /** The last page's hint for the Tonight card. */
  tonight?: string;
}

export const useSyncState = createScoped<SyncState>(() => ({ failure: null, failures: 0 }));

const runner = perScope((scope) => ({
  timer: scope.timer(),
  lock: new Mutex(),
  /** The sync that has yet to begin. Whoever asks for one meanwhile shares it. */
  next: undefined as Promise<void> | undefined,
}));

const review = (): Notice['action'] => ({
  label: t('sync:review'),
  onPress: () => navigationRef.navigate('Settings'),
});

const transport: Transport = {
  async pull(since) {
    const page = await pullPage(since);
    useSyncState.setState({ tonight: page.tonight });
    return page;
  },
  push: pushChanges,
  uploadPhotos: uploadLocalPhotos,
};

async function syncOnce(): Promise<void> {
  try {
    const before = await summariseQueue(replica);
    await new SyncEngine(replica, transport, heldBackRecordIds).sync();
    await sendAbandoned();
    useSyncState.setState({ failure: null, failures: 0 });
    const count = (await summariseQueue(replica)).refused - before.refused;
    if (count > 0) showNotice(t('sync:refusedNotice', { count }), review());
  } catch (failure) {
    logError('sync', failure);
    useSyncState.setState(({ failures }) => ({ failure, failures: failures + 1 }));
  }
}

/** Resolves once a sync that began after this call has ended. A failure goes to `useSyncState`. */
export async function syncNow(): Promise<void> {
  if (!currentScope().session) return;
  const own = runner();
  await (own.next ??= own.lock.runExclusive(async () => {
    own.next = undefined;
    own.timer.stop();
    await syncOnce();
    const waitMs = Math.min(POLL_MS * 2 ** useSyncState.getState().failures, LONGEST_WAIT_MS);
    if (isInFront()) own.timer.start(waitMs, syncNow);
  }));
}

/** Fetches what other devices have just changed, if that can be done without a noticeable wait. */
export async function catchUp(): Promise<void> {
  if (!isOnline() || useSyncState.getState().failures > 0) return;
  await Promise.race([syncNow(), currentScope().sleep(CATCH_UP_MS)]);
}

async function countUnsent(): Promise<number> {
  const { waiting, refused } = await summariseQueue(replica);
  return waiting + refused + (await countPostponed());
}

/** Tries for a few seconds to send what waits, and gives the number of edits that the server lacks. */
export async function sendUnsent(): Promise<number> {
  if ((await countUnsent()) === 0) return 0;
  const sent = sendAllPostponed().catch(logged('send a removal')).then(syncNow);
  await Promise.race([sent, currentScope().sleep(PATIENCE_MS)]);
  return countUnsent();
}

/** Syncs whenever there is a reason to. */
export function startSync(): void {
  const afterEdit = currentScope().timer();
  onStorageChange((change) => {
    const isEdit = change.type === 'records' && change.queue && change.collections.length > 0;
    if (isEdit) afterEdit.start(AFTER_EDIT_MS, syncNow);
    if (change.type === 'unreadable') showNotice(t('sync:unreadable.notice'), review());
  });
  onReturn(syncNow);
  // It is the last chance to send an edit or a removal that was just made.
  onLeaving(endPostponingUndo);
  onLeaving(syncNow);
  void syncNow();
}
