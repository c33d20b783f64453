import { instantSchema } from '../common/calendar';
import { refIdSchema } from '../food/choice';
import { defineCollection, type AnyCollection } from '../sync/collection';
import * as z from '../z';
import { mapRecipePhotos, recipeSchema, type Recipe } from './recipe';

/** A book holds only the title, so that nothing else of a recipe outlives its author's wish. */
const savedRecipeSchema = z.object({
  recipeId: refIdSchema,
  title: recipeSchema.shape.title,
  savedAt: instantSchema,
});

const ownRecipeSchema = z.extend(
  z.omit(recipeSchema, { id: true, authorId: true, pictures: true }),
  {
    isPublic: z._default(z.boolean(), false),
  }
);

export type SavedRecipe = z.infer<typeof savedRecipeSchema>;
export type OwnRecipe = z.infer<typeof ownRecipeSchema>;

export const savedRecipes = defineCollection<SavedRecipe>({
  name: 'savedRecipes',
  noun: ['Saved recipe', 'Saved recipes'],
  part: 'recipes',
  schema: savedRecipeSchema,
  idOf: ({ recipeId }) => recipeId,
  tierLimit: 'saveRecipe',
  describe: ({ title }) => title,
});

export const ownRecipes = defineCollection<OwnRecipe>({
  name: 'ownRecipes',
  noun: ['Own recipe', 'Own recipes'],
  part: 'recipes',
  seenBy: 'Seen only by you, unless you share one',
  schema: ownRecipeSchema,
  mapPhotos: mapRecipePhotos,
  describe: ({ title }) => title,
});

export function recipeOfRecord({ id, data }: { id: string; data: OwnRecipe }): Recipe {
  return { ...data, id };
}

export const RECIPE_COLLECTIONS: AnyCollection[] = [savedRecipes, ownRecipes];
