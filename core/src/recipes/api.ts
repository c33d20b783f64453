import { typedText } from '../common/text';
import { refIdSchema } from '../food/choice';
import { cuisineKey } from '../food/cuisines';
import { dietListSchema } from '../food/diets';
import * as z from '../z';
import { minutesSchema, recipeSchema } from './recipe';
import { MAX_SEARCH_LENGTH } from './filter';

export const RECIPES_PER_PAGE = 30;
export const MAX_LOOKUP_IDS = 100;

/** A list in a query string, as `diet=vegan,keto` or `diet=vegan&diet=keto`. */
const keysSchema = z.pipe(
  z.union([z.string(), z.array(z.string())]),
  z.transform((value) => [...new Set(String(value).split(',').map(cuisineKey))].filter(Boolean))
);

export const recipeQuerySchema = z.object({
  q: z.optional(typedText({ what: 'a search', max: MAX_SEARCH_LENGTH, mayBeEmpty: true })),
  cuisine: z.optional(
    z.pipe(keysSchema, z.array(z.string()).check(z.maxLength(50, 'Choose at most 50 cuisines.')))
  ),
  diet: z.optional(
    z.pipe(keysSchema, dietListSchema as z.ZodMiniType<z.infer<typeof dietListSchema>, string[]>)
  ),
  maxMinutes: z.optional(z.pipe(z.pipe(z.string(), z.transform(Number)), minutesSchema)),
  cursor: z.optional(z.string().check(z.regex(/^\d{0,9}$/, 'That is not a page of recipes.'))),
});

export const recipePageSchema = z.object({
  recipes: z.array(recipeSchema),
  total: z.int(),
  cursor: z.nullable(z.string()),
  /** The cuisines of the whole catalogue, for the filter. */
  cuisines: z.array(z.string()),
});

export const recipeLookupSchema = z.object({
  ids: z
    .array(refIdSchema)
    .check(z.maxLength(MAX_LOOKUP_IDS, `Ask for at most ${MAX_LOOKUP_IDS} recipes at once.`)),
});

/** A recipe that is missing from the answer is gone, or is not for this viewer. */
export const foundRecipesSchema = z.object({ recipes: z.array(recipeSchema) });

export type RecipePage = z.infer<typeof recipePageSchema>;
export type FoundRecipes = z.infer<typeof foundRecipesSchema>;
