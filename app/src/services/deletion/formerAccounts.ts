import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { disown } from '@meal-decider/core/sync/ownership';
import { dropParked, parkedAccounts, parkedPhotos } from '@meal-decider/core/sync/parked';
import type { ReplicaState } from '@meal-decider/core/sync/replica';
import { t } from 'i18next';

import { fetchFate } from '~/api/deletion';
import { inform } from '~/hooks/kit/questions';
import { photoFiles } from '~/services/photos/photoFiles';
import { replica } from '~/services/records/replica';
import { deviceStorage } from '~/services/storage/device';
import { useSession } from '~/store/session';

import { leaveDeletedAccount } from './leave';

/** Whose records are on the device although their sign-in has ended. */
async function expiredOwner(): Promise<Partial<ReplicaState>> {
  const state = await replica.transact(async ({ state }) => state);
  return useSession.getState().user ? {} : state;
}

/** Acts on what has become of that account. With no token, no 401 would tell. */
export async function settleExpiredOwner(): Promise<void> {
  const { owner, sealedId } = await expiredOwner();
  if (!owner || !sealedId) return;
  const { deleted, lost } = await fetchFate(sealedId);
  // Someone may have signed in while the server answered.
  if ((await expiredOwner()).owner !== owner) return;
  if (deleted) return leaveDeletedAccount(owner);
  if (!lost) return;
  // This is the only copy now, and signing in to any account would otherwise clear it.
  await disown(replica, owner);
  void inform(t('sync:lostAccount.title'), t('sync:lostAccount.message'));
}

/** Removes what is parked for deleted accounts, and nothing of whoever has the device now. */
export async function dropDeletedParked(): Promise<void> {
  for (const { accountId, sealedId } of await parkedAccounts(deviceStorage)) {
    if (!(await fetchFate(sealedId)).deleted) continue;
    for (const url of await parkedPhotos(deviceStorage, accountId)) {
      photoFiles.removeById(localPhotoIdOf(url));
    }
    await dropParked(deviceStorage, accountId);
  }
}
