import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

export const soundOff = defineStore({ ...DEVICE_STORES.soundOff, schema: z.boolean() });
