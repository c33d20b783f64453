import { randomFillSync } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { cuisineChoice, type Choice } from '../food/choice';
import { DIETS, suitsDiets, type Diet } from '../food/diets';
import { SEED_RECIPES } from '../recipes/seed/index';
import { historyByDay } from './history';
import { choiceOf, listOptions, planAdd, reworded } from './options';
import { arrangeWheels, BUILT_IN_WHEELS, nameOfCopy } from './wheel-list';
import { cuisineIdeas, freshIdeas, quickIdeas, surplusSuggestions } from './starters';

const text = (label: string): Choice => ({ kind: 'text', label });
const options = (count: number, asideUntil: Record<number, string> = {}) =>
  Array.from({ length: count }, (_, position) => ({
    id: `o${position}`,
    data: { ...text(`${position}`), wheelId: 'w', position, asideUntil: asideUntil[position] },
  })).reverse();

describe('standing', () => {
  test('"Not tonight" lasts until the next day', () => {
    const records = options(2, { 0: '2030-05-02' });
    const on = (day: string) => listOptions(records, day).map(({ standing }) => standing);
    expect(on('2030-05-01')).toEqual(['notTonight', 'on']);
    expect(on('2030-05-02')).toEqual(['on', 'on']);
  });

  test('options past the 20th wait, and step in when another is set aside', () => {
    const waiting = (records: ReturnType<typeof options>) =>
      listOptions(records, '2030-05-01')
        .filter(({ standing }) => standing === 'overflow')
        .map(({ id }) => id);
    expect(waiting(options(22))).toEqual(['o20', 'o21']);
    expect(waiting(options(22, { 3: '2030-05-02' }))).toEqual(['o21']);
  });
});

test('adding repeats typed labels, skips what is linked already, and stops at 20', () => {
  const thai = cuisineChoice('thai');
  const held = [thai, ...Array<Choice>(17).fill(text('Pizza'))];
  expect(planAdd(held, [text('Pizza'), thai, text('Soup'), text('Stew')])).toEqual({
    added: [text('Pizza'), text('Soup')],
    alreadyThere: [thai],
    noRoom: [text('Stew')],
  });
});

test('a different label drops the link, and a tidier spelling keeps it', () => {
  const option = { ...cuisineChoice('thai'), wheelId: 'w', position: 0, suggested: true };
  expect(choiceOf(reworded(option, 'Burger King'))).toEqual(text('Burger King'));
  expect(reworded(option, 'THAI')).toEqual({ ...option, label: 'THAI', suggested: undefined });
});

test('each copy of a wheel gets a name of its own, which fits', () => {
  expect(nameOfCopy('Weeknights', 'copy', ['Weeknights'])).toBe('Weeknights copy');
  expect(nameOfCopy('Weeknights', 'copy', ['weeknights copy'])).toBe('Weeknights copy 2');
  expect(nameOfCopy('Weeknights copy', 'copy', ['Weeknights copy'])).toBe('Weeknights copy 2');
  expect(nameOfCopy('x'.repeat(40), 'copy', [])).toHaveLength(40);
});

describe('the list of wheels', () => {
  const named = (id: string, name: string) => ({ id, data: { name } });

  const first = { id: BUILT_IN_WHEELS.first, origin: 'first' };

  test('a fresh install has one wheel without storing it', () => {
    expect(arrangeWheels([], [], null)).toEqual({ all: [first], active: first });
  });

  test('lists own wheels by name, then starters, and loses no stray options', () => {
    const { all, active } = arrangeWheels(
      [named('a', 'Weekend'), named('b', 'émile')],
      [BUILT_IN_WHEELS.quickIdea, first.id, 'deleted-elsewhere'],
      'a'
    );
    expect(all.map(({ name, origin }) => name ?? origin)).toEqual([
      'first',
      'recovered',
      'émile',
      'Weekend',
      'quickIdea',
    ]);
    expect(active.name).toBe('Weekend');
  });

  test('an emptied wheel stays open, and a deleted one gives way', () => {
    expect(arrangeWheels([named('a', 'Weekend')], [], first.id).active).toEqual(first);
    expect(arrangeWheels([named('a', 'Weekend')], [], 'gone').active.id).toBe('a');
  });
});

