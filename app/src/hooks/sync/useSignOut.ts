import { t } from 'i18next';
import { useState } from 'react';

import { showFailure, showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { sendUnsent } from '~/services/sync/start';
import { endSession } from '~/store/session';

async function mayClear(): Promise<boolean> {
  const count = await sendUnsent();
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
