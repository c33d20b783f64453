import { expect, test } from 'vitest';

import type { Choice } from '../food/choice';
import { gatherEqual, sameChoice } from './sameness';

const text = (label: string): Choice => ({ kind: 'text', label });
const place = (label: string, refId: string): Choice => ({ kind: 'place', label, refId });

test.each([
  ['Taco', 'Tacos'],
  ['Brownie', 'brownies'],
  ['Curry', 'Curries'],
  ['Quiche', 'Quiches'],
  ['Sandwich', 'sandwiches'],
  ['Soufflé', 'soufflés'],
  ['Burger and fries', 'Burgers & fries'],
  ['Fish & chips', 'Fish and chips'],
  ['Mac+cheese', 'mac and cheese'],
  ['Hot dog', 'hotdogs'],
  ['McDonald’s', 'mcdonalds'],
  ['Pizza! 🍕', 'pizza'],
  ['phở bò', 'pho bo'],
  ['phở bò', 'Phở Bò'.normalize('NFD')],
  ['Crêpes', 'crepe'],
  ['🍕', '🍕'],
])('%s is %s', (a, b) => {
  expect([sameChoice(text(a), text(b)), sameChoice(text(b), text(a))]).toEqual([true, true]);
});

test.each([
  ['phở bò', 'phở bơ'],
  ['cá', 'cà'],
  ['Pasta', 'Paste'],
  ['Pizza', 'Pizza Hut'],
  ['🍕', '🍣'],
])('%s is not %s', (a, b) => {
  expect([sameChoice(text(a), text(b)), sameChoice(text(b), text(a))]).toEqual([false, false]);
});

test('two branches of a chain are different places, and one place is itself by any name', () => {
  expect(sameChoice(place('Nando’s', 'n1'), place('Nando’s', 'n2'))).toBe(false);
  expect(sameChoice(place('Nando’s', 'n1'), place('Chicken', 'n1'))).toBe(true);
  expect(sameChoice(place('Nando’s', 'n1'), text('nandos'))).toBe(true);
});

test('equal entries gather behind the first of them', () => {
  const entries = ['Tacos', 'Pho', 'taco'].map((label) => ({ choice: text(label) }));
  expect(gatherEqual(entries)).toEqual([[entries[0], entries[2]], [entries[1]]]);
});
