import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '../common/refusal';
import { labelSchema } from '../food/choice';
import {
  asOneLabel,
  MAX_LIST_LENGTH,
  readOptionList,
  separatePaste,
  writeOptionList,
} from './option-list';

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
  'Tacos or Pad Thai or Pizza?',
  'Tacos, Pad Thai or Pizza',
  'Tacos / Pad Thai / Pizza',
  'Tacos/Pad Thai/Pizza',
  'Tacos, Pad Thai and Pizza',
  'Tacos, Pad Thai & Pizza',
  'Dinner ideas\nTacos\n**Pad Thai**\n_Pizza_',
  'Friday\n- Tacos\n- **Pad Thai**\n- [Pizza](https://example.com/a)',
  '**This week**\n\nTacos\n*Pad Thai*\nPizza\n',
  'This week\n=====\nTacos\nPad Thai\nPizza',
  'Tacos\n- Pad Thai\n- Pizza',
  '[10/01/2027, 18:02:11] Sam: Tacos\n\u200e[10/01/2027, 18:02:40] Jo Lee: Pad Thai\nPizza',
  '[18:02, 10/01/2027] Sam: Tacos\n[18:03, 10/01/2027] +44 7700 900123: Pad Thai or Pizza',
  '[1/10, 6:02\u202fPM] Sam: Tacos, Pad Thai, Pizza',
  '10/01/27, 18:01 - Jo joined\n10/01/27, 18:02 - Sam: Tacos\n10/01/27, 18:02 - Jo: Pad Thai\nPizza',
  'Sam (18:02): Tacos\nJo (18:03): Pad Thai\nSam (18:03): Pizza',
  'Sam, [10.01.2027 18:02]\nTacos\n\nJo, [10.01.2027 18:03]\nPad Thai\nPizza',
  'Sam — Today at 6:02 PM\nTacos\nPad Thai\nJo — Today at 6:03 PM\nPizza',
  'Sam\n  6:02 PM\nTacos\nPad Thai\nJo\n  6:03 PM\nPizza',
  'Tacos\n18:02\nPad Thai\n18:02\nPizza\n18:04',
  'Sam: Tacos\nJo: Pad Thai 18:03\nSam: Pizza',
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
  'Sushi and Pizza',
  '1/2 chicken w/o skin',
  'Curry (mild or hot)',
  'Pizza at 18:30',
  'M*A*S*H diner',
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

test.each([
  ['pizza or sushi or thai', ['pizza', 'sushi', 'thai']],
  ['tacos, sushi and pizza', ['tacos', 'sushi', 'pizza']],
  ['Tacos, Wagamama and Nando’s', ['Tacos', 'Wagamama', 'Nando’s']],
  ['Tacos, mac and cheese', ['Tacos', 'mac and cheese']],
  ['Tacos, Fish and Chips', ['Tacos', 'Fish and Chips']],
  ['Tacos, burger and fries', ['Tacos', 'burger and fries']],
  ['Wagamama\nNando’s\nLeon', ['Wagamama', 'Nando’s', 'Leon']],
  ['Wagamama\n\nNando’s\n\nLeon', ['Wagamama', 'Nando’s', 'Leon']],
  ['Pizza at 18:30\nSushi at 19:00', ['Pizza at 18:30', 'Sushi at 19:00']],
  ['Pizza at 18:30\nSushi\nTacos', ['Pizza at 18:30', 'Sushi', 'Tacos']],
])('takes the best reading of %j', (text, labels) => {
  expect(readOptionList(text)).toEqual(labels);
});

test('one line that fits can be kept whole', () => {
  expect(asOneLabel(' Chicken, leek and ham pie\n')).toBe('Chicken, leek and ham pie');
  expect(asOneLabel('Tacos\nSushi')).toBeUndefined();
  expect(asOneLabel('Tacos, '.repeat(7))).toBeUndefined();
});

test.each([
  ['Tacos', 5, 5, 'TacosSushi\nPizza', ['Tacos', 'Sushi\nPizza']],
  ['Tacos', 0, 0, 'Sushi\nPizzaTacos', ['Tacos', 'Sushi\nPizza']],
  ['Tacos', 4, 4, 'TacosSushi\nPizza', ['Tacos', 'Sushi\nPizza']],
  ['Ta', 0, 2, 'Tacos\nPizza', ['Tacos\nPizza']],
  ['Spicy ', 6, 6, 'Spicy ramen\n', ['Spicy ramen\n']],
])('a paste into %j at %i to %i stays apart from it', (before, start, end, after, parts) => {
  expect(separatePaste(before, after, { start, end })).toEqual(parts);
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
  const labels = [
    'Ham, egg and chips',
    'Curry (mild, no nuts)',
    '寿司',
    'Tea or coffee',
    'Sushi and Pizza',
  ];
  expect(readOptionList(writeOptionList(labels))).toEqual(labels);
});

test('any text gives valid labels or a refusal', () => {
  const unit = fc.constantFrom(
    ...'ab1 .,;-•"()\t\n:#*/',
    ' or ',
    ' and ',
    '1:00',
    '\u200b',
    '\ud83c',
    '🌮'
  );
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
