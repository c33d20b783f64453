import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { photosOfDraft, recipeDraftSchema } from '@meal-decider/core/recipes/draft';

import { defineStore } from '~/services/storage';

/** By the recipe's id, and with no key for a new recipe. */
export const recipeDrafts = defineStore({
  ...DEVICE_STORES.recipeDrafts,
  schema: recipeDraftSchema,
});

export async function photosInDrafts(): Promise<string[]> {
  const drafts = await Promise.all((await recipeDrafts.keys()).map((key) => recipeDrafts.get(key)));
  return drafts.flatMap((draft) => (draft ? photosOfDraft(draft) : []));
}
