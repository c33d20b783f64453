import fc from 'fast-check';
import { expect, it } from 'vitest';

import { narrowGap, onDeviceClock, type ClockGap } from './clock';

const START = 1_800_000_000_000;
const iso = (time: number) => new Date(time).toISOString();
const exchange = (gap: number, [out, held, back]: number[]) => ({
  sentAt: START - gap,
  askedAt: iso(START + out),
  serverTime: iso(START + out + held),
  answeredAt: START + out + held + back - gap,
});

it('errs by at most half the slower leg of the best trips, whatever the clock or the hold', () => {
  const trip = fc.tuple(fc.nat(900), fc.nat(2000), fc.nat(900));
  const gaps = fc.integer({ min: -86_400_000, max: 86_400_000 });
  fc.assert(
    fc.property(gaps, fc.array(trip, { minLength: 1 }), (gap, trips) => {
      const known = trips.reduce<ClockGap | null>((so, t) => narrowGap(so, exchange(gap, t)), null);
      const bestOut = Math.min(...trips.map(([out]) => out));
      const bestBack = Math.min(...trips.map(([, , back]) => back));
      const error = onDeviceClock(iso(START), known!) - (START - gap);
      expect(Math.abs(error)).toBe(Math.abs(bestOut - bestBack) / 2);
    }),
    { seed: 1 }
  );
});

it('starts over when the device clock is changed', () => {
  const before = narrowGap(null, exchange(0, [5, 0, 5]));
  const after = narrowGap(before, exchange(3_600_000, [40, 2000, 40]));
  expect(onDeviceClock(iso(START), after)).toBe(START - 3_600_000);
});
