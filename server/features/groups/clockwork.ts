import { spinIfDue } from '@meal-decider/core/groups/timer';
import { randomFillSync } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import type { Db } from '../../platform/database/tables';
import { SECOND } from '../../platform/durations';
import type { Platform } from '../../platform/platform';
import { keepSchedule } from '../circles/changes';
import { UnitOfWork } from './unit-of-work';

/** How soon a time that another server has just stored is noticed. */
const LOOK_EVERY_MS = SECOND / 4;

/** Work that a table's `due_at` calls for, on a batch of its rows. */
interface Duty {
  table: 'group_sessions' | 'circles';
  key: 'code' | 'id';
  batch: number;
  /** It judges each row again under its lock, since another server or a host may have been first. */
  run(work: UnitOfWork, keys: string[]): Promise<void>;
}

const DRAWS: Duty = {
  table: 'group_sessions',
  key: 'code',
  batch: 100,
  async run(work, codes) {
    for (const group of await work.lockGroups(codes)) {
      spinIfDue(group, { now: Date.now(), fill: randomFillSync });
    }
  },
};

const OPENINGS: Duty = {
  table: 'circles',
  key: 'id',
  batch: 20,
  async run(work, ids) {
    for (const circle of await work.lockCircles(ids)) await keepSchedule(work, circle);
  },
};

/** False if nothing was due. */
async function runBatch(platform: Platform, { table, key, batch, run }: Duty): Promise<boolean> {
  const due = await platform.db
    .selectFrom(table)
    .select(`${key} as key`)
    .where('due_at', '<=', Date.now())
    .orderBy('due_at')
    .limit(batch)
    .execute();
  if (due.length === 0) return false;
  const keys = due.map((row) => row.key);
  await platform.transact((trx) => UnitOfWork.run(platform, trx, (work) => run(work, keys)));
  return true;
}

/** Draws every spin whose time has come, and then opens those that schedules call for. */
export async function catchUp(platform: Platform): Promise<void> {
  while (!platform.stopping.aborted) {
    if (!(await runBatch(platform, DRAWS)) && !(await runBatch(platform, OPENINGS))) return;
    await nextTurn();
  }
}

async function earliestDue(db: Db): Promise<number> {
  const times = await Promise.all(
    [DRAWS, OPENINGS].map(async ({ table }) => {
      const waiting = db.selectFrom(table).select('due_at').where('due_at', 'is not', null);
      return (await waiting.orderBy('due_at').limit(1).executeTakeFirst())?.due_at ?? Infinity;
    })
  );
  return Math.min(...times);
}

/**
 * Runs on every server until it stops. The times are in the rows and a draw is one transaction, so
 * a crash loses nothing. The job queue is too coarse for this: it polls once a second.
 */
export async function keepTime(platform: Platform): Promise<void> {
  const { db, log, stopping } = platform;
  while (!stopping.aborted) {
    let pause = SECOND;
    try {
      pause = Math.min((await earliestDue(db)) - Date.now(), LOOK_EVERY_MS);
      if (pause <= 0) await catchUp(platform);
    } catch (err) {
      pause = SECOND;
      log.warn({ err }, 'cannot run the spins that are due');
    }
    // Stopping rejects the sleep, which is how it ends early.
    await Promise.allSettled([sleep(Math.max(pause, 0), undefined, { signal: stopping })]);
  }
}
