import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatDistance, roundDistanceBelow } from './distance';
import { boxesAround, frameOf, haversineKm, offsetOf, pointAt, wrapLongitude } from './geometry';

const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('haversineKm', () => {
  it.each([
    ['Paris to London', { lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }, 343.56],
    ['one degree across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
    ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }, 20015.11],
  ])('measures %s', (_, from, to, km) => {
    expect(haversineKm(from, to)).toBeCloseTo(km, 1);
  });
});

describe('boxesAround', () => {
  it('covers every point of the circle, at the date line and the poles too', () => {
    const lat = fc.oneof(between(-90, 90), between(89.5, 90));
    const lng = fc.oneof(between(-180, 180), between(179.7, 180), between(-180, -179.7));
    fc.assert(
      fc.property(lat, lng, between(-0.25, 0.25), between(-3, 3), (lat, lng, up, across) => {
        const point = {
          lat: Math.max(-90, Math.min(90, lat + up)),
          lng: wrapLongitude(lng + across),
        };
        const radius = haversineKm({ lat, lng }, point) + 0.001;
        const holders = boxesAround({ lat, lng }, radius).filter(
          ({ south, north, west, east }) =>
            point.lat >= south && point.lat <= north && point.lng >= west && point.lng <= east
        );
        expect(holders).toHaveLength(1);
      }),
      { seed: 7, numRuns: 2000 }
    );
  });
});

describe('the flat map', () => {
  it('keeps neighbours across the date line together', () => {
    const [west, east] = [179.9, -179.7].map((lng) => ({ lat: -16.8, lng }));
    const frame = frameOf([west, east]);
    expect(frame.lng).toBeCloseTo(-179.9);
    expect(frame.lngSpan).toBeCloseTo(0.4);
    expect(offsetOf(east, west).east).toBeCloseTo(haversineKm(west, east), 1);
    expect(pointAt(offsetOf(east, west), west).lng).toBeCloseTo(east.lng);
  });

  it('frames one point with no size, and none with nothing', () => {
    expect(frameOf([{ lat: 5, lng: 6 }])).toEqual({ lat: 5, lng: 6, latSpan: 0, lngSpan: 0 });
    expect(frameOf([])).toBeNull();
  });
});

describe('distances in words', () => {
  it.each([
    [0.02, 'metric', 'en', '0.1 km'],
    [0.84, 'metric', 'de', '0,8 km'],
    [14.4, 'metric', 'en', '14 km'],
    [2, 'imperial', 'en', '1.2 mi'],
    [9000, 'metric', 'en', '9,000 km'],
  ])('writes %d km as %s in %s', (km, units, locale, text) => {
    expect(formatDistance(km, units, locale)).toBe(text.replace(' ', '\u00a0'));
  });

  it('finds round distances in the person’s units', () => {
    expect(roundDistanceBelow(0.7, 'metric')).toBeCloseTo(0.5);
    expect(roundDistanceBelow(4, 'imperial')).toBeCloseTo(3.218688);
  });
});
