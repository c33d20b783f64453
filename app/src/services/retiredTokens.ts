import { http } from '~/api/http';
import { currentScope } from '~/store/scope';
import { isRefusal } from '~/utils/failure';
import { logError } from '~/utils/log';

import { onReturn } from './connectivity';
import { forgetRetired, retiredTokens } from './tokenVault';

const RETRY_MS = 30_000;

async function endOnServer(token: string): Promise<void> {
  try {
    await http.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (!isRefusal(error) || error.status !== 401) throw error;
  }
  await forgetRetired(token);
}

/** Ends on the server the sign-ins that ended here, as soon as it can be reached. */
export function endRetiredTokens(): void {
  const retry = currentScope().timer();
  async function endAll(): Promise<void> {
    try {
      for (const token of await retiredTokens()) await endOnServer(token);
    } catch (error) {
      logError('end a sign-in', error);
      retry.start(RETRY_MS, endAll);
    }
  }
  onReturn(endAll);
  void endAll();
}
