import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { FEATURES } from '..';
import { DAY, HOUR } from '../../platform/durations';
import { Platform } from '../../platform/platform';
import { readSettings } from '../../platform/settings';
import { createAccount } from '../../testing/accounts';
import { accountAt } from '../../testing/client';
import { serverForTest, storageForTest } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { dumpTables } from '../deletion/testing/traces';
import { namesOf, ok } from '../groups/testing/lobby';
import { rowOf, winsOf } from './testing/home';

const BEFORE_CIRCLES = FEATURES.filter(({ name }) => name !== 'circles').map((feature) =>
  feature.name === 'groups' ? { ...feature, migrations: feature.migrations!.slice(0, 1) } : feature
);

/** A group as 0.1.0 stored it. The first of `people` hosts. */
async function storeOld({ db }: Platform, code, chain, hoursAgo, people, winner?: number) {
  const createdAt = Date.now() - hoursAgo * HOUR;
  const hostId = people[0].userId;
  const members = people.map((who, position) => ({
    ...{ id: randomUUID(), userId: null, seat: null, standing: 'joined', position },
    ...{ passed: false, vetoSpent: false, wonLast: false, diets: [], ...who },
  }));
  const picks = (winner === undefined ? [] : members).map(({ id, userId }, index) => ({
    ...{ choice: { kind: 'text', label: `Meal ${index}`, refId: null }, lacksDiets: [] },
    ...{
      id: randomUUID(),
      memberId: id,
      authorId: userId ?? hostId,
      struck: false,
      struckBy: null,
    },
  }));
  const group = {
    ...{
      id: randomUUID(),
      code,
      circleId: chain,
      version: 7,
      title: 'Dinner',
      titleAuthorId: hostId,
    },
    ...{ hostId, oneVetoEach: true, lastWinnerSitsOut: true, locked: false, cancelled: false },
    ...{ utcOffset: -300, createdAt, closesAt: createdAt + DAY, members, picks },
    resultPickId: picks[winner!]?.id ?? null,
    revealAt: winner === undefined ? null : createdAt + 1000,
  };
  await sql`insert into group_sessions
    (code, id, circle_id, version, created_at, closes_at, reveal_at, winner_key, document)
    values (${sql.join([code, group.id, chain, 7, createdAt, group.closesAt, group.revealAt, members[winner!]?.seat?.key ?? null, JSON.stringify(group)])})`.execute(
    db
  );
  for (const { userId, standing } of members.filter(({ userId }) => userId)) {
    await sql`insert into group_accounts (user_id, code, standing, created_at)
      values (${sql.join([userId, code, standing, createdAt])})`.execute(db);
  }
}

it('turns each chain of two or more into a circle, with its tally', async () => {
  const storage = await storageForTest();
  const old = await Platform.open(readSettings(storage.env), BEFORE_CIRCLES, { write() {} });
  const accounts = [];
  for (const displayName of ['Sam', 'Alex', 'Jo', 'Max'])
    accounts.push(await createAccount(old, { displayName }));
  const [s, a, j, m] = accounts.map(({ user }) => ({ userId: user.id }));
  const nanaOf = ({ userId }, name) => ({ seat: { key: `${userId} nana`, name, addedBy: userId } });
  await storeOld(old, 'AAAAA2', 'family', 96, [s, a, nanaOf(s, 'Nana'), m], 2);
  await storeOld(old, 'AAAAA3', 'family', 72, [s, a, j], 2);
  await storeOld(old, 'AAAAA4', 'family', 48, [a, s, nanaOf(a, 'nana')], 2);
  await storeOld(old, 'AAAAA5', 'family', 1, [
    a,
    s,
    nanaOf(a, 'nana'),
    { ...j, standing: 'invited' },
  ]);
  await storeOld(old, 'CCCCC2', 'once', 2, [m, j], 0);
  await old.close();

  const server = await serverForTest({ storage, runJobs: false });
  const [sam, alex, jo, max] = accounts.map((account) => accountAt(server.url, account));
  const { circles } = await bodyOf(sam.get('/circles'));
  expect(circles).toMatchObject([
    {
      name: 'Dinner',
      ownerId: alex.id,
      timeZone: 'UTC-5',
      timeZoneGuessed: true,
      spins: 3,
      openCode: 'AAAAA5',
    },
  ]);
  expect(winsOf(circles[0])).toEqual({ Alex: 0, Sam: 0, nana: 2 });
  expect(rowOf(await ok(sam.get('/groups/AAAAA4')), 'nana').earlierWins).toBe(1);
  expect(JSON.stringify([...(await dumpTables(server.db))])).not.toContain(`${sam.id} nana`);

  const open = await ok(jo.post('/groups/AAAAA3/again'));
  expect(open).toMatchObject({ code: 'AAAAA5', earlierSpins: 3 });
  expect(open.inviteUrl).toMatch(/key=[0-9a-f]{32}$/);
  expect(rowOf(open, 'Jo').earlierWins).toBe(1);
  await ok(alex.post('/groups/AAAAA5/cancel'));
  const next = await ok(sam.post('/groups/AAAAA2/again'));
  expect(namesOf(next)).toEqual(['Sam', 'Alex', 'nana', 'Jo']);
  expect(rowOf(next, 'nana').turn).toBe('sittingOut');

  expect((await max.get('/circles')).body.circles).toEqual([]);
  expect(rowOf(await ok(max.post('/groups/CCCCC2/again')), 'Max').earlierWins).toBe(1);
});
