import { exportedGroup } from '@meal-decider/core/groups/exported';
import { forgetAccount } from '@meal-decider/core/groups/forget';
import type { Group } from '@meal-decider/core/groups/group';
import { KEPT_FOR_DAYS } from '@meal-decider/core/groups/limits';
import { sql, type RawBuilder } from 'kysely';

import type { DataDeclaration, Subject } from '../../platform/personal-data';
import { ACCOUNT_HIDDEN_TOPIC } from './live';
import { UnitOfWork } from './unit-of-work';

const EXPORT_PAGE = 200;
/** A group or circle costs several queries to rewrite, so it counts as this many rows of a batch. */
export const ROWS_PER_DOCUMENT = 10;
const keptFor = `Until ${KEPT_FOR_DAYS} days after the group closes, or until you erase it`;

/** The rows that name the account, apart from a bare removal and from what it has just erased. */
export const stillHeld = (userId: string): RawBuilder<boolean> => sql`
  user_id = ${userId} and named_since > coalesce(
    (select erased_at from erased_parts where user_id = ${userId} and part = 'groups'), 0)`;

/** The rows that an erasure must reach. A part spares a bare removal, which has no time. */
export const toErase = ({ userId, only }: Subject): RawBuilder<boolean> =>
  only ? sql`user_id = ${userId} and named_since <= ${only.at}` : sql`user_id = ${userId}`;

export async function countHeld(
  table: 'group_accounts' | 'circle_accounts',
  { db, userId }: Subject
): Promise<number> {
  const { total } = await db
    .selectFrom(table)
    .select((row) => row.fn.countAll().as('total'))
    .where(stillHeld(userId))
    .executeTakeFirstOrThrow();
  return Number(total);
}

async function* exportGroups({ db, userId }: Subject): AsyncIterable<unknown> {
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('group_accounts as mine')
      .innerJoin('group_sessions as session', 'session.code', 'mine.code')
      .select(['mine.code', 'document'])
      .where(stillHeld(userId))
      .where('mine.code', '>', after)
      .orderBy('mine.code')
      .limit(EXPORT_PAGE)
      .execute();
    for (const { code, document } of rows) {
      yield exportedGroup(JSON.parse(document) as Group, userId);
      after = code;
    }
    if (rows.length < EXPORT_PAGE) return;
  }
}

/** Newest first, so that open lobbies are told of their new host before history is rewritten. */
async function forgetInGroups(subject: Subject, limit: number): Promise<number> {
  const { db, userId, platform, only } = subject;
  const named = await db
    .selectFrom('group_accounts')
    .select('code')
    .where(toErase(subject))
    .orderBy('created_at', 'desc')
    .orderBy('code', 'desc')
    .limit(Math.ceil(limit / ROWS_PER_DOCUMENT))
    .execute();
  if (named.length === 0) return 0;
  await UnitOfWork.run(platform, db, async (work) => {
    for (const group of await work.lockGroups(named.map(({ code }) => code))) {
      forgetAccount(group, { userId, now: Date.now(), accountStays: only !== undefined });
    }
  });
  return named.length;
}

export const data: DataDeclaration[] = [
  {
    name: 'group_sessions',
    personal: true,
    part: 'groups',
    what: 'Group spins: their titles, members, picks, vetoes and results, the names of people you add, and a diet you share until the spin',
    why: 'To show everyone in a group the same wheel and result',
    keptFor,
    stays:
      'The others keep your past group spins, with you as “a former member”. Your name, picks and titles, and the people you added, are gone from them. A group that you host gets a new host. A pick of yours that someone copied to their planner or wheel stays there as plain text.',
    holdings: [
      {
        key: 'groupSpins',
        label: 'Group spins',
        noun: ['spin', 'spins'],
        seenBy: 'Seen by the people in each group',
        count: (subject) => countHeld('group_accounts', subject),
        export: exportGroups,
      },
    ],
    hide: ({ db, platform }) => platform.events.publish(db, ACCOUNT_HIDDEN_TOPIC),
    erase: forgetInGroups,
  },
  {
    name: 'group_accounts',
    personal: true,
    part: 'groups',
    what: 'Which group spins you are in, invited to or removed from',
    why: 'To list your group spins',
    keptFor,
    holdings: [],
    // A row goes when its group is rewritten without the account.
    erase: forgetInGroups,
  },
];
