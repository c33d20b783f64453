import fc from 'fast-check';
import { getRandomValues } from 'node:crypto';
import { expect, it } from 'vitest';

import { recordIdAt } from '../common/random';
import { wheels } from '../wheel/collections';
import { checkId } from './collection';

it('makes distinct ids that the server accepts, in the order of their times', () => {
  const times = fc.integer({ min: 0, max: 1e13 });
  const property = fc.property(times, (now) => {
    const [first, twin, next] = [now, now, now + 1].map((at) => recordIdAt(at, getRandomValues));
    expect(checkId(wheels, first)).toBe(first);
    expect(twin).not.toBe(first);
    expect(first < next).toBe(true);
  });
  fc.assert(property, { seed: 7 });
});
