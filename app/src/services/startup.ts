import { migrateDevice } from '@meal-decider/core/sync/migrations';
import { notifyManager } from '@tanstack/react-query';
import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { inform } from '~/hooks/kit/questions';
import type { Landing } from '~/navigation/landing';
import { currentScope, onNewScope, type Scope } from '~/store/scope';
import { followOtherTab, heldAccount, resumeSession } from '~/store/session';
import { logError, logged } from '~/utils/log';

import { keepEntitlementCurrent } from './billing/start';
import { watchConnectivity } from './connectivity';
import { explainDeletion } from './deletion/leave';
import { startDeletionWatch } from './deletion/start';
import { pushService } from './push/pushService';
import { keepRecipesOffline } from './recipes/start';
import { endRetiredTokens } from './retiredTokens';
import { hearOtherTabs, onStorageChange } from './storage/changes';
import { deviceStorage } from './storage/device';
import { startSync } from './sync/start';

/** A scope whose screens can be shown. */
export interface OpenScope {
  scope: Scope;
  landing?: Landing;
}

interface StartUpListener {
  onOpen(open: OpenScope): void;
  onFailure(error: unknown): void;
}

/** Says why the last account has gone, and gives the screens to open. */
async function explainArrival({
  arrival: { ended, landing },
}: Scope): Promise<Landing | undefined> {
  if (ended?.reason === 'expired') showNotice(t('shell:signedOut'));
  if (ended?.reason === 'revoked') showNotice(t('sync:revoked'));
  if (ended?.leftData) void inform(t('deletion:wipeFailedTitle'), t('deletion:wipeFailed'));
  else if (ended?.reason === 'deleted') return explainDeletion(ended.accountId);
  return landing;
}

/** What a scope needs before its first screen. */
async function openScope(scope: Scope): Promise<OpenScope> {
  onStorageChange(async (change) => {
    const isAccount = change.type === 'value' && change.key === heldAccount.storageKey();
    if (isAccount || change.type === 'everything') await followOtherTab();
  });
  startSync();
  const [landing] = await Promise.all([explainArrival(scope), keepEntitlementCurrent()]);
  return { scope, landing };
}

/** What a scope does in the background, once its first screen is there. */
export function startBackgroundWork(): void {
  endRetiredTokens();
  startDeletionWatch();
  keepRecipesOffline();
}

/** Sets the app up, and opens each scope as it begins. Returns the function that stops it all. */
export function startUp({ onOpen, onFailure }: StartUpListener): () => void {
  function fail(error: unknown): void {
    logError('start', error);
    onFailure(error);
  }
  const stops = [
    onNewScope((scope) => void scope.guard(openScope(scope)).then(onOpen, fail)),
    () => currentScope().end(),
  ];
  async function start(): Promise<void> {
    // With the default, a timer, a second tap can arrive before `isPending` has made its button busy.
    notifyManager.setScheduler(queueMicrotask);
    watchConnectivity();
    pushService.start();
    stops.push(hearOtherTabs(logged('follow another tab')));
    await migrateDevice(deviceStorage);
    await resumeSession();
  }
  start().catch(fail);
  return () => stops.forEach((stop) => stop());
}
