import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { circleInvitation } from '../groups/invitation';
import { labelsOf, namesOf, ok, signUpAll, verdictOf } from '../groups/testing/lobby';
import { circleOf, pickAll, winsOf } from './testing/home';

const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');

it('makes a circle once, lets its link in, and shows it to members only', async () => {
  const [sam, alex, jo] = await people();
  const request = { name: ' Home ', timeZone: 'europe/berlin', requestId: randomUUID() };
  const [made, twice] = await Promise.all([1, 2].map(() => bodyOf(sam.post('/circles', request))));
  expect(twice.id).toBe(made.id);
  expect(made).toMatchObject({ name: 'Home', timeZone: 'Europe/Berlin', nextSpinAt: null });
  expect(made.inviteUrl).toMatch(/\/circle\/[0-9a-f]{32}$/);

  const pasted = { inviteUrl: `Join us: ${made.inviteUrl} !` };
  await alex.post('/circles/join', pasted);
  expect((await bodyOf(alex.post('/circles/join', pasted))).members).toMatchObject([
    { userId: sam.id, displayName: 'Sam', wins: 0 },
    { userId: alex.id, displayName: 'Alex', wins: 0 },
  ]);
  expect((await jo.get(`/circles/${made.id}`)).body).toEqual((await jo.get('/circles/%00')).body);

  const own = await bodyOf(jo.post('/circles', { ...request, name: 'Mine' }));
  expect(own.id).not.toBe(made.id);
  expect((await sam.get('/circles')).body.circles).toMatchObject([{ name: 'Home' }]);
});

it('tells who added a seat, since only they and the owner may remove it', async () => {
  const [sam, alex, jo] = await people();
  const { home } = await circleOf([sam, alex, jo]);
  const { members } = await bodyOf(alex.post(`${home}/seats`, { name: 'Nana' }));
  expect(members.map(({ addedBy }) => addedBy)).toEqual([null, null, null, alex.id]);
  const removeAs = (account) => account.post(`${home}/remove`, { memberId: members[3].id });
  expect((await removeAs(jo)).status).toBe(403);
  expect((await bodyOf(removeAs(alex))).members).toHaveLength(3);
});

it('refuses bad input clearly, and changes nothing', async () => {
  const [sam, alex] = await people();
  const { home, read } = await circleOf([sam]);
  for (let seat = 2; seat <= 20; seat++) await sam.post(`${home}/seats`, { name: `Seat ${seat}` });
  const before = await read();
  const answers = await Promise.all([
    sam.post('/circles', { name: 'Home', timeZone: 'Mars/Olympus' }),
    sam.patch(home, { name: 'Other', timeZone: '' }),
    sam.put(`${home}/schedule`, { weekdays: [0], time: '18:00' }),
    sam.put(`${home}/schedule`, { weekdays: [], time: '18:00' }),
    sam.put(`${home}/schedule`, { weekdays: [1], time: '24:00' }),
    sam.put(`${home}/usuals`, { usuals: Array(9).fill({ label: 'Dal' }) }),
    sam.post(`${home}/seats`, { name: 'One more' }),
    alex.post('/circles/join', { inviteUrl: before.inviteUrl }),
    alex.post('/circles/join', { inviteUrl: `${server.url}/join/K7M4PX` }),
  ]);
  expect(answers.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
    ...Array(2).fill('400 That is not a known time zone. Give one such as Europe/Berlin.'),
    ...Array(2).fill('400 Choose weekdays from 1 (Monday) to 7 (Sunday).'),
    '400 Give the time as hours and minutes, such as 18:00.',
    '400 Pin at most 8 usuals.',
    ...Array(2).fill('409 This circle is full. It holds 20 people.'),
    '404 That link opens no circle. It may have been reset, so ask for a new one.',
  ]);
  expect(await read()).toEqual(before);
});

it('keeps the owner’s powers from other members', async () => {
  const [sam, alex] = await people();
  const { home } = await circleOf([sam, alex]);
  const answers = await Promise.all([
    alex.patch(home, { name: 'Mine' }),
    alex.post(`${home}/reset-link`),
    alex.post(`${home}/remove`, { memberId: sam.id }),
    alex.put(`${home}/owner`, { memberId: alex.id }),
    alex.delete(`${home}/removed/${alex.id}`),
    alex.delete(home),
  ]);
  expect(answers.map(verdictOf)).toEqual(Array(6).fill('403 owner_only'));
});

