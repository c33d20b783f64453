import {
  boxesAround,
  EARTH_RADIUS_KM,
  haversineKm,
  RADIANS,
  type Point,
} from '@meal-decider/core/places/geometry';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import {
  MAX_RADIUS_KM,
  MAX_RESULTS,
  placeNameKey,
  type PlaceResults,
  type PlaceSearch,
} from '@meal-decider/core/places/search';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { setImmediate } from 'node:timers/promises';

import type { Db, Tables } from '../../platform/database/tables';
import { openAt } from './opening-hours';
import { findPlace } from './queries';
import {
  packList,
  placeOf,
  SAMPLE_SOURCE,
  SHOWN_COLUMNS,
  type PlaceRow,
  type ShownRow,
} from './rows';

/** Smaller circles that are tried first, so that a wide search of a city does not sort all of it. */
const INNER_RADII_KM = [0.7, 2, 6];
const WIDENING = 4;
const LONGEST_TURN_MS = 5;
// Rounding must not lose a place at the very edge; haversine has the last word.
const EDGE_KM = 0.001;

/** The cosine of the angle to a point: 1 at the point itself, and less with distance. */
function closenessTo({ lat, lng }: Point): RawBuilder<number> {
  const radians = sql.lit(RADIANS);
  // PostgreSQL refuses products that underflow, as a latitude of 1e-320 would make.
  const [latitude = 0, longitude = 0] = [lat, lng].map(
    (degrees) => Number(degrees.toFixed(9)) * RADIANS
  );
  return sql`(${Math.sin(latitude)} * sin(lat * ${radians})
    + ${Math.cos(latitude)} * cos(lat * ${radians}) * cos(lng * ${radians} - ${longitude}))`;
}

function contains(column: 'categories' | 'name_key', text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** The places that pass the filters, within a box around the circle. */
function matching(
  db: Db,
  search: PlaceSearch
): SelectQueryBuilder<Tables, 'places', { id: string }> {
  const { cuisine = [], price = [], minRating = 0, name = '', openNow = false } = search;
  const [closeness, lastId] = search.cursor?.split('_') ?? [];
  const boxes = boxesAround(search, search.radius + EDGE_KM);
  return db
    .selectFrom('places')
    .select('id')
    .where('listed', '=', sql.lit(1))
    .where((eb) => eb.between('lat', boxes[0].south, boxes[0].north))
    .where((eb) => eb.or(boxes.map(({ west, east }) => eb.between('lng', west, east))))
    .$if(cuisine.length > 0, (query) =>
      query.where((eb) => eb.or(cuisine.map((key) => contains('categories', packList([key])))))
    )
    .$if(price.length > 0, (query) => query.where('price', 'in', price))
    .$if(minRating > 0, (query) => query.where('rating', '>=', minRating))
    .$if(name !== '', (query) => query.where(contains('name_key', placeNameKey(name))))
    .$if(openNow, (query) => query.where('hours', 'is not', null))
    .$if(lastId !== undefined, (query) =>
      query.where(sql<boolean>`(${closenessTo(search)}, id) < (${Number(closeness)}, ${lastId})`)
    );
}

async function holdsAtLeast(db: Db, search: PlaceSearch, count: number): Promise<boolean> {
  const last = await matching(db, search)
    .where(closenessTo(search), '>=', Math.cos(search.radius / EARTH_RADIUS_KM))
    .limit(1)
    .offset(count - 1)
    .executeTakeFirst();
  return last !== undefined;
}

interface Found {
  row: ShownRow & Partial<PlaceRow> & { closeness: number };
  distanceKm: number;
}

async function findNearest(db: Db, search: PlaceSearch, count: number): Promise<Found[]> {
  let { radius } = search;
  for (const inner of INNER_RADII_KM.filter((km) => km * 1.5 < search.radius)) {
    if (!(await holdsAtLeast(db, { ...search, radius: inner }, count))) continue;
    radius = inner;
    break;
  }
  const nearest = matching(db, { ...search, radius })
    .orderBy(closenessTo(search), 'desc')
    .orderBy('id', 'desc')
    .limit(count);
  const rows = await db
    .selectFrom('places')
    .select([...SHOWN_COLUMNS, closenessTo(search).as('closeness')])
    .$if(search.openNow === true, (query) => query.select(['time_zone', 'country']))
    .where('id', 'in', nearest)
    .orderBy('closeness', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows
    .map((row) => ({ row, distanceKm: haversineKm(search, row) }))
    .filter(({ distanceKm }) => distanceKm <= search.radius);
}

/** Hours cannot be judged in SQL, so ever more places are read until enough of them are open. */
async function findNearestOpen(db: Db, search: PlaceSearch, count: number): Promise<Found[]> {
  const isOpen = await openAt(new Date());
  for (let wanted = count * 2; ; wanted *= WIDENING) {
    const nearest = await findNearest(db, search, wanted);
    const open: Found[] = [];
    let turnBegan = performance.now();
    for (const found of nearest) {
      if (isOpen(found.row as PlaceRow) && open.push(found) === count) return open;
      // Reading hours for the first time is slow, and other requests should not wait for it.
      if (performance.now() - turnBegan < LONGEST_TURN_MS) continue;
      await setImmediate();
      turnBegan = performance.now();
    }
    if (nearest.length < wanted) return open;
  }
}

/** The sample is on the map only until real places are, so any place that was found tells. */
async function isSampleListed(db: Db, [first]: Found[]): Promise<boolean> {
  if (first) return first.row.source === SAMPLE_SOURCE;
  return (await findPlace(db, SAMPLE_PLACES[0]?.id ?? ''))?.listed === 1;
}

export async function searchPlaces(db: Db, search: PlaceSearch): Promise<PlaceResults> {
  const { lat, lng, openNow, limit = MAX_RESULTS } = search;
  const found = await (openNow ? findNearestOpen : findNearest)(db, search, limit + 1);
  const last = found.length > limit ? found[limit - 1]?.row : undefined;
  return {
    places: found
      .slice(0, limit)
      .map(({ row, distanceKm }) => Object.assign(placeOf(row), { distanceKm }))
      .sort((a, b) => a.distanceKm - b.distanceKm),
    more: last !== undefined,
    cursor: last ? `${last.closeness}_${last.id}` : null,
    covered: found.length > 0 || (await holdsAtLeast(db, { lat, lng, radius: MAX_RADIUS_KM }, 1)),
    sampleArea: (await isSampleListed(db, found)) ? SAMPLE_AREA : null,
  };
}
