import { spacedCode } from '@meal-decider/core/groups/code';
import { groupStateSchema } from '@meal-decider/core/groups/state';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DAY, HOUR } from '../../platform/durations';
import { serverForFile } from '../../testing/fixtures';
import { eraseOldGroups } from './expiry';
import { labelsOf, lobbyOf, namesOf, ok, signUpAll, verdictOf } from './testing/lobby';

const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');
afterEach(() => void vi.useRealTimers());

it('takes two people from a code to one result', async () => {
  const [sam, alex] = await people();
  const made = await ok(sam.post('/groups', { title: '  Friday   dinner ' }));
  expect(made).toMatchObject({ title: 'Friday dinner', status: 'open', hostId: sam.id, picks: [] });
  expect(made.inviteUrl).toMatch(
    new RegExp(`^${server.url}/join/${made.code}\\?key=[0-9a-f]{32}$`)
  );

  await ok(alex.post(`/groups/${encodeURIComponent(spacedCode(made.code).toLowerCase())}/join`));
  const at = `/groups/${made.code}`;
  await ok(sam.put(`${at}/pick`, { label: 'Tacos' }));
  await ok(alex.put(`${at}/pick`, { label: 'Ramen' }));
  await ok(alex.put(`${at}/pick`, { label: 'Sushi' }));
  const spun = await ok(sam.post(`${at}/spin`));

  expect(groupStateSchema.parse(spun)).toEqual(spun);
  expect(labelsOf(spun)).toEqual(['Tacos', 'Sushi']);
  expect(spun.picks.map(({ id }) => id)).toContain(spun.resultPickId);
  const drawnAt = Date.parse(spun.revealAt!) - 2500;
  expect(drawnAt).toBeGreaterThanOrEqual(Date.parse(spun.askedAt));
  expect(drawnAt).toBeLessThanOrEqual(Date.parse(spun.serverTime));
  const { askedAt, serverTime, ...shared } = spun;
  expect(await ok(alex.get(at))).toMatchObject({ ...shared, status: 'spun' });
  expect(JSON.stringify(spun)).not.toContain(alex.email);
});

it('answers bad input with a message, and changes nothing', async () => {
  const [sam, alex] = await people();
  const { at, state } = await lobbyOf([sam, alex], ['Tacos']);
  const answers = await Promise.all([
    sam.post('/groups', { title: ' ' }),
    sam.put(`${at}/pick`, { label: '\u200b' }),
    sam.put(`${at}/pick`, { label: 'x'.repeat(41) }),
    sam.put(`${at}/pick`, { label: 'x'.repeat(100_000) }),
    sam.put(`${at}/pick`, { label: 7 }),
    sam.post(`${at}/seats`, { name: '' }),
    sam.get(`${at}?after=soon`),
    sam.get('/groups?cursor=1'),
    sam.post(`${at}/spin`),
    sam.post('/groups/%00%01/join'),
  ]);
  expect(answers.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    '400 Enter a title.',
    '400 Enter a label.',
    '400 Use at most 40 characters for a label.',
    '413 That is too large to send.',
    '400 Enter a label.',
    '400 Enter a name.',
    '400 "after" must be a version number.',
    '400 That is not a cursor.',
    '409 The wheel needs at least 2 picks to spin.',
    '404 No group has that code. Check it with whoever invited you.',
  ]);
  expect((await ok(sam.get(at))).version).toBe(state.version);
});

it('limits wrong codes, but not tries at a locked group', async () => {
  const [sam, alex] = await people();
  const { at } = await lobbyOf([sam]);
  await ok(sam.put(`${at}/lock`, { locked: true }));
  for (let tries = 0; tries < 16; tries++) {
    expect(verdictOf(await alex.post(`${at}/join`))).toBe('403 group_locked');
  }
  for (let tries = 0; tries < 15; tries++) {
    expect(verdictOf(await alex.post('/groups/000000/join'))).toBe('404 wrong_code');
  }
  expect(verdictOf(await alex.post(`${at}/join`))).toBe('429 rate_limited');
});

it('closes a group after 24 hours, and erases it 90 days later', async () => {
  const [sam, alex, jo] = await people();
  const spun = await lobbyOf([sam, alex], ['Tacos', 'Sushi']);
  const { resultPickId } = await ok(sam.post(`${spun.at}/spin`));
  const unspun = await lobbyOf([sam, alex], ['Tacos', 'Sushi']);
  const closesAt = Date.parse(unspun.state.closesAt);

  vi.setSystemTime(closesAt - 1);
  expect((await ok(alex.get(unspun.at))).status).toBe('open');
  vi.setSystemTime(closesAt);
  expect((await ok(alex.get(unspun.at))).status).toBe('closed');
  expect(await ok(alex.get(spun.at))).toMatchObject({ status: 'closed', resultPickId });
  expect(verdictOf(await jo.post(`${unspun.at}/join`))).toBe('410 group_expired');
  expect(verdictOf(await sam.post(`${unspun.at}/spin`))).toBe('410 group_expired');

  vi.setSystemTime(closesAt + 90 * DAY - HOUR);
  await eraseOldGroups.run(server.platform, null);
  expect((await alex.get('/groups')).body.past).toHaveLength(2);
  vi.setSystemTime(closesAt + 90 * DAY);
  await eraseOldGroups.run(server.platform, null);
  expect(verdictOf(await alex.get(spun.at))).toBe('404 not_a_member');
  const rows = server.db.selectFrom('group_accounts').selectAll().where('user_id', '=', alex.id);
  expect(await rows.execute()).toEqual([]);
});

