import { expect, it } from 'vitest';

import { DAY, HOUR } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { erase } from '../deletion/testing/leaver';
import { dumpTables, exportOf } from '../deletion/testing/traces';
import { eraseOldGroups } from '../groups/expiry';
import {
  labelsOf,
  lobbyOf,
  memberIdOf,
  namesOf,
  ok,
  signUpAll,
  verdictOf,
} from '../groups/testing/lobby';
import { eraseUnusedCircles } from './expiry';
import { findCircle } from './store';
import { circleOf, pass, pickAll, rowOf, winsOf } from './testing/home';

const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');

async function stored() {
  const tables = await dumpTables(server.db);
  return ['circles', 'circle_accounts', 'group_sessions', 'group_accounts']
    .flatMap((name) => tables.get(name))
    .join();
}

/** Sam has typed in every place that a circle has, and tonight's spin is open by Sam's schedule. */
async function livedIn([sam, alex, jo]) {
  const circle = await circleOf([sam, alex, jo], { name: 'Secret home' });
  const { home, start, read } = circle;
  await bodyOf(sam.post(`${home}/seats`, { name: 'Secret Nana' }));
  const seatId = (await bodyOf(alex.post(`${home}/seats`, { name: 'Pop' }))).members.at(-1).id;
  await bodyOf(sam.put(`${home}/usuals`, { usuals: [{ label: 'Secret dal' }], standIn: true }));
  await bodyOf(sam.put(`${home}/usuals`, { usuals: [{ label: 'Secret soup' }], seatId }));
  const past = await start();
  await pickAll(past.at, [sam, alex], ['Secret tacos', 'Pho']);
  await ok(sam.post(`${past.at}/spin`));

  const time = new Date(Date.now() + HOUR).toISOString().slice(11, 16);
  await bodyOf(sam.put(`${home}/schedule`, { weekdays: [1, 2, 3, 4, 5, 6, 7], time }));
  const at = `/groups/${(await read()).openCode}`;
  const forMemberId = rowOf(await ok(sam.get(at)), 'Jo').id;
  await ok(sam.put(`${at}/pick`, { label: 'Secret stew', forMemberId }));
  return { ...circle, at, past: past.at };
}

it.each([
  ['is deleted', (sam) => sam.delete('/account', { password: sam.password })],
  ['erases its groups', (sam) => erase(sam, 'groups')],
])('passes a circle on, nameless and unscheduled, when the owner’s account %s', async (_, go) => {
  const table = await people();
  const [sam, alex] = table;
  const { read, home, at, past } = await livedIn(table);
  await go(sam);

  for (const hasJobRun of [false, true]) {
    if (hasJobRun) await server.platform.jobs.runDue();
    const circle = await read(alex);
    expect(circle).toMatchObject({
      name: 'Our circle',
      ownerId: alex.id,
      schedule: null,
      nextSpinAt: null,
    });
    expect(Object.keys(winsOf(circle))).toEqual(['Alex', 'Jo', 'Pop']);
    const spin = await ok(alex.get(at));
    expect(spin).toMatchObject({ hostId: alex.id, spinAt: null, picks: [] });
    const old = await ok(alex.get(past));
    expect(old.picks.map(({ erased }) => erased)).toEqual([false, true]);
    const others = await Promise.all(
      ['/tonight', `${home}/usuals`, `${home}/results`].map(alex.get)
    );
    expect(JSON.stringify([spin, old, others.map(({ body }) => body)])).not.toMatch(
      new RegExp(`Secret|${sam.id}`)
    );
  }
  expect(await stored()).not.toMatch(new RegExp(`Secret|${sam.id}`));
});

it('keeps a removal when its person erases their groups, and spares what they join next', async () => {
  const [sam, alex, jo] = await people();
  const barred = await circleOf([sam, alex]);
  const { inviteUrl } = await bodyOf(sam.post(`${barred.home}/remove`, { memberId: alex.id }));
  const group = await lobbyOf([sam, alex], ['Tacos', 'Liver']);
  await ok(sam.post(`${group.at}/remove`, { memberId: memberIdOf(group.state, alex) }));
  const friends = await circleOf([jo, alex]);
  const { at } = await friends.start();
  await pickAll(at, [alex], ['Before']);

  await erase(alex, 'groups');
  expect((await alex.get('/groups')).body).toMatchObject({ open: [], past: [] });
  expect((await alex.get('/tonight')).body).toMatchObject({ spin: null, circles: [] });
  skipAhead(1000);
  await bodyOf(alex.post('/circles/join', friends.circle));
  await pickAll(at, [alex], ['After']);
  await server.platform.jobs.runDue();

  const spin = await ok(alex.get(at));
  expect([namesOf(spin), labelsOf(spin)]).toEqual([['Jo', 'Alex'], ['After']]);
  expect(verdictOf(await alex.post(`${group.at}/join`))).toBe('403 removed');
  expect(verdictOf(await alex.post('/circles/join', { inviteUrl }))).toBe(
    '403 removed_from_circle'
  );

  await alex.delete('/account', { password: alex.password });
  await server.platform.jobs.runDue();
  expect(await stored()).not.toContain(alex.id);
});

it('exports a person’s own part in each circle, and nothing of the others', async () => {
  const table = await people();
  await livedIn(table);
  const [sams, alexs] = await Promise.all(
    table.map(async (one) => (await exportOf(one))['circles.json'])
  );
  expect(sams).toMatchObject([
    {
      nameYouWrote: 'Secret home',
      standing: 'owner',
      usuals: ['Secret dal'],
      letsUsualStandIn: true,
      scheduleYouSet: { timeZone: 'UTC' },
      peopleYouAdded: [{ name: 'Secret Nana' }],
      usualsYouSavedForOthers: ['Secret soup'],
    },
  ]);
  expect(JSON.stringify(alexs)).not.toMatch(/Secret|Sam/);
});

it('keeps the tally past its results, and erases a circle that is unused for a year', async () => {
  const [sam, alex] = await people();
  const { circle, start } = await circleOf([sam, alex]);
  const { at } = await start();
  await pickAll(at, [sam, alex], ['Dal', 'Dal']);
  await ok(sam.post(`${at}/spin`));
  async function after(days: number) {
    await pass(server, days * DAY);
    for (const job of [eraseOldGroups, eraseUnusedCircles]) await job.run(server.platform, null);
    return (await findCircle(server.db, 'id', circle.id))?.circle.members.map(({ wins }) => wins);
  }
  expect(await after(364)).toEqual([1, 1]);
  expect(await stored()).not.toContain('Dal');
  expect(await after(1)).toBeUndefined();
  expect(await stored()).not.toContain(sam.id);
});
