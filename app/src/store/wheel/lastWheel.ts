import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

export const lastWheel = defineStore({
  ...DEVICE_STORES.lastWheel,
  schema: z.string(),
});
