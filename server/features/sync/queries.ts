import {
  settings,
  settledBy,
  type Setting,
  type Settings,
} from '@meal-decider/core/settings/collections';
import type { AnyCollection, Collection } from '@meal-decider/core/sync/collection';
import type { SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../platform/database/tables';
import { newEpoch } from './tables';

const PAGE_ROWS = 100;

export interface LiveRecord<Data> {
  id: string;
  updatedAt: string;
  data: Data;
}

export function liveRecords(
  db: Db,
  userId: string,
  collection: AnyCollection
): SelectQueryBuilder<Tables, 'sync_records', object> {
  return db
    .selectFrom('sync_records')
    .where('user_id', '=', userId)
    .where('collection', '=', collection.name)
    .where('data', 'is not', null);
}

export async function countRecords(
  db: Db,
  userId: string,
  collection: AnyCollection
): Promise<number> {
  const { total } = await liveRecords(db, userId, collection)
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return Number(total);
}

export async function findRecord<Data>(
  db: Db,
  userId: string,
  collection: Collection<Data>,
  id: string
): Promise<Data | null> {
  const row = await liveRecords(db, userId, collection)
    .where('id', '=', id)
    .select('data')
    .executeTakeFirst();
  return JSON.parse(row?.data ?? 'null') as Data | null;
}

/** When each of these records last changed, deleted ones included. */
export async function updateTimesOf(
  db: Db,
  userId: string,
  collection: AnyCollection,
  ids: string[]
): Promise<Map<string, { updatedAt: number; isLive: boolean }>> {
  const rows = await db
    .selectFrom('sync_records')
    .select(['id', 'updated_at', 'bytes'])
    .where('user_id', '=', userId)
    .where('collection', '=', collection.name)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { updatedAt: row.updated_at, isLive: row.bytes > 0 }]));
}

/** An account's records in id order, a page at a time. The caller decides who may see them. */
export async function* readRecords<Data>(
  db: Db,
  userId: string,
  collection: Collection<Data>
): AsyncIterable<LiveRecord<Data>> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; updated_at: number; data: string | null }[] = await liveRecords(
      db,
      userId,
      collection
    )
      .where('id', '>', after)
      .select(['id', 'updated_at', 'data'])
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    for (const { id, updated_at, data } of rows) {
      yield { id, updatedAt: new Date(updated_at).toISOString(), data: JSON.parse(data ?? 'null') };
    }
    after = rows[PAGE_ROWS - 1]?.id;
  }
}

export async function settingsOf(db: Db, userId: string): Promise<Partial<Settings>> {
  const records: Setting[] = [];
  for await (const { data } of readRecords(db, userId, settings)) records.push(data);
  return settledBy(records);
}

/** Run after a restore: every device then fetches everything, and sends back what is missing. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable('sync_state').set({ epoch: newEpoch() }).execute();
}
