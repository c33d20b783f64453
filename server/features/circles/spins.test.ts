import { stillAwaited } from '@meal-decider/core/groups/lobby';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../platform/durations';
import { serverForFile } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { labelsOf, lobbyOf, namesOf, ok, signUpAll, verdictOf } from '../groups/testing/lobby';
import { circleOf, inMs, labelsIn, pass, pickAll, rowOf, winnerOf, winsOf } from './testing/home';

const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');

it('lands everyone who taps together in one lobby, whose link is its own', async () => {
  const table = await people();
  const { circle, start } = await circleOf(table);
  const spins = await Promise.all(table.map((member) => start(member)));
  expect(new Set(spins.map(({ at }) => at)).size).toBe(1);
  const [{ state }] = spins;
  expect(namesOf(state).sort()).toEqual(['Alex', 'Jo', 'Sam']);
  expect(state).toMatchObject({ title: 'Home', circleId: circle.id, invited: [] });
  expect(JSON.stringify(state)).not.toContain(circle.inviteUrl.slice(-32));
});

it('credits everyone who agreed, and keeps the tally when a guest comes', async () => {
  const [sam, alex, jo] = await people();
  const { home, start, read } = await circleOf([sam, alex]);
  for (let night = 0; night < 3; night++) {
    const { at } = await start();
    await pickAll(at, [sam, alex], ['Taco', 'tacos']);
    expect(await ok(sam.post(`${at}/spin`))).toMatchObject({ spinOfDay: 1, earlierSpins: night });
    await ok(sam.post(`${at}/spin`));
    await pass(server, DAY);
  }

  const { at } = await start(alex);
  expect((await ok(jo.post(`${at}/join`))).members).toMatchObject([
    { earlierWins: 3, guest: false },
    { earlierWins: 3, guest: false },
    { earlierWins: 0, guest: true },
  ]);
  await pickAll(at, [sam, alex, jo], ['Pho', 'Dal', 'Stew']);
  const winner = winnerOf(await ok(alex.post(`${at}/spin`)));
  const after = await read();
  expect(winsOf(after)).toEqual({
    Sam: 3,
    Alex: 3,
    ...(!winner.guest && { [winner.displayName]: 4 }),
  });
  expect(after.spins).toBe(4);
  expect(verdictOf(await jo.get(home))).toBe('404 circle_not_found');
  expect(verdictOf(await jo.post(`${at}/again`))).toBe('403 not_in_circle');
  expect((await jo.get(`${at}/picker`)).body.suggestions).toHaveLength(3);
  expect((await start()).state).toMatchObject({ spinOfDay: 2, members: [{}, {}] });
});

it('keeps one tally, diet and list of usuals for a seat, whoever hosts', async () => {
  const [sam, alex] = await people();
  const { start, read } = await circleOf([sam, alex]);
  const first = await start(sam);
  const seatId = rowOf(await ok(sam.post(`${first.at}/seats`, { name: 'Nana' })), 'Nana').id;
  await ok(sam.post(`${first.at}/seats`, { name: 'Plumber', guest: true }));
  await ok(sam.put(`${first.at}/diets`, { diets: ['vegan'], seatId }));
  await ok(sam.put(`${first.at}/pick`, { label: 'Stew', seatId }));
  await ok(alex.put(`${first.at}/pick`, { label: 'Stew' }));
  await ok(sam.post(`${first.at}/spin`));

  const { at, state } = await start(alex);
  await ok(alex.post(`${at}/remove`, { memberId: rowOf(state, 'Nana').id }));
  const seated = await ok(alex.post(`${at}/seats`, { name: 'nana' }));
  expect(namesOf(seated)).toEqual(['Alex', 'Sam', 'Nana']);
  expect(rowOf(seated, 'Nana')).toMatchObject({ earlierWins: 1, diets: ['vegan'] });
  expect((await alex.get(`${at}/picker`)).body.seats).toMatchObject([
    { usuals: [{ label: 'Stew' }] },
  ]);
  expect(winsOf(await read())).toEqual({ Sam: 0, Alex: 1, Nana: 1 });
});

