import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_PHOTO_MEGABYTES } from '@meal-decider/core/media/photo';
import { MAX_PHOTOS, type Recipe } from '@meal-decider/core/recipes/recipe';
import path from 'node:path';

import type { Platform } from '../../../platform/platform';
import { storeCataloguePhoto } from '../../media/photos';
import { readAtMost, type RecipeFile } from './files';

/** Swaps the publisher's addresses for stored copies of the pictures that lie beside the file. */
export async function withStoredPictures(
  platform: Platform,
  recipe: Recipe,
  { pictureFor, namesakes }: Omit<RecipeFile, 'path'>,
  note: (text: string) => void
): Promise<Recipe> {
  async function store(picture: string | undefined): Promise<string | undefined> {
    if (!picture) return undefined;
    try {
      return await storeCataloguePhoto(platform, await readAtMost(picture, MAX_PHOTO_MEGABYTES));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      note(`${path.basename(picture)} is left out: ${error.message}`);
      return undefined;
    }
  }

  const named = recipe.photoUrls.flatMap((address) => pictureFor(address) ?? []);
  const pictures = [...new Set([...named, ...namesakes])].slice(0, MAX_PHOTOS);
  if (pictures.length === 0 && recipe.photoUrls.length > 0) {
    note('none of its pictures lies beside the file, so it gets an illustration');
  }
  const photoUrls = new Set(await Promise.all(pictures.map(store)));
  const steps = [];
  for (const step of recipe.steps) {
    steps.push({ ...step, photoUrl: await store(pictureFor(step.photoUrl ?? '')) });
  }
  return { ...recipe, photoUrls: [...photoUrls].filter((url) => url !== undefined), steps };
}
