import fc from 'fast-check';
import { expect, test } from 'vitest';

import { inOrder, planMove, positionAtEnd, type Placed } from './order';

const NOW = Date.UTC(2030, 0, 1);

const append = (items: Placed[], ids: string, now = NOW) => [
  ...items,
  ...[...ids].map((id, nth) => ({ id, position: positionAtEnd(items, nth, now) })),
];
const apply = (items: Placed[], moves: Placed[]) =>
  inOrder(items.map((item) => moves.find(({ id }) => id === item.id) ?? item));
const spell = (items: Placed[]) => items.map(({ id }) => id).join('');

test('any run of moves gives the order that was asked for, even from tied positions', () => {
  const positions = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 6, maxLength: 6 });
  const moves = fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { maxLength: 80, size: 'max' });
  const property = fc.property(positions, moves, (start, steps) => {
    let items = inOrder(start.map((position, index) => ({ id: 'abcdef'[index]!, position })));
    for (const [from, to] of steps) {
      const wanted = items.toSpliced(from, 1).toSpliced(to, 0, items[from]!);
      items = apply(items, planMove(items, items[from]!.id, to));
      expect(spell(items)).toBe(spell(wanted));
      expect(items.every(({ position }) => Number.isSafeInteger(position))).toBe(true);
    }
  });
  fc.assert(property, { seed: 5 });
});

test('moves made on two devices both survive', () => {
  const items = append([], 'abcde');
  const moves = [...planMove(items, 'e', 0), ...planMove(items, 'b', 2)];
  expect(moves).toHaveLength(2);
  expect(spell(apply(items, moves))).toBe('eacbd');
});

test('lists added on two devices follow each other', () => {
  const merged = [...append([], 'xyz', NOW), ...append([], 'abc', NOW + 5000)];
  expect(spell(inOrder(merged))).toBe('xyzabc');
});

test('a slow clock still adds at the end', () => {
  expect(spell(inOrder(append(append([], 'bc'), 'a', NOW - 3_600_000)))).toBe('bca');
});

test('a move past either end changes nothing', () => {
  const items = append([], 'ab');
  expect([planMove(items, 'a', -1), planMove(items, 'b', 2)]).toEqual([[], []]);
});
