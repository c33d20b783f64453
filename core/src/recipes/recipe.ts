import { typedText } from '../common/text';
import { refIdSchema } from '../food/choice';
import { dietListSchema } from '../food/diets';
import { PICTURES } from '../food/pictures';
import * as z from '../z';

export const AISLES = ['produce', 'dairy', 'meat', 'bakery', 'pantry', 'frozen', 'other'] as const;
export type Aisle = (typeof AISLES)[number];
export const aisleSchema = z.enum(AISLES, 'Choose an aisle.');

export const MAX_SERVINGS = 100;
export const MAX_PHOTOS = 10;
export const MAX_INGREDIENTS = 80;
export const MAX_STEPS = 60;
const SERVINGS = `Servings must be a whole number from 1 to ${MAX_SERVINGS}.`;
const MINUTES = 'Minutes must be a whole number from 1 to 10,080.';
const AMOUNT = 'An amount must be above 0 and at most 100,000.';

export const servingsSchema = z
  .int(SERVINGS)
  .check(z.gte(1, SERVINGS), z.lte(MAX_SERVINGS, SERVINGS));
export const minutesSchema = z.int(MINUTES).check(z.gte(1, MINUTES), z.lte(10_080, MINUTES));
export const quantitySchema = z.number(AMOUNT).check(z.gt(0, AMOUNT), z.lte(100_000, AMOUNT));
const photoUrlSchema = z.string().check(z.maxLength(300));

export const typedIngredientSchema = z.object({
  amount: typedText({ what: 'an amount', max: 30, mayBeEmpty: true }),
  unit: typedText({ what: 'a unit', max: 30, mayBeEmpty: true }),
  /** A name, or a whole line. */
  name: typedText({ what: 'an ingredient', max: 200, mayBeEmpty: true }),
});

const ingredientSchema = z.object({
  /** What to buy, as a grocery list names it. */
  name: typedText({ what: 'an ingredient', max: 200 }),
  quantity: z.nullish(quantitySchema),
  unit: z.nullish(typedText({ what: 'a unit', max: 30 })),
  aisle: aisleSchema,
  /** How to prepare it: "finely chopped". */
  note: z.optional(typedText({ what: 'a note', max: 200 })),
  /** The editor's three fields, as its author left them. */
  typed: z.optional(typedIngredientSchema),
});

const stepSchema = z.object({
  order: z.int().check(z.gte(1)),
  text: typedText({ what: 'a step', max: 2000, multiline: true }),
  photoUrl: z.nullish(photoUrlSchema),
});

export const recipeSchema = z.object({
  id: refIdSchema,
  authorId: z.nullish(z.uuid()),
  title: typedText({ what: 'a title', max: 120 }),
  /** An offered cuisine's key, any other as it was typed, or empty when unknown. */
  cuisine: typedText({ what: 'a cuisine', max: 40, mayBeEmpty: true }),
  dietTags: dietListSchema,
  /** From start to table; null when an imported recipe does not say. */
  cookMinutes: z.nullable(minutesSchema),
  servings: servingsSchema,
  photoUrls: z
    .array(photoUrlSchema)
    .check(z.maxLength(MAX_PHOTOS, `Add at most ${MAX_PHOTOS} photos.`)),
  /** Illustrations for a recipe without photos: the dish, then up to two of its ingredients. */
  pictures: z.optional(z.array(z.enum(PICTURES)).check(z.maxLength(3))),
  course: z.optional(z.enum(['breakfast', 'main'])),
  ingredients: z
    .array(ingredientSchema)
    .check(
      z.minLength(1, 'Add an ingredient.'),
      z.maxLength(MAX_INGREDIENTS, `Use at most ${MAX_INGREDIENTS} ingredients.`)
    ),
  steps: z
    .array(stepSchema)
    .check(
      z.minLength(1, 'Add a step.'),
      z.maxLength(MAX_STEPS, `Use at most ${MAX_STEPS} steps.`)
    ),
  isPublic: z.boolean(),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type TypedIngredient = z.infer<typeof typedIngredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

export function mapRecipePhotos<R extends Pick<Recipe, 'photoUrls' | 'steps'>>(
  recipe: R,
  swap: (url: string) => string | null
): R {
  return {
    ...recipe,
    photoUrls: recipe.photoUrls.flatMap((url) => swap(url) ?? []),
    steps: recipe.steps.map((step) =>
      step.photoUrl ? { ...step, photoUrl: swap(step.photoUrl) } : step
    ),
  };
}
