import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { dinersSchema } from '@meal-decider/core/wheel/diners';

import { defineStore } from '~/services/storage';

export const diners = defineStore({ ...DEVICE_STORES.diners, schema: dinersSchema });
