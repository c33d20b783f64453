import { daySchema } from '@meal-decider/core/common/calendar';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

const outingSchema = z.object({
  resultId: z.string(),
  category: z.enum(['dining_out', 'delivery']),
  date: daySchema,
});

export type Outing = z.infer<typeof outingSchema>;

/** Latest first. */
export const outings = defineStore({ ...DEVICE_STORES.outings, schema: z.array(outingSchema) });
