import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { dropParked, parkedAccounts, parkedPhotos } from '@meal-decider/core/sync/parked';
import type { ReplicaState } from '@meal-decider/core/sync/replica';

import { fetchIsDeleted } from '~/api/deletion';
import { photoFiles } from '~/services/photos/photoFiles';
import { replica } from '~/services/records/replica';
import { deviceStorage } from '~/services/storage/device';
import { useSession } from '~/store/session';

/** Whose records are on the device although their sign-in has ended. */
async function expiredOwner(): Promise<Partial<ReplicaState>> {
  const state = await replica.transact(async ({ state }) => state);
  return useSession.getState().user ? {} : state;
}

/** Gives that account's id if it has since been deleted. With no token, no 401 would say so. */
export async function findDeletedOwner(): Promise<string | null> {
  const { owner, sealedId } = await expiredOwner();
  if (!owner || !sealedId || !(await fetchIsDeleted(sealedId))) return null;
  // Someone may have signed in while the server answered.
  return (await expiredOwner()).owner === owner ? owner : null;
}

/** Removes what is parked for deleted accounts, and nothing of whoever has the device now. */
export async function dropDeletedParked(): Promise<void> {
  for (const { accountId, sealedId } of await parkedAccounts(deviceStorage)) {
    if (!(await fetchIsDeleted(sealedId))) continue;
    for (const url of await parkedPhotos(deviceStorage, accountId)) {
      photoFiles.removeById(localPhotoIdOf(url));
    }
    await dropParked(deviceStorage, accountId);
  }
}
