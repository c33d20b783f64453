import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import type { Account } from '../../testing/client';
import { serverForFile } from '../../testing/fixtures';
import { labelsOf, lobbyOf, memberIdOf, namesOf, ok, signUpAll } from './testing/lobby';

const server = await serverForFile({ runJobs: false });
const storedGroups = async () =>
  JSON.stringify([
    await server.db.selectFrom('group_sessions').selectAll().execute(),
    await server.db.selectFrom('group_accounts').selectAll().execute(),
  ]);

/** Runs `check` as soon as the request is answered, and again once the erasure has run. */
async function afterDeleting(account: Account, check: () => Promise<void>) {
  const stored = await storedGroups();
  expect((await account.delete('/account', { password: account.password })).status).toBe(202);
  expect(await storedGroups()).toBe(stored);
  await check();
  await server.platform.jobs.runDue();
  await check();
  expect(await storedGroups()).not.toMatch(new RegExp(`${account.id}|Secret`));
}

async function familyOf(host: Account, guests: Account[]) {
  const { at } = await lobbyOf([host, ...guests], ['Secret tacos'], { title: 'Secret feast' });
  const { members } = await ok(host.post(`${at}/seats`, { name: 'Secret Nana' }));
  const state = await ok(
    host.put(`${at}/pick`, { label: 'Secret stew', seatId: members.at(-1)!.id })
  );
  return { at, state };
}

it('gives an open group a new host, without the old one’s pick, seat or title', async () => {
  const [sam, alex, jo] = await signUpAll(server, 'Sam', 'Alex', 'Jo');
  const { at } = await familyOf(sam, [alex, jo]);
  let { version } = await ok(jo.put(`${at}/pick`, { label: 'Dal' }));
  await afterDeleting(sam, async () => {
    const state = await ok(jo.get(at));
    expect(state).toMatchObject({ status: 'open', hostId: alex.id, title: 'Group spin' });
    expect([namesOf(state), labelsOf(state)]).toEqual([['Alex', 'Jo'], ['Dal']]);
    expect(state.version).toBeGreaterThan(version);
    version = state.version;
  });
  await ok(alex.put(`${at}/pick`, { label: 'Sushi' }));
  expect((await ok(alex.post(`${at}/spin`))).status).toBe('spun');
});

it('closes a group that nobody is left in', async () => {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at } = await familyOf(sam, []);
  await afterDeleting(sam, async () => {
    expect((await alex.post(`${at}/join`)).body.code).toBe('group_cancelled');
  });
});

it('keeps a past result as a former member’s, and clears what a repeat carried over', async () => {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at } = await familyOf(sam, [alex]);
  const { resultPickId } = await ok(sam.post(`${at}/spin`));
  const repeat = await ok(alex.post(`${at}/again`));
  await afterDeleting(sam, async () => {
    const past = await ok(alex.get(at));
    expect(past).toMatchObject({ status: 'spun', resultPickId, hostId: null, title: 'Group spin' });
    expect(labelsOf(past)).toEqual(['Pick of a former member', 'Pick of a former member']);
    const next = await ok(alex.get(`/groups/${repeat.code}`));
    expect([namesOf(next), next.invited]).toEqual([['Alex'], []]);
    const seen = JSON.stringify([past, next, (await alex.get('/groups')).body]);
    expect(seen).not.toMatch(new RegExp(`${sam.id}|Secret|"Sam"`));
  });
});

it('leaves a veto standing after its maker is gone', async () => {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at, state } = await lobbyOf([sam, alex], ['Liver'], { oneVetoEach: true });
  await ok(alex.post(`${at}/veto`, { pickId: state.picks[0].id }));
  await afterDeleting(alex, async () => {
    expect((await ok(sam.get(at))).struck).toMatchObject([{ label: 'Liver', struckBy: null }]);
  });
});

it('exports a person’s own part in each group, and nothing of the others', async () => {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at, state } = await lobbyOf([sam, alex], ['Tacos', 'Sushi']);
  await ok(alex.put(`${at}/diets`, { diets: ['keto'] }));
  await ok(sam.post(`${at}/seats`, { name: 'Nana' }));
  await ok(sam.put(`${at}/host`, { memberId: memberIdOf(state, alex) }));

  const files = unzipSync((await sam.get('/account/export')).body);
  const text = strFromU8(files['groupSpins.json']);
  expect(JSON.parse(text)).toMatchObject([
    {
      titleYouWrote: 'Friday dinner',
      peopleYouAdded: ['Nana'],
      picksYouEntered: [{ label: 'Tacos' }],
    },
  ]);
  expect(text).not.toMatch(new RegExp(`${alex.id}|Alex|Sushi|keto`));
});
