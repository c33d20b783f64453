import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { listParked } from '@meal-decider/core/sync/parked';

import { serverCache } from '~/api/serverCache';
import { photoFiles } from '~/services/photos/photoFiles';
import { pushService } from '~/services/push/pushService';
import { wipeStorage } from '~/services/storage';
import { deviceStorage } from '~/services/storage/device';
import { tokenVault } from '~/services/tokenVault';

import { removeExport } from './exportFile';

/** Tries every step even if one fails, and then throws the first failure. */
async function attemptAll(steps: (() => unknown)[]): Promise<void> {
  const outcomes = await Promise.allSettled(steps.map(async (step) => step()));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** Picked photos, cached pictures and the export: what lies outside the device's stores. */
function removePersonalFiles(exceptPhotos: string[] = []): Promise<void> {
  return attemptAll([() => photoFiles.removeAll(exceptPhotos.map(localPhotoIdOf)), removeExport]);
}

/** The same, but for the photos of edits that are parked until their account returns. */
export async function removeUnparkedFiles(): Promise<void> {
  await removePersonalFiles((await listParked(deviceStorage)).photos);
}

/** Removes everything that the app keeps on this device, but for a receipt's id. */
export function wipeDevice(): Promise<void> {
  return attemptAll([
    tokenVault.erase,
    wipeStorage,
    () => serverCache.clear(),
    removePersonalFiles,
    () => pushService.cancelAll(),
  ]);
}
