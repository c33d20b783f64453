import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { panned, spacedOut, spotOf, viewOfAll, zoomed } from './map-view';

const SIZE = { width: 320, height: 200 };
const km = fc.integer({ min: -9000, max: 9000 });

describe('the drawn map', () => {
  it('starts with every place in view', () => {
    fc.assert(
      fc.property(fc.array(fc.record({ east: km, north: km }), { minLength: 1 }), (offsets) => {
        const spots = offsets.map((offset) => spotOf(offset, viewOfAll(offsets, SIZE), SIZE));
        expect(spots.filter(({ x, y }) => x < 22 || x > 298 || y < 22 || y > 178)).toEqual([]);
      }),
      { seed: 7 }
    );
  });

  it('follows the finger, and zooms about it', () => {
    const view = { east: 1, north: 2, scale: 50 };
    const place = { east: 2, north: 3 };
    expect(spotOf(place, view, SIZE)).toEqual({ x: 210, y: 50 });
    expect(spotOf(place, panned(view, { x: 25, y: 50 }), SIZE)).toEqual({ x: 235, y: 100 });
    expect(spotOf(place, zoomed(view, 4, SIZE, { x: 210, y: 50 }), SIZE)).toEqual({
      x: 210,
      y: 50,
    });
  });

  it('gives the room to the earlier of two pins', () => {
    const spots = [0, 30, 60].map((x) => ({ x, y: 0 }));
    expect(spacedOut(spots, { width: 44, height: 44 })).toEqual([spots[0], spots[2]]);
  });
});