it('removes someone from the circle and its spin, resets the link, and tells them', async () => {
  const [sam, alex, jo] = await people();
  const { home, circle, start } = await circleOf([sam, alex, jo]);
  const first = await start();
  await pickAll(first.at, [sam, alex], ['Tacos', 'Sushi']);
  await ok(sam.post(`${first.at}/spin`));
  const { at } = await start(alex);
  await pickAll(at, [alex, jo], ['Liver', 'Dal']);

  const { inviteUrl, removed } = await bodyOf(sam.post(`${home}/remove`, { memberId: alex.id }));
  expect(removed).toEqual([{ userId: alex.id, displayName: 'Alex' }]);
  const spin = await ok(jo.get(at));
  expect([spin.hostId, namesOf(spin), labelsOf(spin)]).toEqual([sam.id, ['Sam', 'Jo'], ['Dal']]);
  expect(await circleInvitation(server.db, circle.inviteUrl.slice(-32))).toBeUndefined();
  expect(await circleInvitation(server.db, inviteUrl.slice(-32))).toEqual({
    title: 'Home',
    inviter: 'Sam',
    people: 2,
    spinAt: null,
    result: null,
  });

  const tries = await Promise.all([
    alex.get(home),
    alex.post(`${home}/spins`),
    alex.post(`${first.at}/again`),
    alex.post(`${at}/join`),
    alex.post('/circles/join', { inviteUrl }),
  ]);
  expect(tries.map(verdictOf)).toEqual(Array(5).fill('403 removed_from_circle'));
  await bodyOf(sam.delete(`${home}/removed/${alex.id}`));
  expect(verdictOf(await alex.post('/circles/join', circle))).toBe('404 wrong_link');
  expect(verdictOf(await alex.post('/circles/join', { inviteUrl }))).toBe('200');
});

it('brings a newcomer into the open spin, and takes a leaver out of it', async () => {
  const [sam, alex, jo] = await people();
  const { home, circle, start, read } = await circleOf([sam, alex]);
  const { at, state } = await start();
  await ok(sam.put(`${at}/lock`, { locked: true }));
  expect(await bodyOf(jo.post('/circles/join', circle))).toMatchObject({ openCode: state.code });
  await bodyOf(sam.patch(home, { name: 'Flat 4', oneVetoEach: true }));

  expect((await sam.post(`${home}/leave`)).status).toBe(204);
  expect(await read(jo)).toMatchObject({ ownerId: alex.id });
  const spin = await ok(jo.get(at));
  expect(spin).toMatchObject({ title: 'Flat 4', hostId: alex.id, rules: { oneVetoEach: true } });
  expect(namesOf(spin)).toEqual(['Alex', 'Jo']);
  expect(verdictOf(await sam.post(`${at}/join`))).toBe('403 group_locked');

  await bodyOf(alex.put(`${home}/owner`, { memberId: jo.id }));
  expect((await jo.delete(home)).status).toBe(204);
  expect(await ok(alex.get(at))).toMatchObject({ cancelled: true, circleId: null });
  expect((await alex.get('/circles')).body.circles).toEqual([]);
});

it('keeps people apart when either has blocked the other', async () => {
  const [sam, alex, jo] = await people();
  const { home, circle, start, read } = await circleOf([sam, alex]);
  await jo.put(`/blocks/${alex.user.handle}`);
  expect(verdictOf(await jo.post('/circles/join', circle))).toBe('403 cannot_join');

  await sam.put(`/blocks/${alex.user.handle}`);
  const { at, state } = await start(sam);
  expect(namesOf(state)).toEqual(['Sam']);
  expect(verdictOf(await alex.post(`${home}/spins`))).toBe('403 cannot_join');
  await ok(sam.post(`${at}/cancel`));
  expect(namesOf((await start(alex)).state)).toEqual(['Alex']);
  expect((await sam.get('/tonight')).body.spin).toBeNull();
  expect(winsOf(await read())).toEqual({ Sam: 0, Alex: 0 });
});
