import { sealedIdIn } from '@meal-decider/core/deletion/sealed-id';
import { OwnerChanged, SyncEngine } from '@meal-decider/core/sync/engine';
import { claimFor, clearAccountData, reclaimFor } from '@meal-decider/core/sync/ownership';
import { summariseQueue } from '@meal-decider/core/sync/queue';
import { t } from 'i18next';
import { AppState } from 'react-native';

import { syncCalls } from '~/api/sync';
import { showNotice } from '~/hooks/kit/notices';
import { navigationRef } from '~/navigation/navigationRef';
import { uploadLocalPhotos } from '~/services/photos/uploadLocalPhotos';
import { pushService } from '~/services/push/pushService';
import { replica } from '~/services/records/replica';
import { onStorageEvent } from '~/services/storage';
import { onSessionEvent, useSession } from '~/store/session';
import { useSyncState } from '~/store/syncState';

import { onReconnect } from './reconnection';

const POLL_MS = 4000;
const LONGEST_WAIT_MS = 30_000;
/** Long enough for a few quick edits to travel together. */
const AFTER_EDIT_MS = 400;

let timer: ReturnType<typeof setTimeout> | undefined;
let running: Promise<void> | undefined;
let next: Promise<void> | undefined;
let failures = 0;

const review = (): { label: string; onPress: () => void } => ({
  label: t('sync:review'),
  onPress: () => navigationRef.navigate('Settings'),
});

async function syncOnce(): Promise<void> {
  const { user, token } = useSession.getState();
  if (!user || !token) return;
  try {
    await reclaimFor(replica, user.id, sealedIdIn(token));
    const before = await summariseQueue(replica);
    const transport = { ...syncCalls(token), uploadPhotos: uploadLocalPhotos };
    await new SyncEngine(replica, transport, user.id).sync();
    failures = 0;
    useSyncState.setState({ failure: null });
    const count = (await summariseQueue(replica)).refused - before.refused;
    if (count > 0) showNotice(t('sync:refusedNotice', { count }), review());
  } catch (failure) {
    if (failure instanceof OwnerChanged) return;
    failures += 1;
    useSyncState.setState({ failure });
  }
}

function syncIn(delayMs: number): void {
  clearTimeout(timer);
  if (useSession.getState().token) timer = setTimeout(() => void syncNow(), delayMs);
}

/** Resolves once a sync that began after this call has ended. A failure goes to `useSyncState`. */
export function syncNow(): Promise<void> {
  if (running) {
    return (next ??= running.then(() => {
      next = undefined;
      return syncNow();
    }));
  }
  clearTimeout(timer);
  return (running = syncOnce().finally(() => {
    running = undefined;
    if (AppState.currentState === 'background') return;
    syncIn(Math.min(POLL_MS * 2 ** failures, LONGEST_WAIT_MS));
  }));
}

/** Ties the device's records to the session, and syncs whenever there is a reason to. */
export function startSync(): void {
  onSessionEvent(async (event) => {
    if (event.type === 'starting') return claimFor(replica, event.user.id, event.sealedId);
    // An expired token keeps the records and the queue for when that account signs in again.
    if (event.reason === 'expired') return;
    await clearAccountData(replica);
    await pushService.cancelAll();
  });
  useSession.subscribe(({ token }, before) => {
    if (token === before.token) return;
    useSyncState.setState({ failure: null });
    syncIn(0);
  });
  onStorageEvent((event) => {
    if (event.type === 'records' && event.queue && event.collections.length > 0) {
      if (running) void syncNow();
      else syncIn(AFTER_EDIT_MS);
    }
    if (event.type === 'failed') showNotice(event.message);
    if (event.type === 'unreadable') showNotice(t('sync:unreadable.notice'), review());
  });
  // Leaving counts too: it is the last chance to send an edit that was just made.
  AppState.addEventListener('change', () => void syncNow());
  onReconnect(() => syncIn(0));
  syncIn(0);
}
