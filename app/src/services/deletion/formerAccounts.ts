import {
  accountsOn,
  handOver,
  NOBODY,
  removeShare,
  replicaOf,
} from '@meal-decider/core/sync/ownership';
import { t } from 'i18next';

import { fetchFate } from '~/api/deletion';
import { inform } from '~/hooks/kit/questions';
import { announce, currentOwner } from '~/services/storage/changes';
import { deviceStorage } from '~/services/storage/device';
import { currentScope } from '~/store/scope';

import { removeUnusedFiles } from './wipeDevice';

async function settle(accountId: string): Promise<void> {
  const scope = currentScope();
  const { signedId } = await scope.guard(
    replicaOf(deviceStorage, accountId).transact(async ({ state }) => state)
  );
  if (!signedId) return;
  const { deleted, lost } = await fetchFate(signedId);
  if (deleted) {
    await removeShare(deviceStorage, accountId);
    await removeUnusedFiles();
  } else if (lost && !scope.session) {
    // This is the only copy now, and its account can never return for it.
    await handOver(deviceStorage, accountId, NOBODY);
    await announce({ type: 'everything' });
    void inform(t('sync:lostAccount.title'), t('sync:lostAccount.message'));
  }
}

/** Acts on what has become of the accounts that left data here. With no token, no 401 would tell. */
export async function settleFormerAccounts(): Promise<void> {
  const scope = currentScope();
  for (const accountId of await scope.guard(accountsOn(deviceStorage))) {
    if (accountId !== currentOwner()) await scope.guard(settle(accountId));
  }
}
