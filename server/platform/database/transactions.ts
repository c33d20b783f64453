import { Refusal } from '@meal-decider/core/common/refusal';

import { isDeadlock } from './faults';
import type { Db, Trx } from './tables';

const DEADLOCK_TRIES = 3;
const awaitingCommit = new WeakMap<Db, (() => void)[]>();
const lastSteps = new WeakMap<Db, (() => Promise<void>)[]>();

export function accountDeleted(): Refusal {
  return new Refusal(401, 'account_deleted', 'This account has been deleted.');
}

/**
 * Runs `work` in a transaction, and again if PostgreSQL broke a deadlock by ending it. Inside, use
 * only `trx`: on SQLite any other write would wait for this one for ever.
 */
export async function transact<T>(db: Db, work: (trx: Trx) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries += 1) {
    const callbacks: (() => void)[] = [];
    try {
      const result = await db.transaction().execute(async (trx) => {
        const steps: (() => Promise<void>)[] = [];
        awaitingCommit.set(trx, callbacks);
        lastSteps.set(trx, steps);
        const outcome = await work(trx);
        for (const step of steps) await step();
        return outcome;
      });
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
    }
  }
}

/** Runs `step` as the last part of the transaction, or at once outside one. */
export async function beforeCommit(db: Db, step: () => Promise<void>): Promise<void> {
  const steps = lastSteps.get(db);
  if (steps) steps.push(step);
  else await step();
}

/** Calls back once the transaction has committed, or at once outside one. */
export function afterCommit(db: Db, callback: () => void): void {
  const callbacks = awaitingCommit.get(db);
  if (callbacks) callbacks.push(callback);
  else if (db.isTransaction) throw new Error('Start transactions with transact or writeAs');
  else callback();
}

/** Locks an account's row until the transaction ends. False if it is gone or being deleted. */
export async function lockAccount(trx: Trx, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', userId)
    .where('deleting_at', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A write on a person's behalf. It either ends before their deletion starts, or is refused. */
export function writeAs<T>(db: Db, userId: string, work: (trx: Trx) => Promise<T>): Promise<T> {
  return transact(db, async (trx) => {
    if (!(await lockAccount(trx, userId))) throw accountDeleted();
    return work(trx);
  });
}
