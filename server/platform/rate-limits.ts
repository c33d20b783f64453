import { Refusal } from '@meal-decider/core/common/refusal';
import { sql } from 'kysely';

import type { Db } from './database/tables';
import { MINUTE, SECOND } from './durations';
import { digest } from './secrets';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  /** The refusal's first sentence. How long to wait is added. */
  message: string;
}

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor({ message }: RateLimit, waitMs: number) {
    const minutes = Math.ceil(waitMs / MINUTE);
    const wait =
      minutes > 90
        ? `${Math.ceil(minutes / 60)} hours`
        : minutes > 1
          ? `${minutes} minutes`
          : 'a minute';
    super(429, 'rate_limited', `${message} Try again in ${wait}.`);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND);
  }
}

const keyHash = (limit: RateLimit, key: string): string => digest(`${limit.name} ${key}`);

const subjectHash = (key: string): string => digest(key.replace(/ .*/s, ''));

/**
 * Counters that all servers share. A key starts with whom it counts (an address, an account's id or
 * a network), and may narrow that after a space. Each use is a write of its own: call it outside
 * transactions.
 */
export class RateLimits {
  constructor(private readonly db: Db) {}

  /** Refuses if the allowance is used up, and counts nothing. */
  async check(limit: RateLimit, key: string): Promise<void> {
    const now = Date.now();
    const full = await this.db
      .selectFrom('rate_limits')
      .select('resets_at')
      .where('key_hash', '=', keyHash(limit, key))
      .where('spent', '>=', limit.max)
      .where('resets_at', '>', now)
      .executeTakeFirst();
    if (full) throw new RateLimited(limit, full.resets_at - now);
  }

  /** Counts one use, or refuses it. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    // Reading first keeps a flood of refused calls from becoming a flood of writes.
    await this.check(limit, key);
    const now = Date.now();
    const running = sql`rate_limits.resets_at > ${now}`;
    const { spent, resets_at } = await this.db
      .insertInto('rate_limits')
      .values({
        key_hash: keyHash(limit, key),
        subject_hash: subjectHash(key),
        spent: 1,
        resets_at: now + limit.windowMs,
      })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          spent: sql`case when ${running} then rate_limits.spent + 1 else 1 end`,
          resets_at: sql`case when ${running} then rate_limits.resets_at else excluded.resets_at end`,
        })
      )
      .returning(['spent', 'resets_at'])
      .executeTakeFirstOrThrow();
    if (spent > limit.max) throw new RateLimited(limit, resets_at - now);
  }

  /**
   * Limits guessing: `attempt` counts against each allowance unless it resolves. It is counted
   * before it runs, so that guesses sent all at once get no more tries than guesses sent in turn.
   */
  async countFailure<T>(allowances: [RateLimit, string][], attempt: () => Promise<T>): Promise<T> {
    for (const [limit, key] of allowances) await this.check(limit, key);
    for (const [limit, key] of allowances) await this.spend(limit, key);
    const result = await attempt();
    for (const [limit, key] of allowances) await this.refund(limit, key);
    return result;
  }

  /** Takes one use back. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.db
      .updateTable('rate_limits')
      .set((row) => ({ spent: row('spent', '-', 1) }))
      .where('key_hash', '=', keyHash(limit, key))
      .where('spent', '>', 0)
      .execute();
  }

  /** Drops every counter of an address or an account, and says how many. It may run in a transaction. */
  async forgetAll(db: Db, subject: string): Promise<number> {
    const { numDeletedRows } = await db
      .deleteFrom('rate_limits')
      .where('subject_hash', '=', subjectHash(subject))
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  }
}
