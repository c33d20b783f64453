import { createCipheriv } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { planFlight, SPIN_MS, ticksOf } from './flight';
import { angleOf, pointAt, sliceTone, sliceUnderPointer, turnBetween } from './geometry';
import { drawSpin, flickSpeed, MAX_SLICES, MIN_SLICES, sharedDrift } from './spin';

const SIZES = Array.from({ length: MAX_SLICES - MIN_SLICES + 1 }, (_, i) => i + MIN_SLICES);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

/** A repeatable stream with the statistics of a secure source. */
function seededFill() {
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16, 7), Buffer.alloc(16));
  return (target: Uint32Array) => {
    target[0] = stream.update(Buffer.alloc(4)).readUInt32LE();
  };
}

describe('landing', () => {
  const throws = fc.record({ drift: between(-1, 1), speed: between(-9000, 9000) });

  test.each(SIZES)('stops clearly inside each of %i slices, twice running', (count) => {
    const sweep = 360 / count;
    for (let winner = 0; winner < count; winner += 1) {
      const property = fc.property(between(-1e5, 1e5), throws, throws, (start, ...twice) => {
        let from = start;
        for (const { drift, speed } of twice) {
          const { to } = planFlight({ winner, drift, speed, stopsAt: 0 }, count, from);

          expect(Math.abs(turnBetween(0, winner * sweep + to))).toBeLessThan(sweep * 0.26);
          expect(sliceUnderPointer(to, count)).toBe(winner);
          expect((to - from) * (speed < 0 ? -1 : 1)).toBeGreaterThan(719);
          from = to;
        }
      });
      fc.assert(property, { seed: 1, numRuns: 15 });
    }
  });

  test('a harder flick turns further and ends in the same place', () => {
    const flick = (speed: number) =>
      planFlight({ winner: 3, drift: 0, speed, stopsAt: 0 }, 4, 0).to;
    expect([flick(200), flick(2000), flick(-2000)]).toEqual([810, 1890, -2070]);
  });

  test('each tick names the slice that has just come under the pointer, the winner last', () => {
    const counts = fc.constantFrom(...SIZES);
    const property = fc.property(counts, fc.nat(), between(0, 360), throws, (count, nth, ...at) => {
      const [from, thrown] = at;
      const flight = planFlight({ ...thrown, winner: nth % count, stopsAt: SPIN_MS }, count, from);
      const ticks = ticksOf(flight, count);
      const angleAt = (ms: number) => from + (flight.to - from) * (1 - (1 - ms / SPIN_MS) ** 3);

      expect(ticks.at(-1)!.slice).toBe(nth % count);
      for (const [index, { afterMs, slice }] of ticks.entries()) {
        expect(sliceUnderPointer(angleAt(afterMs + 0.5), count)).toBe(slice);
        expect(sliceUnderPointer(angleAt(afterMs - 0.5), count)).not.toBe(slice);
        expect(afterMs - (ticks[index - 1]?.afterMs ?? 0)).toBeGreaterThanOrEqual(100);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  test('a shared drift is the same for one spin, and spreads over the slice across spins', () => {
    const drifts = Array.from({ length: 400 }, (_, nth) => sharedDrift(`K7M4PX ${nth * 1000}`));
    expect(sharedDrift('K7M4PX 0')).toBe(drifts[0]);
    const quarters = new Set(drifts.map((drift) => Math.min(3, Math.floor((drift + 1) * 2))));
    expect([...quarters].sort()).toEqual([0, 1, 2, 3]);
  });
});

describe('the draw', () => {
  test.each(SIZES)('is uniform over %i slices', (count) => {
    const fill = seededFill();
    const expected = 500;
    const wins = Array<number>(count).fill(0);
    for (let spin = 0; spin < expected * count; spin += 1) wins[drawSpin(count, fill).winner]! += 1;

    const chiSquared = wins.reduce((sum, won) => sum + (won - expected) ** 2 / expected, 0);
    // The Wilson–Hilferty approximation of the 99.9th percentile.
    const spread = 2 / (9 * (count - 1));
    expect(chiSquared).toBeLessThan((count - 1) * (1 - spread + 3.09 * Math.sqrt(spread)) ** 3);
  });

  test('throws away the one word that would favour the first of three slices', () => {
    const words = [2 ** 32 - 1, 5, 100];
    expect(drawSpin(3, (target) => (target[0] = words.shift()!))).toEqual({ winner: 2, drift: 0 });
  });

  test.each([0, 1, 21])('refuses %i slices', (count) => {
    expect(() => drawSpin(count, seededFill())).toThrow(RangeError);
  });
});

test.each(SIZES)('no neighbours share a colour among %i slices', (count) => {
  for (let index = 0; index < count; index += 1) {
    expect(sliceTone(index, count)).not.toBe(sliceTone((index + 1) % count, count));
  }
});

test('a finger turns the wheel the way that it moves', () => {
  const { x, y } = pointAt(90, 100);
  expect(angleOf(x, y)).toBeCloseTo(90);
  expect(flickSpeed(x, y, 0, 100 * Math.PI)).toBeCloseTo(180);
  expect(flickSpeed(0, -100, -100 * Math.PI, 0)).toBeCloseTo(-180);
  expect(flickSpeed(x, y, 500, 0)).toBeCloseTo(0);
});
