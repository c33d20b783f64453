import { expect, it } from 'vitest';

import { groupOf, seen } from './testing/table';

it.each([
  ['lunch, then dinner', 0, '12:00', '2027-01-08T19:00Z', 2],
  ['dinner, then the next day’s lunch', 0, '19:00', '2027-01-09T12:00Z', 1],
  ['a re-roll across midnight', 0, '23:58', '2027-01-09T00:03Z', 2],
  ['one day in California that spans two in UTC', -480, '20:00', '2027-01-09T03:00Z', 2],
  ['two days in Tokyo that share one in UTC', 540, '10:00', '2027-01-08T23:00Z', 1],
])('numbers %s', (_name, utcOffset, first, second, expected) => {
  const now = Date.parse(second);
  const recentResults = [Date.parse(`2027-01-08T${first}Z`)];
  const group = { ...groupOf([], { utcOffset }), closesAt: now + 1, recentResults };
  expect(seen(group, now).spinOfDay).toBe(expected);
});
