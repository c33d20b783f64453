import { exportedGroup } from '@meal-decider/core/groups/exported';
import { forgetAccount } from '@meal-decider/core/groups/forget';
import { KEPT_FOR_DAYS } from '@meal-decider/core/groups/limits';

import { countOwned, type DataDeclaration, type Subject } from '../../platform/personal-data';
import { ACCOUNT_HIDDEN_TOPIC } from './live';
import { lockGroup, parseGroup, saveGroup, withPeople } from './store';

const EXPORT_PAGE = 200;
/** A group costs several queries to rewrite, so it counts as this many rows of a batch. */
const ROWS_PER_GROUP = 10;
const keptFor = `Until ${KEPT_FOR_DAYS} days after the group closes, or until you delete your account`;

async function* exportGroups({ db, userId }: Subject): AsyncIterable<unknown> {
  for (let after = ''; ;) {
    const rows = await db
      .selectFrom('group_accounts as mine')
      .innerJoin('group_sessions as session', 'session.code', 'mine.code')
      .select('document')
      .where('user_id', '=', userId)
      .where('mine.code', '>', after)
      .orderBy('mine.code')
      .limit(EXPORT_PAGE)
      .execute();
    for (const group of rows.map(parseGroup)) {
      yield exportedGroup(group, userId);
      after = group.code;
    }
    if (rows.length < EXPORT_PAGE) return;
  }
}

/** Newest first, so that open lobbies are told of their new host before history is rewritten. */
async function forgetInGroups(
  { db, userId, platform, only }: Subject,
  limit: number
): Promise<number> {
  const named = await db
    .selectFrom('group_accounts')
    .select('code')
    .where('user_id', '=', userId)
    .where('created_at', '<=', only?.at ?? Number.MAX_SAFE_INTEGER)
    .orderBy('created_at', 'desc')
    .orderBy('code', 'desc')
    .limit(Math.ceil(limit / ROWS_PER_GROUP))
    .execute();
  for (const { code } of named) {
    const stored = await lockGroup(db, code);
    if (!stored) continue;
    const now = Date.now();
    for (const group of (await withPeople(db, [stored], now)).groups) {
      forgetAccount(group, userId, now);
      await saveGroup(db, platform.events, group, stored);
    }
  }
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
      'The others keep your past group spins, with you as “a former member”. Your name, picks and titles, and the people you added, are gone from them. A group that you host gets a new host.',
    holdings: [
      {
        key: 'groupSpins',
        label: 'Group spins',
        noun: ['spin', 'spins'],
        seenBy: 'Seen by the people in each group',
        count: (subject) => countOwned({ name: 'group_accounts', owner: 'user_id' }, subject),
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
    what: 'Which group spins you are in or invited to',
    why: 'To list your group spins',
    keptFor,
    holdings: [],
    // A row goes when its group is rewritten without the account.
    erase: forgetInGroups,
  },
];
