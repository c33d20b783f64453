import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '../common/refusal';
import { labelSchema } from '../food/choice';
import { MAX_LIST_LENGTH, readOptionList, writeOptionList } from './option-list';

test.each([
  'Tacos\nPad Thai\nPizza',
  '\ufeff Tacos \r\n\r\nPad\u00a0 Thai\rPizza\n',
  'Tacos, Pad Thai,Pizza,',
  'Tacos, Pad Thai, or Pizza',
  'Tacos; Pad Thai; Pizza',
  'Tacos\tPad Thai\tPizza',
  'Tacos、Pad Thai，Pizza',
  'Tacos، Pad Thai، Pizza',
  'Tacos,\nPad Thai,\nPizza',
  'Tacos, Pad Thai\nPizza',
  '"Tacos","Pad Thai","Pizza"',
  '- Tacos\n* Pad Thai\n•Pizza',
  '-Tacos\n-Pad Thai\n-Pizza',
  '- [ ] Tacos\n- [x] Pad Thai\n☐ Pizza',
  '1. Tacos\n2) Pad Thai\n10.Pizza',
  '(1) Tacos\n2 - Pad Thai\nc) Pizza',
  '1\tTacos\n2\tPad Thai\n3\tPizza',
  '1️⃣ Tacos\n２．Pad Thai\n٣. Pizza',
  '1. Tacos 2. Pad Thai 3. Pizza',
  '- Tacos - Pad Thai - Pizza',
  '• Tacos • Pad Thai • Pizza',
  'Tacos • Pad Thai • Pizza',
  '# Friday\nIdeas:\n- Tacos\n- Pad Thai\n- Pizza',
  'Tacos, Pad Thai\n- Pizza',
  '```text\nTacos\nPad Thai\nPizza\n```',
])('reads %j', (text) => {
  expect(readOptionList(text)).toEqual(['Tacos', 'Pad Thai', 'Pizza']);
});

test.each([
  '5 Guys',
  '7-Eleven',
  '1.5 kg of wings',
  '1,5 kg of wings',
  '#1 Pho',
  'Fish and chips',
  'Pizza - the thin one',
  'Curry (mild, no nuts)',
  '12" pizza',
  'フィッシュ・アンド・チップス',
  '👨‍👩‍👧‍👦 night',
  '<b>Tacos</b>',
])('keeps %j as it is', (label) => {
  expect(readOptionList(label)).toEqual([label]);
});

test.each([
  '- Ham, egg and chips\n- Sushi\n- Pizza',
  'Ham, egg and chips\nSushi\nPizza',
  'Ham, egg and chips; Sushi; Pizza',
  'Ham, egg and chips\tSushi\tPizza',
  '“Ham, egg and chips”, Sushi, Pizza',
])('keeps the comma of a name in %j', (text) => {
  expect(readOptionList(text)).toEqual(['Ham, egg and chips', 'Sushi', 'Pizza']);
});

test('keeps duplicates, which is how people weight a wheel', () => {
  expect(readOptionList('Pizza, Pizza')).toEqual(['Pizza', 'Pizza']);
});

test.each([
  [' \n, ,\n- ', 'Type something to eat first.'],
  [`Tacos, ${'ab'.repeat(21)}`, '“abababababababababa…” is too long. Use at most 40 characters.'],
  ['a,'.repeat(MAX_LIST_LENGTH), 'That is too much text. Paste a shorter list.'],
])('refuses bad text (%#)', (text, message) => {
  expect(() => readOptionList(text)).toThrow(message);
});

test('reads back what it wrote', () => {
  const labels = ['Ham, egg and chips', 'Curry (mild, no nuts)', '寿司'];
  expect(readOptionList(writeOptionList(labels))).toEqual(labels);
});

test('any text gives valid labels or a refusal', () => {
  const unit = fc.constantFrom(...'ab1 .,;-•"()\t\n:#', '\u200b', '\ud83c', '🌮');
  const property = fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (text) => {
    let labels;
    try {
      labels = readOptionList(text);
    } catch (error) {
      return error instanceof Refusal;
    }
    return labels.every((label) => labelSchema.parse(label) === label);
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});
