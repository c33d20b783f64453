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
const SPINS_AT_ONCE = 100;
const OPENINGS_AT_ONCE = 20;

async function drawDue(platform: Platform): Promise<number> {
  const due = await platform.db
    .selectFrom('group_sessions')
    .select('code')
    .where('due_at', '<=', Date.now())
    .orderBy('due_at')
    .limit(SPINS_AT_ONCE)
    .execute();
  if (due.length === 0) return 0;
  await inTransaction(platform, async (work) => {
    // Judged again under the lock, since another server or the host may have been first.
    const groups = await work.lockGroups(due.map(({ code }) => code));
    for (const group of groups) spinIfDue(group, { now: Date.now(), fill: randomFillSync });
  });
  return due.length;
}

async function openDue(platform: Platform): Promise<number> {
  const due = await platform.db
    .selectFrom('circles')
    .select('id')
    .where('due_at', '<=', Date.now())
    .orderBy('due_at')
    .limit(OPENINGS_AT_ONCE)
    .execute();
  if (due.length === 0) return 0;
  await inTransaction(platform, async (work) => {
    for (const circle of await work.lockCircles(due.map(({ id }) => id))) {
      await keepSchedule(work, circle);
    }
  });
  return due.length;
}

function inTransaction(
  platform: Platform,
  change: (work: UnitOfWork) => Promise<void>
): Promise<void> {
  return platform.transact((trx) => UnitOfWork.run(platform, trx, change));
}

/** Draws every spin whose time has come, and then opens those that schedules call for. */
export async function catchUp(platform: Platform): Promise<void> {
  while (!platform.stopping.aborted && ((await drawDue(platform)) || (await openDue(platform)))) {
    await nextTurn();
  }
}

async function earliestDue(db: Db): Promise<number> {
  const earliestIn = (table: 'group_sessions' | 'circles') =>
    db
      .selectFrom(table)
      .select('due_at')
      .where('due_at', 'is not', null)
      .orderBy('due_at')
      .limit(1);
  const { spin, opening } = await db
    .selectNoFrom([earliestIn('group_sessions').as('spin'), earliestIn('circles').as('opening')])
    .executeTakeFirstOrThrow();
  return Math.min(spin ?? Infinity, opening ?? Infinity);
}

/**
 * Runs on every server until it stops. The times are in the rows and a draw is one transaction, so
 * a crash loses nothing. The job queue would do, but for its poll of a second and its leases.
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
    await sleep(Math.max(pause, 0), undefined, { signal: stopping }).catch(() => undefined);
  }
}
