import { cuisineKey, cuisineName } from '../food/cuisines';
import * as z from '../z';
import { placeSnapshotSchema } from './snapshot';

const PLACE_KINDS = ['restaurant', 'cafe', 'fast-food'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PRICE_LEVELS = [1, 2, 3, 4] as const;

/** A place as the server tells it. Its text was cleaned on import, so it is not checked again. */
export const placeSchema = z.extend(placeSnapshotSchema, {
  name: z.string(),
  address: z.string(),
  categories: z.array(z.string()),
  /** Price, rating and photos come from tips. Null means that nobody has said. */
  price: z.nullable(z.number()),
  rating: z.nullable(z.number()),
  photoUrls: z.array(z.string()),
  /** In OpenStreetMap's `opening_hours` notation. */
  hours: z.nullable(z.string()),
  fetchedAt: z.string(),
});

export const placeDetailSchema = z.extend(placeSchema, {
  /** By the place's own clock; null when its hours do not tell. */
  openNow: z.nullable(z.boolean()),
  /** False once the map data no longer has it. Its tips stay. */
  listed: z.boolean(),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

const SAME_CUISINE = new Map([
  ['coffee-shop', 'coffee'],
  ['burgers', 'burger'],
  ['hamburger', 'burger'],
  ['pizzeria', 'pizza'],
  ['italian-pizza', 'pizza'],
  ['doner', 'kebab'],
  ['fish', 'seafood'],
  ['scandinavian', 'nordic'],
]);

/** The cuisine keys in a list as people write it: "Pizza; kebab" or "coffee_shop,cake". */
export function cuisinesIn(list: string): string[] {
  const keys = list.split(/[;,|]/).map(cuisineKey).filter(Boolean);
  return [...new Set(keys.map((key) => SAME_CUISINE.get(key) ?? key))];
}

/** "Pizza, Kebab". The kind of place is named only when no cuisine is known. */
export function describeCategories(categories: readonly string[]): string {
  const cuisines = categories.filter((key) => !PLACE_KINDS.some((kind) => kind === key));
  return (cuisines.length > 0 ? cuisines : categories).map(cuisineName).join(', ');
}

/** "££", or "kr kr" where the currency has no sign of one character. */
export function priceSigns(price: number, currencyName: string): string {
  const sign = /\p{Sc}/u.exec(currencyName)?.[0];
  return Array.from({ length: price }, () => sign ?? currencyName).join(sign ? '' : '\u00a0');
}
