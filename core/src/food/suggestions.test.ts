import { expect, it } from 'vitest';

import { completions, distinctChoices, typedChoice } from './suggestions';

const texts = (...labels) => labels.map((label) => ({ kind: 'text', label }));
const labelsOf = (choices) => choices.map(({ label }) => label);
const known = texts('Café Luigi', 'Luigi’s', 'Dal', 'luigi’s!');

it('completes from the start of a label first, whatever its case and punctuation', () => {
  expect(labelsOf(completions('LUI', known, 5))).toEqual(['Luigi’s', 'Café Luigi']);
  expect(labelsOf(completions('luigis', known, 5))).toEqual(['Luigi’s']);
  expect(labelsOf(completions('cafe l', known, 5))).toEqual(['Café Luigi']);
  expect(completions(' ', known, 5)).toEqual([]);
});

it('gives typed words the spelling that is known, and leaves new ones alone', () => {
  expect(typedChoice('luigis', known)).toEqual({ kind: 'text', label: 'Luigi’s' });
  expect(typedChoice('Lui', known)).toEqual({ kind: 'text', label: 'Lui' });
});

it('keeps the first of equal choices', () => {
  expect(labelsOf(distinctChoices(texts('Dal', 'dal', 'Pho', 'Soup'), 2))).toEqual(['Dal', 'Pho']);
});