describe('same people again', () => {
  it('invites the others, keeps the tally and labels a second spin', async () => {
    const [sam, alex, jo] = await people();
    const first = await lobbyOf([sam, alex, jo], ['Tacos', 'Sushi'], { oneVetoEach: true });
    await ok(sam.post(`${first.at}/seats`, { name: 'Nana' }));
    expect(verdictOf(await alex.post(`${first.at}/again`))).toBe('409 still_open');
    const spun = await ok(sam.post(`${first.at}/spin`));
    const winnerId = spun.picks.find(({ id }) => id === spun.resultPickId)!.userId;

    const next = await ok(jo.post(`${first.at}/again`, { lastWinnerSitsOut: true }));
    expect(next).toMatchObject({ hostId: jo.id, spinOfDay: 2, earlierSpins: 1 });
    expect(next.rules).toEqual({ oneVetoEach: true, lastWinnerSitsOut: true });
    expect(await ok(sam.get(first.at))).toMatchObject({ followUpOpen: true, spinOfDay: 1 });
    expect((await sam.get('/groups')).body.invitations).toMatchObject([
      { code: next.code, hostName: 'Jo', spinOfDay: 2 },
    ]);

    await ok(sam.post(`/groups/${next.code}/join`));
    const joined = await ok(alex.post(`${first.at}/again`));
    expect(namesOf(joined)).toEqual(['Jo', 'Nana', 'Sam', 'Alex']);
    expect(joined.members.filter(({ earlierWins }) => earlierWins > 0)).toMatchObject([
      { userId: winnerId, earlierWins: 1, turn: 'sittingOut' },
    ]);
    expect((await sam.get('/groups')).body).toMatchObject({
      invitations: [],
      open: [{ code: next.code }],
      past: [{ code: spun.code }],
    });
  });

  it('guesses nothing: a group made afresh has no tally, whoever is in it', async () => {
    const [sam, alex] = await people();
    await ok(sam.post(`${(await lobbyOf([sam, alex], ['Tacos', 'Sushi'])).at}/spin`));
    const { state } = await lobbyOf([sam, alex]);
    expect(state).toMatchObject({ circleId: null, spinOfDay: 1, earlierSpins: 0 });
  });

  it('drops an invitation that is declined or cancelled', async () => {
    const [sam, alex, jo] = await people();
    const { at } = await lobbyOf([sam, alex, jo]);
    await ok(sam.post(`${at}/cancel`));
    const { code } = await ok(sam.post(`${at}/again`));
    expect((await alex.post(`/groups/${code}/leave`)).status).toBe(204);
    expect((await alex.get('/groups')).body.invitations).toEqual([]);
    expect((await ok(sam.post(`/groups/${code}/cancel`))).invited).toMatchObject([
      { displayName: 'Jo' },
    ]);
    expect((await jo.get('/groups')).body.invitations).toEqual([]);
  });

  it('carries no invitation from a blocked person, whenever the block was made', async () => {
    const [sam, alex, jo] = await people();
    const { at } = await lobbyOf([sam, alex, jo], ['Tacos', 'Sushi']);
    await ok(sam.post(`${at}/spin`));
    expect((await alex.put(`/blocks/${sam.user.handle}`)).status).toBeLessThan(300);
    expect((await ok(sam.post(`${at}/again`))).invited).toMatchObject([{ displayName: 'Jo' }]);
    expect((await jo.get('/groups')).body.invitations).toHaveLength(1);

    await jo.put(`/blocks/${sam.user.handle}`);
    for (const blocker of [alex, jo]) {
      expect((await blocker.get('/groups')).body.invitations).toEqual([]);
    }
  });
});

it('lists past groups newest first, a page at a time', async () => {
  const [sam] = await people();
  const codes = [];
  for (let made = 0; made < 23; made++) {
    vi.setSystemTime(Date.now() + HOUR);
    codes.unshift((await ok(sam.post('/groups', { title: `Lunch ${made}` }))).code);
  }
  vi.setSystemTime(Date.now() + DAY);
  const { body: first } = await sam.get('/groups');
  const { body: second } = await sam.get(`/groups?cursor=${first.cursor}`);
  expect([...first.past, ...second.past].map(({ code }) => code)).toEqual(codes);
  expect([first.past.length, second.cursor]).toEqual([20, null]);
});
