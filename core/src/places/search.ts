import { foldText, typedText } from '../common/text';
import * as z from '../z';
import { haversineKm, type Point } from './geometry';
import { cuisinesIn, placeSchema, type Place } from './place';
import { latitudeSchema, longitudeSchema, priceSchema, ratingSchema } from './snapshot';

export const MIN_RADIUS_KM = 0.5;
export const MAX_RADIUS_KM = 25;
export const DEFAULT_RADIUS_KM = 2;
export const MAX_RESULTS = 500;
/** How many the Nearby screen asks for at a time. */
export const NEARBY_RESULTS = 100;
const MAX_CUISINES = 30;

const RADIUS = `The distance must be between ${MIN_RADIUS_KM} and ${MAX_RADIUS_KM} km.`;
const CUISINE = `Choose at most ${MAX_CUISINES} cuisines.`;
const PRICES = 'Choose at most 4 price levels.';
const LIMIT = `The limit must be a whole number from 1 to ${MAX_RESULTS}.`;

export interface PlaceFilters {
  radius: number;
  /** A place matches when it has any of these cuisine keys. */
  cuisine?: string[];
  /** A place matches when it has any of these price levels. */
  price?: number[];
  minRating?: number;
  openNow?: boolean;
  /** Part of the place's name. */
  name?: string;
}

export type PlaceSearch = Point & PlaceFilters & { limit?: number; cursor?: string };

const isBlank = (value: unknown): boolean => typeof value === 'string' && value.trim() === '';

/** Reads a query value before checking it. An empty one counts as not given. */
function param<Value>(
  read: (text: string) => unknown,
  schema: z.ZodMiniType<Value>
): z.ZodMiniType<Value> {
  const readValue = (value: unknown): unknown =>
    value === undefined || isBlank(value) ? undefined : read([value].flat().join(';'));
  return z.pipe(z.transform(readValue), schema);
}

const optionalParam = <Value>(read: (text: string) => unknown, schema: z.ZodMiniType<Value>) =>
  z.optional(param(read, z.optional(schema)));

const decimal = (text: string): number => Number(text.replace(',', '.'));
const decimals = (text: string): number[] => text.split(/[;,]/).map(Number);
const flag = (text: string): unknown =>
  /^(true|1)$/i.test(text) || (/^(false|0)$/i.test(text) ? false : text);

/** The query of `GET /places`. */
export const placeSearchSchema = z.object({
  lat: param(decimal, latitudeSchema),
  lng: param(decimal, longitudeSchema),
  radius: param(
    decimal,
    z.number(RADIUS).check(z.gte(MIN_RADIUS_KM, RADIUS), z.lte(MAX_RADIUS_KM, RADIUS))
  ),
  cuisine: optionalParam(cuisinesIn, z.array(z.string()).check(z.maxLength(MAX_CUISINES, CUISINE))),
  price: optionalParam(decimals, z.array(priceSchema).check(z.maxLength(4, PRICES))),
  minRating: optionalParam(decimal, ratingSchema),
  openNow: optionalParam(flag, z.boolean('Open now must be true or false.')),
  name: z.optional(typedText({ what: 'a name', max: 100, mayBeEmpty: true })),
  limit: optionalParam(decimal, z.int(LIMIT).check(z.gte(1, LIMIT), z.lte(MAX_RESULTS, LIMIT))),
  cursor: z.optional(
    z.string().check(z.regex(/^[01](\.\d{1,20})?_[\w.:-]{1,160}$/, 'That is not a page of places.'))
  ),
});

export const areaSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export const areaSearchSchema = z.object({ q: typedText({ what: 'a city or street', max: 120 }) });
export const areaResultsSchema = z.object({
  results: z.array(areaSchema),
  /** What to type instead. */
  message: z.optional(z.string()),
});

export const placeResultsSchema = z.object({
  /** Nearest first. */
  places: z.array(z.extend(placeSchema, { distanceKm: z.number() })),
  /** True when places further out may match too. */
  more: z.boolean(),
  /** Asks for those. */
  cursor: z.nullable(z.string()),
  /** False when no place at all is loaded within the widest search. */
  covered: z.boolean(),
  /** The sample district, until real places are imported. */
  sampleArea: z.nullable(areaSchema),
});

export type Area = z.infer<typeof areaSchema>;
export type AreaResults = z.infer<typeof areaResultsSchema>;
export type PlaceResults = z.infer<typeof placeResultsSchema>;

/** The entries within reach of a point, nearest first, each with its distance. */
export function nearestFirst<Entry extends Point>(
  entries: readonly Entry[],
  from: Point,
  radiusKm = Infinity
): (Entry & { distanceKm: number })[] {
  return entries
    .map((entry) => ({ ...entry, distanceKm: haversineKm(from, entry) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** A name as it is searched: "McDonald’s" and "mc donalds" have one key. */
export function placeNameKey(name: string): string {
  return foldText(name).replace(/[ .\-‐‒–—―−'‘ʼʻ`′]/g, '');
}

export function nameMatches(place: { name: string }, typed: string): boolean {
  return placeNameKey(place.name).includes(placeNameKey(typed));
}

/**
 * The filters that a place's own fields answer, for lists held on a device. An unknown price or
 * rating passes no filter on it.
 */
export function passesFilters(place: Place, filters: PlaceFilters): boolean {
  const { cuisine = [], price = [], minRating = 0, name = '' } = filters;
  return (
    (cuisine.length === 0 || cuisine.some((key) => place.categories.includes(key))) &&
    (price.length === 0 || (place.price !== null && price.includes(place.price))) &&
    (minRating === 0 || (place.rating !== null && place.rating >= minRating)) &&
    nameMatches(place, name)
  );
}
