import { Refusal } from '@meal-decider/core/common/refusal';
import type { AnyCollection } from '@meal-decider/core/sync/collection';
import { byteLength, SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import type { Version } from '@meal-decider/core/sync/version';

import type { Trx } from '../../platform/database/tables';
import type { RecordRow, Totals } from './tables';

export interface CheckedChange extends Version {
  collection: AnyCollection;
  id: string;
}

const keyOf = (collection: string, id: string): string => `${collection}/${id}`;

/** The rows that a request touches: read with one query per collection, and written with one. */
export class Batch {
  private readonly rows = new Map<string, RecordRow>();
  private readonly unwritten = new Set<string>();

  private constructor(
    private readonly trx: Trx,
    private readonly userId: string,
    private readonly totals: Totals
  ) {}

  static async open(trx: Trx, userId: string, changes: CheckedChange[]): Promise<Batch> {
    const totals = await trx
      .selectFrom('sync_totals')
      .select(['seq', 'records', 'bytes'])
      .where('user_id', '=', userId)
      .executeTakeFirst();
    const batch = new Batch(trx, userId, totals ?? { seq: 0, records: 0, bytes: 0 });
    for (const collection of new Set(changes.map((change) => change.collection))) {
      const ids = changes.filter((change) => change.collection === collection).map(({ id }) => id);
      const rows = await trx
        .selectFrom('sync_records')
        .selectAll()
        .where('user_id', '=', userId)
        .where('collection', '=', collection.name)
        .where('id', 'in', ids)
        .execute();
      for (const row of rows) batch.rows.set(keyOf(row.collection, row.id), row);
    }
    return batch;
  }

  held({ collection, id }: CheckedChange): Version | undefined {
    const row = this.rows.get(keyOf(collection.name, id));
    return row && { updatedAt: row.updated_at, data: JSON.parse(row.data ?? 'null') };
  }

  /** Throws a `Refusal` if the account has no room for the change. */
  put({ collection, id, updatedAt, data }: CheckedChange): void {
    const key = keyOf(collection.name, id);
    const before = this.rows.get(key);
    const json = data === null ? null : JSON.stringify(data);
    const size = byteLength(json ?? '');
    const records = this.totals.records + (before ? 0 : 1);
    const bytes = this.totals.bytes + size - (before?.bytes ?? 0);
    if (records > SYNC_LIMITS.accountRecords || bytes > SYNC_LIMITS.accountBytes) {
      const most = `${SYNC_LIMITS.accountRecords.toLocaleString('en')} records and ${SYNC_LIMITS.accountBytes / 1e6} MB`;
      throw new Refusal(403, 'account_full', `Your account is full: it holds at most ${most}.`);
    }
    const { seq } = Object.assign(this.totals, { seq: this.totals.seq + 1, records, bytes });
    this.rows.set(key, {
      ...{ user_id: this.userId, collection: collection.name, id, seq },
      ...{ updated_at: updatedAt, data: json, bytes: size },
    });
    this.unwritten.add(key);
  }

  async write(): Promise<void> {
    if (this.unwritten.size === 0) return;
    await this.trx
      .insertInto('sync_records')
      .values([...this.unwritten].flatMap((key) => this.rows.get(key) ?? []))
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'collection', 'id']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          updated_at: ref('excluded.updated_at'),
          data: ref('excluded.data'),
          bytes: ref('excluded.bytes'),
        }))
      )
      .execute();
    await this.trx
      .insertInto('sync_totals')
      .values({ user_id: this.userId, ...this.totals })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet(this.totals))
      .execute();
    this.unwritten.clear();
  }
}
