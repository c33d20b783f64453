import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { dropParked, parkedPhotos } from '@meal-decider/core/sync/parked';

import { serverCache } from '~/api/serverCache';
import { photoFiles } from '~/services/photos/photoFiles';
import { pushService } from '~/services/push/pushService';
import { wipeStorage } from '~/services/storage';
import { deviceStorage } from '~/services/storage/device';
import { tokenVault } from '~/services/tokenVault';

import { removeExport } from './exportFile';

/** Takes every step in turn even if one fails, and then throws the first failure. */
async function attemptAll(steps: (() => unknown)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

/** What lies outside the stores: picked photos that are not parked, cached pictures, the export. */
export function removeUnparkedFiles(): Promise<void> {
  return attemptAll([
    async () => photoFiles.removeAll((await parkedPhotos(deviceStorage)).map(localPhotoIdOf)),
    removeExport,
  ]);
}

/**
 * Removes everything that the app keeps on this device, but for a receipt's id. After the deletion
 * of one account, what is parked for the others stays: it is their only copy.
 */
export function wipeDevice(deletedAccountId?: string): Promise<void> {
  return attemptAll([
    tokenVault.erase,
    () => dropParked(deviceStorage, deletedAccountId),
    wipeStorage,
    () => serverCache.clear(),
    removeUnparkedFiles,
    () => pushService.cancelAll(),
  ]);
}
