import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Db } from '../database/tables';
import type { Platform } from '../platform';

export const JOBS_TOPIC = 'jobs';

/** Background work. A crash or a failure makes it run again, so it must be safe to repeat. */
export interface Job<Payload = unknown> {
  kind: string;
  /** Makes it recur this long after each run, the first time at the first start. */
  everyMs?: number;
  /** Drops it at the first failure this long after it was queued. Unset, it is retried for ever. */
  giveUpAfterMs?: number;
  /** Long work calls `platform.stopping.throwIfAborted()` between steps, and resumes later. */
  run(platform: Platform, payload: Payload): Promise<void>;
}

export interface QueueOptions {
  /** Jobs of one kind and key are one job, which runs at the earliest time asked for. */
  key?: string;
  runAt?: number;
  /** The account whose erasure drops the job. Set it when the payload is personal. */
  userId?: string;
}

export async function queueJob<Payload>(
  platform: Platform,
  db: Db,
  { kind }: Pick<Job, 'kind'>,
  payload: Payload,
  { key = randomUUID(), runAt = Date.now(), userId }: QueueOptions = {}
): Promise<void> {
  await db
    .insertInto('jobs')
    .values({
      id: `${kind}:${key}`,
      kind,
      user_id: userId ?? null,
      payload: JSON.stringify(payload ?? null),
      created_at: Date.now(),
      run_at: runAt,
      failures: 0,
      generation: 0,
      leased_until: 0,
    })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        payload: sql`excluded.payload`,
        generation: sql`jobs.generation + 1`,
        run_at: sql`case when jobs.lease is null and jobs.run_at < excluded.run_at
          then jobs.run_at else excluded.run_at end`,
      })
    )
    .execute();
  await platform.events.publish(db, JOBS_TOPIC);
}
