import { typedText } from '../common/text';
import { dietListSchema } from '../food/diets';
import * as z from '../z';

const LATITUDE = 'Latitude must be between -90 and 90.';
const LONGITUDE = 'Longitude must be between -180 and 180.';
const PRICE = 'The price level must be 1, 2, 3 or 4.';
const RATING = 'The rating must be between 0 and 10.';

export const latitudeSchema = z.number(LATITUDE).check(z.gte(-90, LATITUDE), z.lte(90, LATITUDE));
export const longitudeSchema = z
  .number(LONGITUDE)
  .check(z.gte(-180, LONGITUDE), z.lte(180, LONGITUDE));
export const priceSchema = z.int(PRICE).check(z.gte(1, PRICE), z.lte(4, PRICE));
export const ratingSchema = z.number(RATING).check(z.gte(0, RATING), z.lte(10, RATING));
export const placeIdSchema = z.string().check(z.regex(/^[\w-]{1,64}$/, 'That is not a place id.'));

/**
 * What a record keeps of a place, so that Directions works offline. It holds nothing that comes
 * from tips (no rating, price or photo), since those go when their authors do.
 */
export const placeSnapshotSchema = z.object({
  id: placeIdSchema,
  name: typedText({ what: 'a place name', max: 200 }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: typedText({ what: 'an address', max: 300, mayBeEmpty: true }),
  /** Cuisine keys, then the kind of place. */
  categories: z.array(typedText({ what: 'a category', max: 60 })).check(z.maxLength(20)),
  /** Diets that the place is known to serve, and known not to. */
  diets: z.optional(dietListSchema),
  lacksDiets: z.optional(dietListSchema),
  sample: z.optional(z.boolean()),
});

export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;

/** The name for wherever there is no room for a badge. An invented place must never pass as real. */
export function markedName({ name, sample }: Pick<PlaceSnapshot, 'name' | 'sample'>): string {
  return sample ? `${name} (Sample)` : name;
}
