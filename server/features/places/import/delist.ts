import type { Point } from '@meal-decider/core/places/geometry';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Db } from '../../../platform/database/tables';
import { SAMPLE_SOURCE } from '../rows';

/** Each batch is a write of its own, so that a running server's writes get their turn. */
export const BATCH_ROWS = 1000;
/** About 3 km, so that a place that closed at the edge of town still counts as within it. */
const MARGIN_DEGREES = 0.03;
const MIN_SHARE_KEPT = 0.5;
const MAX_SHARE_OUTSIDE = 0.05;

/** The stretch of the world that a file's places lie in. */
export class Reach {
  private south = 90;
  private north = -90;
  private west = 180;
  private east = -180;

  add({ lat, lng }: Point): void {
    this.south = Math.min(this.south, lat - MARGIN_DEGREES);
    this.north = Math.max(this.north, lat + MARGIN_DEGREES);
    this.west = Math.min(this.west, lng - MARGIN_DEGREES);
    this.east = Math.max(this.east, lng + MARGIN_DEGREES);
  }

  condition(): RawBuilder<SqlBool> {
    return sql`(lat between ${this.south} and ${this.north}
      and lng between ${this.west} and ${this.east})`;
  }
}

/** How many places each import still has on the map, by the time that it ran. */
export async function countByImport(
  db: Db,
  only: RawBuilder<SqlBool> = sql`true`
): Promise<Map<number, number>> {
  const imports = await db
    .selectFrom('places')
    .select(({ fn }) => ['fetched_at', fn.countAll<number>().as('total')])
    .where('listed', '=', 1)
    .where('source', '!=', SAMPLE_SOURCE)
    .where(only)
    .groupBy('fetched_at')
    .execute();
  return new Map(imports.map(({ fetched_at, total }) => [fetched_at, total]));
}

/**
 * Takes off the map what has vanished from the earlier imports that a file replaces, whatever it
 * is called. It replaces one whose area it spans and most of whose places it has. A neighbouring
 * extract fails the second test, and a cut-out of a larger one the first.
 */
export async function delistVanished(
  db: Db,
  countsBefore: Map<number, number>,
  reach: Reach
): Promise<number> {
  const missing = await countByImport(db);
  const missingWithin = await countByImport(db, reach.condition());
  let delisted = 0;
  for (const [importedAt, total] of countsBefore) {
    const [left = 0, within = 0] = [missing.get(importedAt), missingWithin.get(importedAt)];
    const isReplaced =
      total - left >= total * MIN_SHARE_KEPT && left - within <= total * MAX_SHARE_OUTSIDE;
    if (!isReplaced || within === 0) continue;
    const vanished = await db
      .selectFrom('places')
      .select('id')
      .where('listed', '=', 1)
      .where('fetched_at', '=', importedAt)
      .where(reach.condition())
      .execute();
    delisted += vanished.length;
    while (vanished.length > 0) {
      const ids = vanished.splice(-BATCH_ROWS).map(({ id }) => id);
      await db.updateTable('places').set({ listed: 0 }).where('id', 'in', ids).execute();
    }
  }
  return delisted;
}

export async function delistSample(db: Db): Promise<void> {
  const ids = SAMPLE_PLACES.map(({ id }) => id);
  await db.updateTable('places').set({ listed: 0 }).where('id', 'in', ids).execute();
}
