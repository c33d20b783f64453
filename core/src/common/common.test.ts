import fc from 'fast-check';
import { expect, test } from 'vitest';

import { randomUuid } from './random';
import { characters, cleanLine, foldText, shorten, typedText } from './text';

const seeded = { seed: 20270106 };

test('cleaning text twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(cleanLine(cleanLine(text))).toBe(cleanLine(text));
    }),
    seeded
  );
});

test('shortened text fits, and begins with whole characters of the original', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 30 }),
      fc.integer({ min: 2, max: 20 }),
      (text, max) => {
        const kept = characters(shorten(cleanLine(text), max));
        expect(kept.length).toBeLessThanOrEqual(max);
        expect(kept.slice(0, -1)).toEqual(
          characters(cleanLine(text)).slice(0, Math.max(0, kept.length - 1))
        );
      }
    ),
    seeded
  );
});

test('folding ignores case, accents and spacing', () => {
  expect(foldText('  Crème   BRÛLÉE ')).toBe('creme brulee');
  expect(foldText('Smørrebrød, Weißwurst')).toBe('smorrebrod, weisswurst');
});

test('typed text is measured in characters as a reader counts them', () => {
  const label = typedText({ what: 'a label', max: 2 });
  expect(label.parse(' 👨‍👩‍👧🇫🇮\0 ')).toBe('👨‍👩‍👧🇫🇮');
  expect(label.safeParse('abc').error.issues[0].message).toBe(
    'Use at most 2 characters for a label.'
  );
  expect(label.safeParse(' \u200b ').error.issues[0].message).toBe('Enter a label.');
});

test('ids are version 4 UUIDs whatever the random bits', () => {
  expect(randomUuid((words) => words.fill(0))).toBe('00000000-0000-4000-8000-000000000000');
  expect(randomUuid((words) => words.fill(0xffffffff))).toBe(
    'ffffffff-ffff-4fff-bfff-ffffffffffff'
  );
});
