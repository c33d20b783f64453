import fc from 'fast-check';
import { expect, test } from 'vitest';

import { codeSchema, emailSchema, handleSchema, suggestHandle } from './fields';

test('any name gives a valid handle', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 60 }),
      fc.constantFrom('', '7', '123456'),
      (name, suffix) => {
        const handle = suggestHandle(name, suffix);
        expect(handleSchema.parse(handle)).toBe(handle);
      }
    ),
    { seed: 1 }
  );
});

test.each([
  ['Zoë O’Neil', 'zoeoneil'],
  ['Jo', 'joeats'],
  ['さくら', 'eats'],
])('%s is offered the handle %s', (name, handle) => {
  expect(suggestHandle(name)).toBe(handle);
});

test.each(['012 345', ' 012-345\n', '０１２３４５', '012\u200b345'])(
  '%j is the code 012345',
  (typed) => {
    expect(codeSchema.parse(typed)).toBe('012345');
  }
);

test.each(['o’neil+food@example.co.uk', 'jörg@bücher.example'])('%s is an address', (email) => {
  expect(emailSchema.parse(` ${email.toUpperCase()}\u00a0`)).toBe(email);
});

test.each([
  'a@example',
  'a@example..com',
  'a b@example.com',
  'a@example.com,b@example.com',
  'Ana <a@example.com>',
])('%s is not', (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});
