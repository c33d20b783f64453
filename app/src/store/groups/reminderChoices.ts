import { MAX_CIRCLES } from '@meal-decider/core/circles/limits';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { defineStore } from '~/services/storage';

const KEPT = 2 * MAX_CIRCLES;

/** By the id of a circle or of a one-off group. One that is missing has not been chosen yet. */
export const reminderChoices = defineStore({
  ...DEVICE_STORES.reminders,
  schema: z.array(z.object({ id: z.string(), isOn: z.boolean() })),
});

export async function chooseReminder(id: string, isOn: boolean): Promise<void> {
  await reminderChoices.update((held) =>
    [...(held ?? []).filter((other) => other.id !== id), { id, isOn }].slice(-KEPT)
  );
}
