import type { Circle } from '@meal-decider/core/circles/circle';
import { forgetInCircle } from '@meal-decider/core/circles/membership';
import { exportedCircle } from '@meal-decider/core/circles/view';

import type { DataDeclaration, Subject } from '../../platform/personal-data';
import { countHeld, ROWS_PER_DOCUMENT, stillHeld, toErase } from '../groups/personal-data';
import { UnitOfWork } from '../groups/unit-of-work';

const keptFor = 'Until you leave or erase it, or it has gone unused for a year';

async function* exportCircles({ db, userId }: Subject): AsyncIterable<unknown> {
  const rows = await db
    .selectFrom('circle_accounts')
    .innerJoin('circles', 'circles.id', 'circle_accounts.circle_id')
    .select('document')
    .where(stillHeld(userId))
    .orderBy('circle_id')
    .execute();
  for (const { document } of rows) yield exportedCircle(JSON.parse(document) as Circle, userId);
}

async function forgetInCircles(subject: Subject, limit: number): Promise<number> {
  const { db, userId, platform, only } = subject;
  const named = await db
    .selectFrom('circle_accounts')
    .select('circle_id')
    .where(toErase(subject))
    .limit(Math.ceil(limit / ROWS_PER_DOCUMENT))
    .execute();
  if (named.length === 0) return 0;
  await UnitOfWork.run(platform, db, async (work) => {
    for (const circle of await work.lockCircles(named.map(({ circle_id }) => circle_id))) {
      forgetInCircle(circle, { userId, now: Date.now(), accountStays: only !== undefined });
    }
  });
  return named.length;
}

export const data: DataDeclaration[] = [
  {
    name: 'circles',
    personal: true,
    part: 'groups',
    what: 'Circles: their names, members, time zones, tallies and schedules, the people you add, and the usuals and diets that you save',
    why: 'To let the same people decide again in one tap, and to spin at the times they set',
    keptFor,
    stays:
      'Your circles go on without you, your wins, your usuals and the people you added. One that you own passes to its longest-standing member, a name that you typed becomes “Our circle”, and your schedule stops. A circle that removed you keeps that on its owner’s list until your account is deleted.',
    holdings: [
      {
        key: 'circles',
        label: 'Circles',
        noun: ['circle', 'circles'],
        seenBy: 'Seen by each circle’s members, apart from your usuals',
        count: (subject) => countHeld('circle_accounts', subject),
        export: exportCircles,
      },
    ],
    erase: forgetInCircles,
  },
  {
    name: 'circle_accounts',
    personal: true,
    part: 'groups',
    what: 'Which circles you are in, invited to or removed from',
    why: 'To list your circles, and to keep out someone who was removed',
    keptFor,
    holdings: [],
    // A row goes when its circle is rewritten without the account.
    erase: forgetInCircles,
  },
];
