import timeZoneAt from '@photostructure/tz-lookup';
import { sql, type Insertable } from 'kysely';
import { basename } from 'node:path';

import type { Db } from '../../../platform/database/tables';
import type { Platform } from '../../../platform/platform';
import { nameKey } from '../geocode/names';
import { countryName } from '../geocode/regions';
import { columnsOf } from '../rows';
import type { AreaRow, PlacesTable } from '../tables';
import { BATCH_ROWS, countByImport, delistSample, delistVanished, Reach } from './delist';
import { readFeatures, surveyExtract, type MapFeature, type OnProgress } from './extract';
import { eateryOf, kindOf, nameOf } from './tags';
import { loadTowns, type Town } from './towns';

export interface ImportCounts {
  /** By kind of place. */
  places: Map<string, number>;
  /** Streets and districts that were not known before. */
  newAreas: number;
  /** Places that earlier imports of this area had, and that this file lacks. */
  delisted: number;
}

type NewPlace = Insertable<PlacesTable>;

function placeRow(feature: MapFeature, town: Town | null, source: string, now: number): NewPlace {
  const { id, lat, lng, tags } = feature;
  const tagged = tags['addr:country']?.trim().toUpperCase() ?? '';
  const country = /^[A-Z]{2}$/.test(tagged) ? tagged : (town?.country ?? '');
  const columns = columnsOf({ id, lat, lng, ...eateryOf(tags, country) });
  return Object.assign(columns, {
    time_zone: timeZoneAt(lat, lng),
    country,
    source,
    fetched_at: now,
  });
}

function areaRow({ lat, lng, tags }: MapFeature, town: Town | null): AreaRow {
  const name = nameOf(tags);
  const { name: townName = '', country = '' } = town ?? {};
  const [name_key, town_key] = [nameKey(name), nameKey(townName)];
  const parts = [name, name_key !== town_key && townName, countryName(country)];
  return { name_key, town_key, country, name: parts.filter(Boolean).join(', '), lat, lng };
}

async function savePlaces(db: Db, rows: NewPlace[]): Promise<void> {
  if (!rows[0]) return;
  // Only what the map says is replaced. What tips say is not among these columns.
  const replaced = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => [column, sql.ref(`excluded.${column}`)]);
  await db
    .insertInto('places')
    .values([...new Map(rows.map((row) => [row.id, row])).values()])
    .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(replaced)))
    .execute();
}

/** A street is drawn in many pieces, and the first one stands for it. */
async function saveAreas(db: Db, rows: AreaRow[]): Promise<number> {
  if (rows.length === 0) return 0;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('areas')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

export async function importPlaces(
  { db }: Platform,
  path: string,
  onProgress: OnProgress
): Promise<ImportCounts> {
  const survey = await surveyExtract(path, onProgress);
  const townAt = await loadTowns();
  const source = basename(path);
  const countsBefore = await countByImport(db);
  const reach = new Reach();
  const now = Date.now();
  const counts: ImportCounts = { places: new Map(), newAreas: 0, delisted: 0 };
  const places: NewPlace[] = [];
  const areas: AreaRow[] = [];

  for await (const feature of readFeatures(path, survey, onProgress)) {
    if (feature.is === 'area') {
      areas.push(areaRow(feature, townAt(feature)));
    } else {
      places.push(placeRow(feature, townAt(feature), source, now));
      reach.add(feature);
      const kind = kindOf(feature.tags) ?? 'restaurant';
      counts.places.set(kind, (counts.places.get(kind) ?? 0) + 1);
    }
    if (places.length === BATCH_ROWS) await savePlaces(db, places.splice(0));
    if (areas.length === BATCH_ROWS) counts.newAreas += await saveAreas(db, areas.splice(0));
  }
  await savePlaces(db, places);
  counts.newAreas += await saveAreas(db, areas);

  counts.delisted = await delistVanished(db, countsBefore, reach);
  await delistSample(db);
  return counts;
}
