import type { Diet } from '@meal-decider/core/food/diets';
import type { Place } from '@meal-decider/core/places/place';
import { placeNameKey } from '@meal-decider/core/places/search';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import type { Selectable } from 'kysely';

import type { PlacesTable } from './tables';

export type PlaceRow = Selectable<PlacesTable>;
type OwnColumns = Omit<
  PlaceRow,
  'time_zone' | 'country' | 'source' | 'fetched_at' | 'price' | 'rating' | 'photo_urls'
>;

/** What a place is shown from. */
export const SHOWN_COLUMNS = [
  'id',
  'name',
  'lat',
  'lng',
  'address',
  'categories',
  'diets',
  'lacks_diets',
  'hours',
  'source',
  'fetched_at',
  'price',
  'rating',
  'photo_urls',
] as const;
export type ShownRow = Pick<PlaceRow, (typeof SHOWN_COLUMNS)[number]>;

/** No file has this name, so no import can be mistaken for the sample. */
export const SAMPLE_SOURCE = '';

export const packList = (keys: readonly string[] = []): string => `|${keys.join('|')}|`;
const unpackList = (text: string): string[] => text.split('|').filter(Boolean);

export function columnsOf(place: PlaceSnapshot & Pick<Place, 'hours'>): OwnColumns {
  return {
    id: place.id,
    name: place.name,
    name_key: placeNameKey(place.name),
    lat: place.lat,
    lng: place.lng,
    address: place.address,
    categories: packList(place.categories),
    diets: packList(place.diets),
    lacks_diets: packList(place.lacksDiets),
    hours: place.hours,
    listed: 1,
  };
}

export function snapshotOf(row: ShownRow): PlaceSnapshot {
  return {
    id: row.id,
    name: row.name,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    categories: unpackList(row.categories),
    diets: unpackList(row.diets) as Diet[],
    lacksDiets: unpackList(row.lacks_diets) as Diet[],
    sample: row.source === SAMPLE_SOURCE,
  };
}

export function placeOf(row: ShownRow): Place {
  return Object.assign(snapshotOf(row), {
    price: row.price,
    rating: row.rating,
    photoUrls: JSON.parse(row.photo_urls) as string[],
    hours: row.hours,
    fetchedAt: new Date(row.fetched_at).toISOString(),
  });
}
