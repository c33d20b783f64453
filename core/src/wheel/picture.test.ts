import { expect, test } from 'vitest';

import { cuisineChoice, placeChoice } from '../food/choice';
import { CUISINES } from '../food/cuisines';
import { PLAIN_PICTURE } from '../food/pictures';
import { matchPicture, pictureFor } from './picture';

test.each([
  ['Tacos', 'taco'],
  ['  SUSHI night ', 'sushi'],
  ['Phở', 'steaming-bowl'],
  ['Sandwiches', 'sandwich'],
  ['Taco salad', 'green-salad'],
  ['Chicken curry with naan', 'curry-rice'],
  ['Salmon with noodles', 'fish'],
  ['Fish & chips', 'fish'],
  ['Baked sweet potatoes', 'roasted-sweet-potato'],
  ['French toast', 'pancakes'],
  ['Pad Thai', 'steaming-bowl'],
  ['🍕 night', 'pizza'],
  ['味噌ラーメンと餃子', 'steaming-bowl'],
  ['ساندويتش فلافل', 'falafel'],
])('%s shows %s', (label, picture) => {
  expect(pictureFor({ label })).toBe(picture);
});

test.each(['Grandma’s', 'Steam room', 'constructor', 'Борщ', ''])('%j has no match', (label) => {
  expect(matchPicture({ label })).toBeUndefined();
  expect(pictureFor({ label })).toBe(PLAIN_PICTURE);
});

test('every cuisine has a picture of its own', () => {
  const pictures = CUISINES.map((key) => matchPicture(cuisineChoice(key)));
  expect(pictures).not.toContain(undefined);
  expect(new Set(pictures).size).toBe(CUISINES.length);
});

test('a place shows the dish in its name, or else its cuisine', () => {
  const place = { id: 'p', lat: 0, lng: 0, address: '', categories: ['italian', 'restaurant'] };
  expect(pictureFor(placeChoice({ ...place, name: 'Pizzeria Roma' }))).toBe('pizza');
  expect(pictureFor(placeChoice({ ...place, name: 'The Red Apple' }))).toBe('spaghetti');
});
