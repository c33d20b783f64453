import { cleanLine, shorten, typedText } from '../common/text';
import { markedName, placeSnapshotSchema, type PlaceSnapshot } from '../places/snapshot';
import * as z from '../z';
import { cuisineName } from './cuisines';

export const MAX_LABEL_LENGTH = 40;

export const labelSchema = typedText({ what: 'a label', max: MAX_LABEL_LENGTH });
export const refIdSchema = z.string().check(z.regex(/^[\w-]{1,80}$/, 'That is not an id.'));

/** Something to eat: the shape that slices, results, picks and plan slots share. */
export const choiceSchema = z.object({
  kind: z.enum(['text', 'cuisine', 'recipe', 'place']),
  label: labelSchema,
  /** The cuisine key, recipe id or place id. */
  refId: z.nullish(refIdSchema),
  place: z.optional(placeSnapshotSchema),
});

export type Choice = z.infer<typeof choiceSchema>;

const labelFor = (name: string): string => shorten(cleanLine(name), MAX_LABEL_LENGTH);

export function cuisineChoice(key: string): Choice {
  return { kind: 'cuisine', label: labelFor(cuisineName(key)), refId: key };
}

export function recipeChoice(recipe: { id: string; title: string }): Choice {
  return { kind: 'recipe', label: labelFor(recipe.title), refId: recipe.id };
}

/** Takes a snapshot or a whole place; only the snapshot's fields are kept. */
export function placeChoice(place: PlaceSnapshot): Choice {
  return {
    kind: 'place',
    label: labelFor(markedName(place)),
    refId: place.id,
    place: placeSnapshotSchema.parse(place),
  };
}
