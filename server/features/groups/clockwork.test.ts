import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';

import { DAY, HOUR, MINUTE, SECOND } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile, serverForTest, storageForTest } from '../../testing/fixtures';
import { runCommand } from '../../testing/process';
import { ENGINE } from '../../testing/storage';
import { circleOf, inMs, pass, pickAll, winsOf } from '../circles/testing/home';
import { catchUp } from './clockwork';
import { lobbyOf, ok, signUpAll, verdictOf } from './testing/lobby';

const CRASHING = ['--import', 'tsx', 'server/features/deletion/testing/crashing-server.ts'];
const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');

it('draws by itself at the set time, and wakes those who are watching', async () => {
  const [sam, alex] = await people();
  const { at, state } = await lobbyOf([sam, alex], ['Tacos', 'Dal'], { spinAt: inMs(HOUR) });
  skipAhead(HOUR);
  let seen = state;
  while (seen.status === 'open') seen = await ok(alex.get(`${at}?after=${seen.version}`));
  expect(seen).toMatchObject({ status: 'spun', version: state.version + 1, revealAt: inMs(2500) });
});

it('goes with one pick, and closes with none', async () => {
  const [sam, alex, jo] = await people();
  const one = await lobbyOf([sam, alex], ['Ramen'], { spinAt: inMs(HOUR) });
  const none = await lobbyOf([sam, alex], [], { spinAt: inMs(HOUR) });
  await pass(server, HOUR);
  expect(await ok(alex.get(one.at))).toMatchObject({
    status: 'spun',
    resultPickId: one.state.picks[0].id,
    withoutWheel: true,
  });
  expect(await ok(alex.get(none.at))).toMatchObject({ status: 'closed', resultPickId: null });
  expect(verdictOf(await jo.post(`${none.at}/join`))).toBe('410 group_unanswered');
});

it('refuses a time that has passed or is after closing, and clears one on request', async () => {
  const [sam] = await people();
  const { at, state } = await lobbyOf([sam], [], { spinAt: inMs(HOUR) });
  const answers = await Promise.all([
    ...[inMs(-SECOND), inMs(DAY), '18:00'].map((spinAt) =>
      sam.put(`${at}/timer`, { spinAt, whenAllPicked: true })
    ),
    sam.post('/groups', { title: 'Late', spinAt: inMs(-SECOND) }),
  ]);
  expect(answers.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    '400 That time has passed. Choose a later one.',
    '400 The group closes before then. It stays open for 24 hours.',
    '400 Give the time in ISO 8601 form, with its zone.',
    '400 That time has passed. Choose a later one.',
  ]);
  expect((await sam.get('/groups')).body.open).toHaveLength(1);
  expect((await ok(sam.get(at))).version).toBe(state.version);
  await ok(sam.put(`${at}/timer`, { spinAt: null }));
  await pass(server, HOUR);
  expect((await ok(sam.get(at))).status).toBe('open');
});

it('leaves ten seconds once everyone has picked, which a change or a veto stops', async () => {
  const [sam, alex] = await people();
  await pass(server, 0);
  const { at, state } = await lobbyOf([sam], ['Tacos'], { whenAllPicked: true, oneVetoEach: true });
  expect(state.countdownEndsAt).toBeNull();
  await ok(alex.post(`${at}/join`));
  expect((await pickAll(at, [alex], ['Dal'])).countdownEndsAt).toBe(inMs(10 * SECOND));

  await pass(server, 9 * SECOND);
  const changed = await pickAll(at, [alex], ['Liver']);
  await pass(server, 9 * SECOND);
  const vetoed = await ok(sam.post(`${at}/veto`, { pickId: changed.picks[1].id }));
  expect(vetoed.countdownEndsAt).toBeNull();
  await pass(server, MINUTE);
  await pickAll(at, [alex], ['Pho']);
  await pass(server, 10 * SECOND - 1);
  expect((await ok(sam.get(at))).status).toBe('open');
  await pass(server, 1);
  expect((await ok(sam.get(at))).status).toBe('spun');
});

it('spins on its return within an hour, and otherwise leaves the group open', async () => {
  const storage = await storageForTest();
  const before = await serverForTest({ storage, runJobs: false });
  const [sam, alex] = await signUpAll(before, 'Sam', 'Alex');
  const missed = await lobbyOf([sam, alex], ['Tacos', 'Dal'], { spinAt: inMs(HOUR) });
  const late = await lobbyOf([sam, alex], ['Tacos', 'Dal'], { spinAt: inMs(HOUR + 2 * MINUTE) });
  await before.stop();
  skipAhead(2 * HOUR + MINUTE);

  const after = await serverForTest({ storage, runJobs: false });
  await catchUp(after.platform);
  expect((await ok(after.as(sam.token).get(late.at))).status).toBe('spun');
  expect(await ok(after.as(sam.token).get(missed.at))).toMatchObject({
    status: 'open',
    spinAt: null,
  });
});

it('draws and counts once after a server is killed in the middle of the draw', async () => {
  const storage = await storageForTest();
  skipAhead(-10 * MINUTE);
  const before = await serverForTest({ storage, runJobs: false });
  const [sam, alex] = await signUpAll(before, 'Sam', 'Alex');
  const { home, start } = await circleOf([sam, alex]);
  const { at } = await start();
  await pickAll(at, [sam, alex], ['Dal', 'Dal']);
  const { version } = await ok(sam.put(`${at}/timer`, { spinAt: inMs(MINUTE) }));
  await before.stop();
  vi.useRealTimers();

  const env = { ...storage.env, PORT: '0', CRASH_AT: 'drawing' };
  expect(await runCommand([], env, CRASHING)).toMatchObject({ code: null });

  const returnedAt = Date.now();
  const after = await serverForTest({ storage, runJobs: false });
  await catchUp(after.platform);
  const state = await ok(after.as(sam.token).get(at));
  expect(state).toMatchObject({ status: 'spun', version: version + 1 });
  expect(Date.parse(state.revealAt!)).toBeGreaterThan(returnedAt + 2500);
  expect(winsOf((await after.as(sam.token).get(home)).body)).toEqual({ Sam: 1, Alex: 1 });
});

it('draws and counts once when two servers and the host all try', async () => {
  const storage = await storageForTest();
  const first = await serverForTest({ storage, runJobs: false });
  const second = ENGINE === 'postgres' ? await serverForTest({ storage, runJobs: false }) : first;
  const [sam, alex] = await signUpAll(first, 'Sam', 'Alex');
  const spins = [];
  for (let made = 0; made < 8; made++) {
    const { start, read } = await circleOf([sam, alex]);
    const { at } = await start();
    await pickAll(at, [sam, alex], ['Tacos', 'Dal']);
    spins.push({ at, read, ...(await ok(sam.put(`${at}/timer`, { spinAt: inMs(10 * MINUTE) }))) });
  }
  skipAhead(10 * MINUTE);
  await Promise.all([
    catchUp(first.platform),
    catchUp(second.platform),
    ...spins.slice(4).map(({ at }) => ok(sam.post(`${at}/spin`))),
  ]);
  for (const { at, read, version } of spins) {
    expect(await ok(alex.get(at))).toMatchObject({ status: 'spun', version: version + 1 });
    const { members, spins: counted } = await read();
    expect([members[0].wins + members[1].wins, counted]).toEqual([1, 1]);
  }
});

it('makes one group of a request that is sent twice', async () => {
  const [sam] = await people();
  const request = { title: 'Lunch', requestId: randomUUID() };
  const [made, twice] = await Promise.all([1, 2].map(() => ok(sam.post('/groups', request))));
  expect(twice.code).toBe(made.code);
});
