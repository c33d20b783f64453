import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { photosOn, removeShare } from '@meal-decider/core/sync/ownership';
import { removeKeys } from '@meal-decider/core/sync/storage';

import { photoFiles } from '~/services/photos/photoFiles';
import { pushService } from '~/services/push/pushService';
import { announce } from '~/services/storage/changes';
import { deviceStorage } from '~/services/storage/device';

import { removeExport } from './exportFile';

/** Takes every step in turn even if one fails, and then throws the first failure. */
export async function attemptAll(steps: (() => unknown)[]): Promise<void> {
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

/** The files of picked photos that nobody's store points at, and cached pictures. */
export async function removeUnusedFiles(): Promise<void> {
  await photoFiles.removeAll((await photosOn(deviceStorage)).map(localPhotoIdOf));
}

/** What an account leaves outside its share of the storage. */
export function removeLooseData(): Promise<void> {
  return attemptAll([removeUnusedFiles, removeExport, () => pushService.cancelAll()]);
}

/** Removes all that is this account's, and nothing of anybody else's. */
export function forgetAccount(accountId: string): Promise<void> {
  return attemptAll([() => removeShare(deviceStorage, accountId), removeLooseData]);
}

/** Removes everything, what accounts have left here included. */
export function wipeDevice(): Promise<void> {
  return attemptAll([
    () => removeKeys(deviceStorage, () => true),
    () => announce({ type: 'everything' }),
    removeLooseData,
  ]);
}
