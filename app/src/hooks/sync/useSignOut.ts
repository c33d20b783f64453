import { summariseQueue } from '@meal-decider/core/sync/queue';
import { t } from 'i18next';
import { useState } from 'react';

import { http } from '~/api/http';
import { showFailure, showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { replica } from '~/services/records/replica';
import { syncNow } from '~/services/sync/start';
import { endSession } from '~/store/session';

/** A poor connection must not keep someone from signing out. */
const PATIENCE_MS = 4000;

async function countUnsent(): Promise<number> {
  const { waiting, refused } = await summariseQueue(replica);
  return waiting + refused;
}

async function mayClear(): Promise<boolean> {
  if ((await countUnsent()) === 0) return true;
  await Promise.race([syncNow(), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  const count = await countUnsent();
  return (
    count === 0 ||
    ask({
      title: t('sync:signOut.title', { count }),
      message: t('sync:signOut.warning', { count }),
      yes: t('sync:signOut.anyway'),
      no: t('sync:signOut.stay'),
    })
  );
}

/** Signing out clears the device's records, so it sends what waits and warns of what is left. */
export function useSignOut(): { signOut: () => Promise<void>; busy: boolean } {
  const [busy, setBusy] = useState(false);
  async function signOut(): Promise<void> {
    setBusy(true);
    try {
      if (!(await mayClear())) return;
      // The call takes the token now. Offline, the token is forgotten here and expires there.
      http.post('/auth/logout').catch(() => undefined);
      await endSession('signedOut');
      showNotice(t('sync:signOut.done'));
    } catch (error) {
      showFailure(error);
    } finally {
      setBusy(false);
    }
  }
  return { signOut, busy };
}
