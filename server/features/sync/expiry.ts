import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';

import type { Trx } from '../../platform/database/tables';
import { lockAccount, transact } from '../../platform/database/transactions';
import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';

const BATCH = 500;

async function expireBatch(trx: Trx, userId: string, before: number): Promise<void> {
  await lockAccount(trx, userId);
  const batch = trx
    .selectFrom('sync_records')
    .select('seq')
    .where('user_id', '=', userId)
    .where('data', 'is', null)
    .where('updated_at', '<', before)
    .limit(BATCH);
  const gone = await trx
    .deleteFrom('sync_records')
    .where('user_id', '=', userId)
    .where('seq', 'in', batch)
    .returning(['seq', 'updated_at'])
    .execute();
  const totals = await trx
    .selectFrom('sync_totals')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!totals) return;
  await trx
    .updateTable('sync_totals')
    .set({
      records: totals.records - gone.length,
      expired_seq: Math.max(totals.expired_seq, ...gone.map(({ seq }) => seq)),
      expired_until: Math.max(totals.expired_until, ...gone.map((row) => row.updated_at)),
    })
    .where('user_id', '=', userId)
    .execute();
}

/** A deletion marker's id can tell which place or recipe it was, so it is not kept for ever. */
export const expireMarkers: Job = {
  kind: 'expire-deletion-markers',
  everyMs: HOUR,
  async run({ db, stopping }) {
    const before = Date.now() - SYNC_LIMITS.markerDays * DAY;
    const oldest = db
      .selectFrom('sync_records')
      .select('user_id')
      .where('data', 'is', null)
      .where('updated_at', '<', before)
      .limit(1);
    for (let row = await oldest.executeTakeFirst(); row; row = await oldest.executeTakeFirst()) {
      const userId = row.user_id;
      await transact(db, (trx) => expireBatch(trx, userId, before));
      stopping.throwIfAborted();
    }
  },
};
