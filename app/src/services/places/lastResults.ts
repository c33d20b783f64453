import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { placeSchema } from '@meal-decider/core/places/place';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

const schema = z.object({ places: z.array(placeSchema), savedAt: z.number() });

export type LastResults = z.infer<typeof schema>;

export const lastResults = defineStore({
  ...DEVICE_STORES.lastNearbyResults,
  schema,
});
