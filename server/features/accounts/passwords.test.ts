import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';

import { passwordMatches } from './passwords';

test('a flood of password checks is refused past the queue’s length, and the queue clears', async () => {
  const cheap = await hash('secret', { memoryCost: 8, timeCost: 1 });
  const checks = Array.from({ length: 300 }, () =>
    passwordMatches(cheap, 'secret').catch(({ status }) => status)
  );
  expect(await Promise.all(checks)).toEqual([...Array(256).fill(true), ...Array(44).fill(503)]);
  expect(await passwordMatches(cheap, 'secret')).toBe(true);
});
