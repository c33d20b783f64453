import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';
import { expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../platform/durations';
import { serverForFile } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { lobbyOf, ok, signUpAll } from '../groups/testing/lobby';
import { circleOf, inMs, labelsIn, pass, pickAll } from './testing/home';

const server = await serverForFile({ runJobs: false });
const people = () => signUpAll(server, 'Sam', 'Alex', 'Jo');
const tonightOf = (account) => bodyOf(account.get('/tonight'));

it('follows a spin to tonight’s answer, and each step changes the hint in sync', async () => {
  const [sam, alex, stranger] = await people();
  const hints: string[] = [];
  async function look() {
    const tonight = await tonightOf(alex);
    expect((await alex.get('/sync')).body.tonight).toBe(tonight.hint);
    hints.push(tonight.hint);
    return tonight;
  }
  expect(await look()).toMatchObject({ spin: null, circles: [], usuals: [] });
  const { start } = await circleOf([sam, alex]);
  expect(await look()).toMatchObject({ spin: null, circles: [{ name: 'Home' }] });
  const { at, state } = await start();
  expect(await look()).toMatchObject({ spin: { code: state.code }, staleAt: state.closesAt });
  await pickAll(at, [sam, alex], ['Tacos', 'Dal']);
  expect((await look()).spin.picks).toHaveLength(2);
  const { resultPickId } = await ok(sam.post(`${at}/spin`));
  const decided = await look();
  expect(decided).toMatchObject({ spin: { resultPickId }, usuals: [{ label: 'Dal' }] });
  expect(new Set(hints).size).toBe(hints.length);

  await lobbyOf([stranger, sam], ['Pho']);
  expect((await tonightOf(alex)).hint).toBe(decided.hint);
  await pass(server, decided.staleAt);
  expect((await tonightOf(alex)).spin).toBeNull();
});

it('keeps a host present for as long as their card asks again when told to', async () => {
  const [sam, alex] = await people();
  const { at } = await (await circleOf([sam, alex])).start(sam);
  const until = Date.now() + 20 * MINUTE;
  while (Date.now() < until) {
    const card = await tonightOf(sam);
    expect((await sam.get('/sync')).body.tonight).toBe(card.hint);
    await pass(server, card.staleAt);
  }
  expect((await alex.post(`${at}/take-over`)).body.code).toBe('host_is_here');

  await pass(server, 15 * MINUTE);
  await tonightOf(alex);
  expect(await ok(alex.post(`${at}/take-over`))).toMatchObject({ hostId: alex.id });
});

it('puts a fresh result first, then the spin that awaits a pick', async () => {
  const [sam, alex] = await people();
  const shown = async () => (await tonightOf(alex)).spin.code;
  const awaiting = await lobbyOf([sam, alex]);
  await pass(server, MINUTE);
  const answered = await lobbyOf([sam, alex], ['Tacos', 'Dal']);
  expect(await shown()).toBe(awaiting.state.code);
  await ok(sam.post(`${answered.at}/spin`));
  expect(await shown()).toBe(answered.state.code);
  await pass(server, HOUR);
  expect(await shown()).toBe(awaiting.state.code);
});

it('offers what is pinned, then what is picked most and latest, and nothing vetoed', async () => {
  const [sam, alex, jo] = await people();
  const { home, start } = await circleOf([sam, alex, jo], { oneVetoEach: true });
  for (const label of ['Taco', 'Pho', 'tacos', 'Dal', 'Liver']) {
    const { at } = await start();
    await pickAll(at, [sam, alex], [label, 'Luigi’s']);
    await ok(sam.post(`${at}/spin`));
    await pass(server, DAY);
  }
  const saved = await bodyOf(
    sam.put(`${home}/usuals`, { usuals: [{ label: 'Pizza' }, { label: 'pho' }] })
  );
  expect(saved).toMatchObject({ standIn: false, pinned: [{ label: 'Pizza' }, { label: 'pho' }] });

  const { at } = await start();
  const { picks } = await pickAll(at, [jo], ['liver']);
  await ok(alex.post(`${at}/veto`, { pickId: picks[0].id }));
  const picker = await bodyOf(sam.get(`${at}/picker`));
  expect(labelsIn(picker.usuals)).toEqual(['Pizza', 'pho', 'tacos', 'Dal']);
  expect(labelsIn(picker.suggestions)).toEqual(['Luigi’s', 'tacos', 'Dal', 'Pho']);
  expect((await tonightOf(sam)).usuals).toEqual(picker.usuals);
  expect(
    JSON.stringify([await tonightOf(alex), (await alex.get(`${home}/usuals`)).body])
  ).not.toContain('Pizza');
});

it('lets the first usual that is not vetoed stand in, only for those who chose that', async () => {
  const [sam, alex, jo] = await people();
  const { home, start } = await circleOf([sam, alex, jo], { oneVetoEach: true });
  const { at } = await start();
  const usuals = [{ label: 'Liver' }, { label: 'Dal' }];
  await bodyOf(alex.put(`${home}/usuals`, { usuals, standIn: true }));
  await bodyOf(jo.put(`${home}/usuals`, { usuals, standIn: false }));
  const { picks } = await pickAll(at, [jo], ['Liver']);
  await ok(sam.post(`${at}/veto`, { pickId: picks[0].id }));
  await pickAll(at, [sam], ['Tacos']);
  const waiting = await ok(sam.put(`${at}/timer`, { spinAt: inMs(HOUR) }));
  expect(waiting.members.map(({ hasStandIn }) => hasStandIn)).toEqual([false, true, false]);
  expect(JSON.stringify(waiting)).not.toContain('Dal');

  await pass(server, HOUR);
  expect(await ok(sam.get(at))).toMatchObject({
    status: 'spun',
    withoutWheel: false,
    picks: [
      { label: 'Tacos', standIn: false },
      { label: 'Dal', standIn: true, userId: alex.id },
    ],
  });
});

it('surprises with a recipe that suits every shared diet', async () => {
  const [sam, alex] = await people();
  const { home, start } = await circleOf([sam, alex]);
  await bodyOf(alex.put(`${home}/usuals`, { diets: ['vegan'] }));
  const { at } = await start();
  await ok(sam.put(`${at}/diets`, { diets: ['gluten-free'] }));
  for (let tries = 0, last = ''; tries < 5; tries++) {
    const [{ recipeId }] = (await ok(sam.post(`${at}/surprise`))).picks;
    expect(recipeId).not.toBe(last);
    expect(SEED_RECIPES.find(({ id }) => id === recipeId)!.dietTags).toEqual(
      expect.arrayContaining(['vegan', 'gluten-free'])
    );
    last = recipeId!;
  }
});