describe('last winner sits out', () => {
  const sittingOut = ({ members }) =>
    members.filter(({ turn }) => turn === 'sittingOut').map(({ displayName }) => displayName);

  it('follows the circle’s latest winner, from any result and past a cancelled spin', async () => {
    const table = await people();
    const [sam] = table;
    const { start } = await circleOf(table, { lastWinnerSitsOut: true });
    const oldest = await start();
    await pickAll(oldest.at, table, ['Tacos', 'Sushi', 'Dal']);
    const first = winnerOf(await ok(sam.post(`${oldest.at}/spin`)));

    const { at, state } = await start();
    expect(sittingOut(state)).toEqual([first.displayName]);
    await pickAll(
      at,
      table.filter(({ id }) => id !== first.userId),
      ['Pho', 'Stew']
    );
    const second = winnerOf(await ok(sam.post(`${at}/spin`)));
    await ok(sam.post(`${(await start()).at}/cancel`));
    expect(sittingOut(await ok(sam.post(`${oldest.at}/again`)))).toEqual([second.displayName]);
  });

  it.each(['picks', 'passes', 'follows the circle’s link'])(
    'does not count someone who is invited, until that person %s',
    async (answer) => {
      const table = await people();
      const jo = table[2];
      const first = await lobbyOf(table, ['Tacos', 'Sushi']);
      const { userId, displayName } = winnerOf(await ok(table[0].post(`${first.at}/spin`)));
      const [winner, other] = table[0].id === userId ? table : [table[1], table[0]];
      const next = await ok(winner.post(`${first.at}/again`, { lastWinnerSitsOut: true }));
      const [at, home] = [`/groups/${next.code}`, `/circles/${next.circleId}`];
      const couple = await pickAll(at, [other, winner], ['Pho', 'Dal']);
      expect([labelsOf(couple), couple.rules.lastWinnerSitsOut]).toEqual([['Dal', 'Pho'], false]);
      const circle = await bodyOf(winner.get(home));
      expect(circle.members).toMatchObject([{ sitsOutNext: false }, { sitsOutNext: false }]);

      if (answer === 'picks') await pickAll(at, [jo], ['Stew']);
      else if (answer === 'passes') await ok(jo.post(`${at}/pass`));
      else await bodyOf(jo.post('/circles/join', circle));
      const all = await ok(jo.get(at));
      expect(sittingOut(all)).toEqual([displayName]);
      expect(labelsOf(all)).not.toContain('Dal');
      expect((await bodyOf(jo.get(home))).members[0].sitsOutNext).toBe(true);
    }
  );

  it('spares equal winners, and shows no rule once it has lapsed', async () => {
    const [sam, alex, jo] = await people();
    const { start } = await circleOf([sam, alex, jo], { lastWinnerSitsOut: true });
    const first = await start();
    await pickAll(first.at, [sam, alex], ['Fish & chips', 'Fish and chips']);
    await ok(sam.post(`${first.at}/spin`));
    const { at, state } = await start();
    expect([sittingOut(state), state.rules.lastWinnerSitsOut]).toEqual([[], true]);
    await jo.post(`${at}/leave`);
    expect((await ok(sam.get(at))).rules.lastWinnerSitsOut).toBe(false);
  });
});

