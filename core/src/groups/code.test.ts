import { randomFillSync } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CODE_ALPHABET, drawCode, editedCode, readCode, spacedCode, tidyCode } from './code';
import { inviteLink } from './links';

const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 6, maxLength: 6 });

it('draws codes in which no two characters look alike', () => {
  const used = new Set(Array.from({ length: 500 }, () => drawCode(randomFillSync)).join(''));
  expect([...used].sort().join('')).toBe(CODE_ALPHABET);
  for (const alike of ['0OQD', '1ILJ', '2Z', '5S', '6G', '8B', 'UV']) {
    expect([...alike].filter((character) => used.has(character))).toHaveLength(1);
  }
});

it('reads a code in any case, with spaces or a dash, or from an invitation', () => {
  fc.assert(
    fc.property(codes, fc.constantFrom(' ', '-', ' – ', '\u00a0', '\u200b'), (code, gap) => {
      expect(readCode(` ${spacedCode(code).replace(' ', gap).toLowerCase()}\n`)).toBe(code);
      expect(
        readCode(`Join us: ${inviteLink('https://a.example/', code, 'c0de'.repeat(8))}. Quick!`)
      ).toBe(code);
      expect(readCode(`mealdecider://join/${code}?from=web`)).toBe(code);
    }),
    { seed: 1 }
  );
});

it('takes a misread or full-width character for the one that was meant', () => {
  expect(readCode('sbz-guk')).toBe('5826VK');
  expect(readCode('Ｋ７Ｍ４ＰＸ')).toBe('K7M4PX');
  expect(tidyCode('k7m 4')).toBe('K7M4');
});

it.each(['', 'K7M4P', 'K7M4PXX', 'K7M4P!', 'https://a.example/menu'])(
  'finds no code in %j',
  (text) => {
    expect(readCode(text)).toBeNull();
  }
);

it.each(['code K7M4PX', 'Code: k7m 4px', 'The code is K7M-4PX.', 'Join us (code “K7M 4PX”)!'])(
  'reads the code in %j',
  (text) => {
    expect(readCode(text)).toBe('K7M4PX');
  }
);

it('reads a code that is typed key by key, after the word or over a wrong one', () => {
  const type = (held, keys) => [...keys].reduce((now, key) => editedCode(now, now + key), held);
  expect(type('', 'code: k7m 4px ')).toBe('K7M4PX');
  expect(type('222222', 'k7m4px')).toBe('K7M4PX');
  expect(editedCode('K7M4PX', 'K7M4P')).toBe('K7M4P');
});

it('takes a code that is pasted after, before or over what the field holds', () => {
  fc.assert(
    fc.property(codes, codes, fc.nat(6), (wrong, code, length) => {
      // With the same first character, the text alone cannot tell which end was pasted.
      fc.pre(wrong[0] !== code[0]);
      const held = wrong.slice(0, length);
      for (const paste of [code, `code ${spacedCode(code)}`, `https://a.example/join/${code}`]) {
        expect(editedCode(held, held + paste)).toBe(code);
        expect(editedCode(held, paste + held)).toBe(code);
        expect(editedCode(held, paste)).toBe(code);
      }
    }),
    { seed: 1 }
  );
});
