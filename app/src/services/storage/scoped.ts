import { Refusal } from '@meal-decider/core/common/refusal';
import { DEVICE_STORES, prefixOf } from '@meal-decider/core/deletion/device-stores';
import { NOBODY, storageOf } from '@meal-decider/core/sync/ownership';
import type { DeviceStorage } from '@meal-decider/core/sync/storage';
import { t } from 'i18next';

import { showFailure } from '~/hooks/kit/notices';
import { currentScope } from '~/store/scope';
import { isRefusal } from '~/utils/failure';

import { currentOwner } from './changes';
import { deviceStorage, STORAGE_FAILED } from './device';

const HELD_ACCOUNT = prefixOf(DEVICE_STORES.account);

/** The current scope's share of the device. A failure is shown as well as thrown. */
export const scopeStorage: DeviceStorage = {
  transact(work) {
    const [scope, owner] = [currentScope(), currentOwner()];
    const done = storageOf(deviceStorage, owner).transact(async (reader, writes) => {
      const result = await work(reader, writes);
      if (writes.size === 0) return result;
      // Another tab may have cleared this account's share, and it must then stay empty.
      const isHeld = owner === NOBODY || (await reader.get([HELD_ACCOUNT]))[0]?.includes(owner);
      if (isHeld && !scope.hasEnded) return result;
      throw new Refusal(401, 'signed_out', t('shell:signedOut'));
    });
    return scope.guard(done).catch((error: unknown) => {
      if (isRefusal(error, STORAGE_FAILED)) showFailure(error);
      throw error;
    });
  },
};
