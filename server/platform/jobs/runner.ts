import { Mutex } from 'async-mutex';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Db, JobsTable } from '../database/tables';
import { MINUTE, SECOND } from '../durations';
import { traceOf } from '../log';
import type { Platform } from '../platform';
import { JOBS_TOPIC, queueJob, type Job, type QueueOptions } from './job';

type JobRow = Selectable<JobsTable>;

const LEASE_MS = 15 * SECOND;
const POLL_MS = SECOND;
const AT_ONCE = 4;
const MAX_BACK_OFF_MS = 10 * MINUTE;

/** Runs the jobs table. A lease, renewed while a job runs, keeps it to one server at a time. */
export class Jobs {
  private readonly byKind: Map<string, Job>;
  private readonly running = new Map<string, Promise<void>>();
  private readonly claimLock = new Mutex();
  private pollQueued = false;
  private stopPolling?: () => void;

  constructor(
    private readonly platform: Platform,
    jobs: readonly Job[]
  ) {
    this.byKind = new Map(jobs.map((job) => [job.kind, job]));
  }

  /** Queued in a transaction, the job exists only if that commits, and then starts at once. */
  enqueue<Payload>(
    db: Db,
    job: Job<Payload>,
    payload: Payload,
    options?: QueueOptions
  ): Promise<void> {
    return queueJob(this.platform, db, job, payload, options);
  }

  /** Gives each recurring job its row. */
  async scheduleRecurring(): Promise<void> {
    for (const job of this.byKind.values()) {
      if (job.everyMs) await this.enqueue(this.platform.db, job, null, { key: 'recurring' });
    }
  }

  async start(): Promise<void> {
    const { db, engine, events } = this.platform;
    // SQLite has one server, so a lease found at its start was left by a crash.
    if (engine === 'sqlite') {
      await db.updateTable('jobs').set({ lease: null, leased_until: 0 }).execute();
    }
    const timer = setInterval(this.poll, POLL_MS);
    const unsubscribe = events.subscribe(JOBS_TOPIC, this.poll);
    this.stopPolling = () => {
      clearInterval(timer);
      unsubscribe();
    };
    this.poll();
  }

  /** Takes no more jobs, and waits for those under way. */
  async stop(): Promise<void> {
    this.stopPolling?.();
    this.stopPolling = undefined;
    await this.claimLock.waitForUnlock();
    await Promise.all(this.running.values());
  }

  /** Runs jobs until none is due or running here. One that fails waits for its retry. */
  async runDue(): Promise<void> {
    while ((await this.claimExclusively()) > 0 || this.running.size > 0) {
      await Promise.all(this.running.values());
    }
  }

  private readonly poll = (): void => {
    if (!this.stopPolling || this.pollQueued) return;
    this.pollQueued = true;
    this.claimExclusively().catch((err: unknown) =>
      this.platform.log.warn({ err }, 'cannot read jobs')
    );
  };

  private claimExclusively(): Promise<number> {
    return this.claimLock.runExclusive(() => this.claim());
  }

  private async claim(): Promise<number> {
    this.pollQueued = false;
    const { db, stopping } = this.platform;
    if (stopping.aborted) return 0;
    const now = Date.now();
    const due = await db
      .selectFrom('jobs')
      .select('id')
      .where('run_at', '<=', now)
      .where('leased_until', '<=', now)
      .where('kind', 'in', [...this.byKind.keys()])
      .orderBy('run_at')
      .limit(AT_ONCE)
      .execute();

    let claimed = 0;
    for (const { id } of due) {
      if (this.running.size >= AT_ONCE || this.running.has(id)) continue;
      const row = await db
        .updateTable('jobs')
        .set({ lease: randomUUID(), leased_until: Date.now() + LEASE_MS })
        .where('id', '=', id)
        .where('run_at', '<=', now)
        .where('leased_until', '<=', now)
        .returningAll()
        .executeTakeFirst();
      const job = row && this.byKind.get(row.kind);
      if (!job) continue;
      claimed += 1;
      const run = this.run(job, row)
        .catch((err: unknown) => this.platform.log.warn({ err }, 'cannot record the end of a job'))
        .finally(() => {
          this.running.delete(id);
          this.poll();
        });
      this.running.set(id, run);
    }
    return claimed;
  }

  private async run(job: Job, row: JobRow): Promise<void> {
    const { db, log, stopping } = this.platform;
    const leased = db.updateTable('jobs').where('id', '=', row.id).where('lease', '=', row.lease);
    const unchanged = leased.where('generation', '=', row.generation);
    const drop = db
      .deleteFrom('jobs')
      .where('id', '=', row.id)
      .where('lease', '=', row.lease)
      .where('generation', '=', row.generation);

    const renewal = setInterval(() => {
      const renewed = leased.set({ leased_until: Date.now() + LEASE_MS }).execute();
      renewed.catch((err: unknown) => log.warn({ err }, 'cannot renew the lease of a job'));
    }, LEASE_MS / 3);

    try {
      await job.run(this.platform, JSON.parse(row.payload));
      const next = job.everyMs && {
        run_at: Date.now() + job.everyMs,
        failures: 0,
        last_error: null,
      };
      await (next ? unchanged.set(next) : drop).execute();
    } catch (err) {
      if (stopping.aborted) return;
      log.error({ err, job: job.kind }, 'a job failed');
      const { type, code = type } = traceOf(err);
      const retry = unchanged.set({
        run_at: Date.now() + Math.min(SECOND * 2 ** row.failures, MAX_BACK_OFF_MS),
        failures: row.failures + 1,
        last_error: code,
      });
      const givesUp = Date.now() - row.created_at >= (job.giveUpAfterMs ?? Infinity);
      await (givesUp ? drop : retry).execute();
    } finally {
      clearInterval(renewal);
      await leased.set({ lease: null, leased_until: 0 }).execute();
    }
  }
}
