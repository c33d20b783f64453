import { cleanLine, fitsIn, shorten } from '@meal-decider/core/common/text';
import type { Diet } from '@meal-decider/core/food/diets';
import { cuisinesIn, type PlaceKind } from '@meal-decider/core/places/place';

import type { Tags } from './osm-file';

export interface Eatery {
  name: string;
  address: string;
  categories: string[];
  diets: Diet[];
  lacksDiets: Diet[];
  hours: string | null;
}

const KINDS = new Map<string, PlaceKind>([
  ['restaurant', 'restaurant'],
  ['cafe', 'cafe'],
  ['fast_food', 'fast-food'],
]);

/** Narrow cuisines that the app's filter finds under a wider name. */
const WIDER_CUISINE = new Map(
  Object.entries({
    british: ['fish-and-chips', 'english', 'scottish'],
    caribbean: ['jamaican', 'cuban'],
    chinese: ['cantonese', 'sichuan', 'dim-sum'],
    german: ['bavarian'],
    italian: ['pasta'],
    japanese: ['sushi', 'ramen', 'udon', 'soba'],
    mexican: ['tex-mex', 'tacos'],
    'middle-eastern': ['lebanese', 'syrian', 'arab', 'persian', 'falafel'],
    nordic: ['finnish', 'swedish', 'danish', 'norwegian', 'icelandic'],
    spanish: ['tapas', 'basque', 'catalan'],
  }).flatMap(([wide, narrow]) => narrow.map((key) => [key, wide] as const))
);

const DIET_TAGS: [Diet, string][] = [
  ['vegan', 'diet:vegan'],
  ['vegetarian', 'diet:vegetarian'],
  ['pescatarian', 'diet:pescetarian'],
  ['gluten-free', 'diet:gluten_free'],
  ['dairy-free', 'diet:dairy_free'],
];

const DISTRICT_KINDS = new Set([
  'borough',
  'suburb',
  'quarter',
  'neighbourhood',
  'village',
  'square',
]);
const STREET_KINDS =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian)$/;

/** Countries whose addresses put the house number before the street. */
const NUMBER_FIRST = new Set(['AU', 'CA', 'FR', 'GB', 'IE', 'IN', 'NZ', 'PH', 'SG', 'US', 'ZA']);

const text = (value: string | undefined): string => (value ? cleanLine(value) : '');
const word = (value: string | undefined): string => text(value).toLowerCase();

/** Of several uses the first is the main one: "nightclub;restaurant" is a nightclub. */
export function kindOf(tags: Tags): PlaceKind | undefined {
  return KINDS.get(word(tags.amenity?.split(';')[0]));
}

export function nameOf(tags: Tags): string {
  return shorten(text(tags.name), 200);
}

export function isEatery(tags: Tags): boolean {
  return kindOf(tags) !== undefined && nameOf(tags) !== '';
}

export function isDistrict(tags: Tags): boolean {
  return DISTRICT_KINDS.has(tags.place ?? '') && nameOf(tags) !== '';
}

export function isStreet(tags: Tags): boolean {
  return STREET_KINDS.test(tags.highway ?? '') && nameOf(tags) !== '';
}

function addressOf(tags: Tags, country: string): string {
  const street = text(tags['addr:street'] ?? tags['addr:place']);
  const number = street && text(tags['addr:housenumber']);
  const line = NUMBER_FIRST.has(country) ? `${number} ${street}` : `${street} ${number}`;
  const parts = [line.trim(), text(tags['addr:city'])].filter(Boolean);
  return shorten(text(tags['addr:full']) || parts.join(', '), 300);
}

function dietsOf(tags: Tags, cuisines: string[]): Pick<Eatery, 'diets' | 'lacksDiets'> {
  const served = new Set<Diet>();
  const lacked = new Set<Diet>();
  for (const [diet, tag] of DIET_TAGS) {
    const answer = word(tags[tag]);
    if (answer === 'yes' || answer === 'only' || cuisines.includes(diet)) served.add(diet);
    else if (answer === 'no') lacked.add(diet);
  }
  if (served.has('vegan')) {
    served.add('vegetarian');
    lacked.delete('vegetarian');
  }
  if (lacked.has('vegetarian')) lacked.add('vegan');
  return { diets: [...served], lacksDiets: [...lacked] };
}

/** What an eatery's tags say. `country` is its ISO code. */
export function eateryOf(tags: Tags, country: string): Eatery {
  const kind = kindOf(tags) ?? 'restaurant';
  const tagged = cuisinesIn(tags.cuisine ?? '')
    .filter((key) => fitsIn(key, 60))
    .slice(0, 8);
  const cuisines = tagged.length === 0 && kind === 'cafe' ? ['coffee'] : tagged;
  const wider = cuisines.flatMap((key) => WIDER_CUISINE.get(key) ?? []);
  return {
    name: nameOf(tags),
    address: addressOf(tags, country),
    categories: [...new Set([...cuisines, ...wider, kind])],
    ...dietsOf(tags, cuisines),
    // The map's own limit is 255 characters; a longer value is not opening hours.
    hours: (fitsIn(tags.opening_hours ?? '', 255) && text(tags.opening_hours)) || null,
  };
}
