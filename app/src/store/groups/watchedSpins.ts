import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

const KEPT = 10;

export const watchedSpins = defineStore({
  ...DEVICE_STORES.watchedSpins,
  schema: z.array(z.string()),
});

export async function markWatched(groupId: string): Promise<void> {
  await watchedSpins.update((ids) =>
    ids?.includes(groupId) ? ids : [...(ids ?? []), groupId].slice(-KEPT)
  );
}
