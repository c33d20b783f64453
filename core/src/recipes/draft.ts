import * as z from '../z';
import { recipeSchema } from './recipe';

const { dietTags, photoUrls } = recipeSchema.shape;
const anyText = z.string();

/** The fields that were changed in an open editor, however wrong they are yet. */
export const recipeDraftSchema = z.object({
  title: z.optional(anyText),
  cuisine: z.optional(anyText),
  dietTags: z.optional(dietTags),
  photoUrls: z.optional(photoUrls),
  minutes: z.optional(anyText),
  servings: z.optional(anyText),
  ingredients: z.optional(z.array(z.object({ amount: anyText, unit: anyText, name: anyText }))),
  steps: z.optional(z.array(z.object({ text: anyText, photoUrl: z.nullable(anyText) }))),
  isPublic: z.optional(z.boolean()),
});

export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export function photosOfDraft({ photoUrls = [], steps = [] }: RecipeDraft): string[] {
  return [...photoUrls, ...steps.flatMap(({ photoUrl }) => photoUrl ?? [])];
}
