import { serverCache } from '~/api/serverCache';
import { photoFiles } from '~/services/photos/photoFiles';
import { pushService } from '~/services/push/pushService';
import { wipeStorage } from '~/services/storage';
import { tokenVault } from '~/services/tokenVault';

import { removeExport } from './exportFile';

/** Tries every step even if one fails, and then throws the first failure. */
async function attemptAll(steps: (() => unknown)[]): Promise<void> {
  const outcomes = await Promise.allSettled(steps.map(async (step) => step()));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

/** Picked photos, cached pictures and the export: what lies outside the device's stores. */
export function removePersonalFiles(): Promise<void> {
  return attemptAll([photoFiles.removeAll, removeExport]);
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
