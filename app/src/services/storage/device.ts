import { Refusal } from '@meal-decider/core/common/refusal';
import type { DeviceStorage } from '@meal-decider/core/sync/storage';
import { t } from 'i18next';

import { logError } from '~/utils/log';
import { once } from '~/utils/once';

import { openBackend } from './backend';

export const STORAGE_FAILED = 'storage_failed';

export const backend = once(openBackend);

function storageFailure(cause: unknown): never {
  logError('use the device’s storage', cause);
  const isFull = /quota|full|space/i.test(String(cause));
  const message = t(isFull ? 'sync:storage.full' : 'sync:storage.broken');
  throw Object.assign(new Refusal(507, STORAGE_FAILED, message), { cause });
}

/**
 * The whole device, with everybody's share. When the storage itself fails, it throws a `Refusal`
 * fit to show; an error of the work that is done in it passes unchanged.
 */
export const deviceStorage: DeviceStorage = {
  async transact(work) {
    const ownErrors = new Set<unknown>();
    return backend()
      .transact((reader, writes) => {
        const get = (keys: string[]): Promise<(string | null)[]> =>
          reader.get(keys).catch(storageFailure);
        const keys = (): Promise<string[]> => reader.keys().catch(storageFailure);
        return work({ get, keys }, writes).catch((error: unknown) => {
          ownErrors.add(error);
          throw error;
        });
      })
      .catch((error: unknown) =>
        ownErrors.has(error) ? Promise.reject(error) : storageFailure(error)
      );
  },
};
