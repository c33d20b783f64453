import fc from 'fast-check';
import { expect, it } from 'vitest';

import { offsetIn, timesAfter, zoneOfOffset } from './zones';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const next = (after: string, time: string, zone: string) =>
  timesAfter(Date.parse(after), { weekdays: EVERY_DAY, time }, zone)
    .slice(0, 3)
    .map((instant) => new Date(instant).toISOString().slice(5, 16));

it('spins once on a night when the clocks skip or repeat the time', () => {
  expect(next('2027-03-27T00:00Z', '02:30', 'Europe/Berlin')).toEqual([
    '03-27T01:30',
    '03-28T01:30',
    '03-29T00:30',
  ]);
  expect(next('2027-10-30T00:00Z', '02:30', 'Europe/Berlin')).toEqual([
    '10-30T00:30',
    '10-31T00:30',
    '11-01T01:30',
  ]);
  expect(next('2027-10-31T00:30Z', '02:30', 'Europe/Berlin')[0]).toBe('11-01T01:30');
});

it('gives the chosen weekdays at the chosen hour, in any zone, and misses none', () => {
  const zones = [
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'America/Santiago',
    'Asia/Kathmandu',
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.subarray(EVERY_DAY, { minLength: 1 }),
      fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') }),
      (timeZone, weekdays, after) => {
        const clock = new Intl.DateTimeFormat('en-GB', {
          timeZone,
          weekday: 'short',
          hour: 'numeric',
          minute: 'numeric',
        });
        const wanted = weekdays.map(
          (day) => `${'MonTueWedThuFriSatSun'.substr(day * 3 - 3, 3)} 18:00`
        );
        const times = timesAfter(after, { weekdays, time: '18:00' }, timeZone);
        const shown = times.map((time) => clock.format(time).replace(',', ''));
        const first = wanted.indexOf(shown[0]);
        expect(shown).toEqual(shown.map((_, index) => wanted[(first + index) % wanted.length]));
        expect(times[0]).toBeGreaterThan(after);
        expect(times[weekdays.length - 1] - after).toBeLessThanOrEqual((7 * 24 + 1) * 3_600_000);
      }
    ),
    { seed: 1 }
  );
});

it('names a zone that can be read back for every offset that a group may have', () => {
  for (let minutes = -840; minutes <= 840; minutes++) {
    expect(offsetIn(zoneOfOffset(minutes), 0)).toBe(minutes);
  }
});