describe('after “Same people again” on a one-off', () => {
  async function secondNight() {
    const table = await people();
    const first = await lobbyOf(table, ['Tacos', 'Tacos'], { utcOffset: 330 });
    await ok(table[0].post(`${first.at}/spin`));
    const state = await ok(table[0].post(`${first.at}/again`));
    const home = `/circles/${state.circleId}`;
    return { table, first: first.at, state, at: `/groups/${state.code}`, home };
  }

  it('the others join by picking, through a lock, and nobody waits for them', async () => {
    const {
      table: [sam, alex],
      at,
      home,
    } = await secondNight();
    expect(await bodyOf(sam.get(home))).toMatchObject({
      timeZone: 'UTC+5:30',
      timeZoneGuessed: true,
      members: [{ displayName: 'Sam', wins: 1 }],
      invited: [{ wins: 1 }, { wins: 0 }],
    });
    await ok(sam.put(`${at}/lock`, { locked: true }));
    await ok(sam.put(`${at}/timer`, { whenAllPicked: true }));
    expect(verdictOf(await alex.get(home))).toBe('404 circle_not_found');

    const state = await pickAll(at, [sam, alex], ['Pho', 'Dal']);
    expect(winsOf(await bodyOf(alex.get(home)))).toEqual({ Sam: 1, Alex: 1 });
    expect(stillAwaited(state)).toEqual([]);
    expect(state).toMatchObject({
      invited: [{ displayName: 'Jo' }],
      countdownEndsAt: expect.any(String),
    });
    expect(await bodyOf(sam.patch(home, { timeZone: 'Asia/Kolkata' }))).toMatchObject({
      timeZone: 'Asia/Kolkata',
      timeZoneGuessed: false,
    });
  });

  it('a lock lets the invited in, and a withdrawn invitation lets nobody in', async () => {
    const {
      table: [sam, alex, jo],
      first,
      at,
      state,
    } = await secondNight();
    await ok(sam.post(`${at}/remove`, { memberId: rowOf(state, 'Jo').id }));
    expect(verdictOf(await jo.post(`${at}/join`))).toBe('403 removed');
    expect(verdictOf(await jo.post(`${first}/again`))).toBe('403 removed');
    await ok(sam.put(`${at}/lock`, { locked: true }));
    expect(namesOf(await ok(alex.post(`${at}/join`)))).toEqual(['Sam', 'Alex']);

    await ok(sam.post(`${at}/cancel`));
    expect(verdictOf(await jo.post(`${first}/again`))).toBe('403 not_in_circle');
  });

  it('an invitation takes nobody into the circle past a block', async () => {
    const {
      table: [sam, alex, jo],
      first,
      at,
      home,
    } = await secondNight();
    await alex.put(`/blocks/${jo.user.handle}`);
    await pickAll(at, [alex], ['Pho']);
    const tries = await Promise.all([
      jo.put(`${at}/pick`, { label: 'Dal' }),
      jo.post(`${at}/pass`),
      jo.post(`${at}/join`),
      jo.post(`${first}/again`),
    ]);
    expect(tries.map(verdictOf)).toEqual(Array(4).fill('403 cannot_join'));
    expect(labelsOf(await ok(sam.get(at)))).toEqual(['Pho']);
    expect(Object.keys(winsOf(await bodyOf(sam.get(home))))).toEqual(['Sam', 'Alex']);
  });

  it('someone who is here picks on the host’s phone, as themselves', async () => {
    const {
      table: [sam, alex, jo],
      at,
      state,
      home,
    } = await secondNight();
    expect(verdictOf(await sam.post(`${at}/seats`, { name: 'alex' }))).toBe('409 seat_is_member');
    const [forAlex, forJo] = ['Alex', 'Jo'].map((name) => ({ forMemberId: rowOf(state, name).id }));
    await ok(sam.put(`${at}/pick`, { label: 'Liver', ...forJo }));
    const entered = await ok(sam.put(`${at}/pick`, { label: 'Ramen', ...forAlex }));
    expect(rowOf(entered, 'Alex')).toMatchObject({
      turn: 'picked',
      enteredBy: { displayName: 'Sam' },
    });
    expect(entered.picks[0]).toMatchObject({ label: 'Ramen', userId: alex.id });

    expect(rowOf(await ok(jo.put(`${at}/pick`, { label: 'Ramen' })), 'Jo').enteredBy).toBeNull();
    expect(verdictOf(await sam.put(`${at}/pick`, { label: 'Liver', ...forJo }))).toBe(
      '409 own_answer'
    );
    expect(verdictOf(await jo.put(`${at}/pick`, { label: 'Liver', ...forAlex }))).toBe(
      '403 host_only'
    );
    expect(labelsOf(await ok(sam.post(`${at}/spin`)))).toEqual(['Ramen', 'Ramen']);

    const next = await ok(alex.post(`${at}/again`));
    expect(winsOf(await bodyOf(sam.get(home)))).toEqual({ Sam: 1, Alex: 2, Jo: 1 });
    const usualsOf = async (account) =>
      labelsIn((await account.get(`/groups/${next.code}/picker`)).body.usuals);
    expect([await usualsOf(alex), await usualsOf(sam)]).toEqual([['Tacos'], ['Tacos']]);
  });
});

it('lets a member take over from a host who is away, unless a set time is near', async () => {
  const [sam, alex, guest] = await people();
  const { start } = await circleOf([sam, alex]);
  const { at } = await start(sam);
  await ok(guest.post(`${at}/join`));
  const takeOver = async (as = alex) => verdictOf(await as.post(`${at}/take-over`));

  await pass(server, 10 * MINUTE);
  expect((await ok(sam.get(at))).hostAwayAt).toBe(inMs(15 * MINUTE));
  await pass(server, 15 * MINUTE - 1);
  expect(await takeOver()).toBe('409 host_is_here');
  await ok(sam.put(`${at}/timer`, { spinAt: inMs(HOUR + 15 * MINUTE) }));
  await pass(server, 15 * MINUTE);
  expect(await takeOver()).toBe('409 spin_is_near');

  await ok(sam.put(`${at}/timer`, { spinAt: inMs(3 * HOUR) }));
  await pass(server, 15 * MINUTE);
  expect([await takeOver(guest), await takeOver()]).toEqual(['403 only_in_circles', '200']);
  expect(await ok(sam.get(at))).toMatchObject({ hostId: alex.id, takenOverFrom: 'Sam' });
  expect(await takeOver(sam)).toBe('409 host_is_here');
});

it('goes with the only pick, with no wheel and no win', async () => {
  const [sam, alex] = await people();
  const { home, start, read } = await circleOf([sam, alex]);
  const { at } = await start();
  const { picks } = await pickAll(at, [alex], ['Ramen']);
  await ok(sam.post(`${at}/pass`));
  const body = { pickId: picks[0].id };
  await ok(sam.post(`${at}/go-with`, body));
  expect(await ok(sam.post(`${at}/go-with`, body))).toMatchObject({
    status: 'spun',
    resultPickId: body.pickId,
    withoutWheel: true,
    winnerIds: [],
  });
  expect(await read()).toMatchObject({ spins: 0, members: [{ wins: 0 }, { wins: 0 }] });
  for (const path of ['/groups/results', `${home}/results`]) {
    expect((await alex.get(path)).body.results).toMatchObject([
      { result: { choice: { label: 'Ramen' }, pickedBy: 'Alex', mine: true, withoutWheel: true } },
    ]);
  }
});
