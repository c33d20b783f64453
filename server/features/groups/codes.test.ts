import { expect, it } from 'vitest';

import { drawDecentCode, isOffensive } from './codes';

it.each([
  'FVCK27',
  '3CVNT9',
  'X4KKK2',
  'TW4T33',
  'R4PE77',
  'H5EXYD',
  '7F46DD',
  'DA55HH',
  'W4NK2X',
  'CVM37P',
])('keeps %s out, however its digits are read', (code) => expect(isOffensive(code)).toBe(true));

it('lets ordinary codes through, and draws no other', () => {
  expect(['K7M4PX', 'HD29WE', 'T4C72Y'].filter(isOffensive)).toEqual([]);
  const drawn = Array.from({ length: 3000 }, drawDecentCode);
  expect(drawn.filter((code) => /KKK|F[A4]6|CVM|[A4]55|5[E3]X|CVNT|FV?CK/.test(code))).toEqual([]);
});
