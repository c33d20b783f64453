import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { dropParked, listParked } from '@meal-decider/core/sync/parked';
import { summariseQueue } from '@meal-decider/core/sync/queue';

import { fetchIsDeleted } from '~/api/deletion';
import { photoFiles } from '~/services/photos/photoFiles';
import { replica } from '~/services/records/replica';
import { deviceStorage } from '~/services/storage/device';
import { useSession } from '~/store/session';

/** The account whose records are on the device although its sign-in has ended. */
async function expiredOwner(): Promise<string | null> {
  const { owner } = await summariseQueue(replica);
  return useSession.getState().user ? null : owner;
}

/** Gives that account's id if it has since been deleted. With no token, no 401 would say so. */
export async function findDeletedOwner(): Promise<string | null> {
  const owner = await expiredOwner();
  if (!owner || !(await fetchIsDeleted(owner))) return null;
  // Someone may have signed in while the server answered.
  return (await expiredOwner()) === owner ? owner : null;
}

/** Removes what is parked for deleted accounts, and nothing of whoever has the device now. */
export async function dropDeletedParked(): Promise<void> {
  for (const accountId of (await listParked(deviceStorage)).accounts) {
    if (!(await fetchIsDeleted(accountId))) continue;
    const { photos } = await listParked(deviceStorage, accountId);
    for (const url of photos) photoFiles.removeById(localPhotoIdOf(url));
    await dropParked(deviceStorage, accountId);
  }
}
