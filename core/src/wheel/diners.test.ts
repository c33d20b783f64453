import { expect, test } from 'vitest';

import { MAX_DINERS, withDiner, withPicks } from './diners';

const named = (...names: string[]) => names.reduce(withDiner, []);

test('a name is in once, and typing it again brings back someone who was away', () => {
  expect(() => named('Zoë', 'zoe')).toThrow('Zoë is in already.');
  const away = named('Sam').map((diner) => ({ ...diner, isEating: false }));
  expect(withDiner(away, 'sam')).toEqual(named('Sam'));
  const crowd = Array.from({ length: MAX_DINERS + 1 }, (_, nth) => `Guest ${nth}`);
  expect(() => named(...crowd)).toThrow('12 people at most');
});

test('each person’s last three different picks are kept, latest first', () => {
  const diners = ['Pho', 'Taco', 'Dal', 'Tacos', 'Pie'].reduce(
    (known, label) => withPicks(known, [{ name: 'Sam', choice: { kind: 'text', label } }]),
    named('Sam', 'Jo')
  );
  expect(diners.map(({ usuals }) => usuals.map(({ label }) => label))).toEqual([
    ['Pie', 'Tacos', 'Dal'],
    [],
  ]);
});