describe('starters', () => {
  const recipes = (prefix: string, count: number, dietTags: Diet[], course?: 'breakfast') =>
    Array.from({ length: count }, (_, n) => ({
      id: prefix + n,
      title: prefix,
      dietTags,
      course,
      cookMinutes: 20,
    }));
  const catalogue = [
    ...recipes('vegan', 30, ['vegan']),
    ...recipes('both', 3, ['vegan', 'gluten-free']),
    ...recipes('oats', 2, ['vegan', 'gluten-free'], 'breakfast'),
    ...recipes('meat', 30, ['gluten-free']),
  ];
  const ideas = (...diets: Diet[]) => quickIdeas(catalogue, diets, randomFillSync).slice(0, 8);

  test('Quick idea draws eight different mains', () => {
    const drawn = ideas('vegan');
    expect(new Set(drawn.map(({ refId }) => refId)).size).toBe(8);
    expect(drawn.filter(({ label }) => label === 'meat' || label === 'oats')).toEqual([]);
  });

  test('it honours every diet at once, even when that leaves fewer than eight', () => {
    const labels = ideas('vegan', 'gluten-free').map(({ label }) => label);
    expect(labels.sort()).toEqual(['both', 'both', 'both', 'oats', 'oats']);
    expect(ideas('vegan', 'keto')).toEqual([]);
  });

  test('it keeps to 45 minutes, and takes the next quickest only when those run short', () => {
    const byId = new Map(SEED_RECIPES.map((recipe) => [recipe.id, recipe]));
    for (const diets of [[], ...DIETS.map((diet) => [diet])]) {
      const mains = SEED_RECIPES.filter(
        ({ course, dietTags }) => course !== 'breakfast' && suitsDiets(dietTags, diets)
      );
      const eighth = mains.map(({ cookMinutes }) => cookMinutes!).sort((a, b) => a - b)[7]!;
      for (const { refId } of quickIdeas(SEED_RECIPES, diets, randomFillSync).slice(0, 8)) {
        expect(mains).toContain(byId.get(refId!));
        expect(byId.get(refId!)!.cookMinutes).toBeLessThanOrEqual(Math.max(45, eighth));
      }
    }
    const slow = [780, 50, 180].map((cookMinutes) => ({
      id: `m${cookMinutes}`,
      title: `${cookMinutes}`,
      dietTags: [],
      cookMinutes,
    }));
    const labels = quickIdeas(slow, [], randomFillSync).map(({ label }) => label);
    expect(labels).toEqual(['50', '180', '780']);
  });

  test('a refill passes over whatever equals something set aside', () => {
    const offered = ['thai', 'burger', 'greek', 'pizza'].map(cuisineChoice);
    expect(freshIdeas(offered, [text('Burgers'), text('thai')], 1)).toEqual([offered[2]]);
  });

  test('of two devices’ suggestions, the newer eight stay, with all that is the person’s own', () => {
    const records = options(18, { 1: '2030-05-02' }).map(({ id, data }) => ({
      id,
      data: { ...data, suggested: id !== 'o0' },
    }));
    const surplus = surplusSuggestions(listOptions(records, '2030-05-01'));
    expect(surplus.map(({ position }) => position)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('it shortens a long title', () => {
    const [idea] = quickIdeas(recipes('Slow stew '.repeat(9), 1, []), [], randomFillSync);
    expect(idea?.label).toBe('Slow stew Slow stew Slow stew Slow stew…');
  });

  test('Cuisines draws eight different cuisines', () => {
    expect(
      new Set(
        cuisineIdeas(randomFillSync)
          .slice(0, 8)
          .map(({ refId }) => refId)
      ).size
    ).toBe(8);
  });
});

test('history follows the local calendar, newest first', () => {
  const result = (id: string, at: Date) => ({
    id,
    data: { wheelId: 'w', optionId: 'o', choice: text(id), spunAt: at.toISOString() },
  });
  const days = historyByDay([
    result('lunch', new Date(2030, 4, 1, 12)),
    result('snack', new Date(2030, 4, 2, 0, 5)),
    result('supper', new Date(2030, 4, 1, 23, 55)),
  ]);
  expect(days.map(({ day, results }) => [day, ...results.map(({ id }) => id)])).toEqual([
    ['2030-05-02', 'snack'],
    ['2030-05-01', 'supper', 'lunch'],
  ]);
});
