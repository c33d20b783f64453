import { haversineKm, pointAt } from '@meal-decider/core/places/geometry';
import { passesFilters } from '@meal-decider/core/places/search';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import fc from 'fast-check';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { serverForFile, serverForTest } from '../../testing/fixtures';
import { searchPlaces } from './search';
import { importBytes, namesFound } from './testing/extracts';
import { eatery, node, pbfFile, way } from './testing/osm-pbf';

const fresh = await serverForFile();
const server = await serverForFile();

beforeAll(
  () =>
    importBytes(
      server,
      pbfFile([
        eatery(1, -16.8, 179.995, { name: 'West of the line' }),
        eatery(2, -16.8, -179.99, { name: 'East of the line' }),
        eatery(3, 48.15, 11.58, { name: '100% Café_Ü', cuisine: 'Pizza; kebab' }),
        eatery(4, 48.15, 11.581, { name: '1000 Cafes', cuisine: 'pizza_al_taglio' }),
        ...['McDonald’s', 'Burger King', "Robert's Coffee", 'Robert´s Café', 'Wok-In'].map(
          (name, index) => eatery(10 + index, 60.17, 24.94, { name })
        ),
        node(5, 48.1601, 11.586),
        node(6, 60.17, 24.94),
        node(7, 48.165, 11.59, { place: 'suburb', name: 'Schwabing' }),
        way(1, [5], { highway: 'primary', name: 'Leopoldstraße' }),
        way(2, [5], { highway: 'primary', name: 'Leopoldstraße' }),
        way(3, [6], { highway: 'residential', name: 'Leopoldstraße' }),
      ])
    ),
  120_000
);

describe('GET /places', () => {
  it('agrees with measuring and filtering every place', async () => {
    const km = fc.integer({ min: -3000, max: 3000 }).map((metres) => metres / 1000);
    const reach = fc.record({
      offset: fc.record({ east: km, north: km }),
      radius: fc.constantFrom(0.5, 1, 2, 5, 25),
      limit: fc.constantFrom(1, 5, 500),
    });
    const wishes = fc.subarray(
      [
        { cuisine: ['pizza'] },
        { cuisine: ['cafe'] },
        { price: [1, 3] },
        { minRating: 8.5 },
        { name: 'THE' },
        { name: 'taqueria' },
      ],
      { maxLength: 2 }
    );
    await fc.assert(
      fc.asyncProperty(reach, wishes, async ({ offset, ...rest }, chosen) => {
        const filters = Object.assign(rest, ...chosen);
        const from = pointAt(offset, SAMPLE_AREA);
        const expected = SAMPLE_PLACES.filter(
          (place) => haversineKm(from, place) <= filters.radius && passesFilters(place, filters)
        )
          .sort((a, b) => haversineKm(from, a) - haversineKm(from, b))
          .map(({ id }) => id);
        const { body } = await fresh.get(`/places?${new URLSearchParams({ ...from, ...filters })}`);
        expect(body.places.map(({ id }) => id)).toEqual(expected.slice(0, filters.limit));
        expect(body.more).toBe(expected.length > filters.limit);
      }),
      { seed: 7, numRuns: 200 }
    );
  });

  it('offers the sample area where nothing is loaded, and never moves it', async () => {
    const { body } = await fresh.get('/places?lat=60.17&lng=24.94&radius=25');
    expect(body).toEqual({
      places: [],
      more: false,
      cursor: null,
      covered: false,
      sampleArea: SAMPLE_AREA,
    });
    expect((await fresh.get('/places?lat=45.4&lng=9.19&radius=1')).body).toMatchObject({
      places: [],
      covered: true,
    });
  });

  it.each([
    ['McDonalds', ['McDonald’s']],
    ['mc donalds', ['McDonald’s']],
    ['burgerking', ['Burger King']],
    ['roberts', ["Robert's Coffee", 'Robert´s Café']],
    ['wok in', ['Wok-In']],
  ])('finds “%s” whatever the spaces, hyphens and apostrophes', async (name, names) => {
    const found = await namesFound(server, `lat=60.17&lng=24.94&radius=1&name=${name}`);
    expect(found.sort()).toEqual(names);
  });

  it.each([
    ['the sample', fresh, `lat=${SAMPLE_AREA.lat}&lng=${SAMPLE_AREA.lng}`, 7, SAMPLE_PLACES.length],
    ['places at one spot', server, 'lat=60.17&lng=24.94', 2, 5],
  ])('pages through %s, each once and nearest first', async (_, from, position, limit, total) => {
    const first = `/places?${position}&radius=25&limit=${limit}`;
    const seen = [];
    for (let path = first; path;) {
      const { places, cursor } = (await from.get(path)).body;
      seen.push(...places);
      path = cursor && `${first}&cursor=${cursor}`;
    }
    expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([total, total]);
    const distances = seen.map(({ distanceKm }) => distanceKm);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  it('searches across the date line', async () => {
    expect(await namesFound(server, 'lat=-16.8&lng=180&radius=2')).toEqual([
      'West of the line',
      'East of the line',
    ]);
    expect(await namesFound(server, 'lat=-16.8&lng=-179.99&radius=2')).toEqual([
      'East of the line',
      'West of the line',
    ]);
  });

  it.each(['cuisine=KEBAB', 'cuisine=pizza', 'name=100%25', 'name=cafe_u'])(
    'takes %s as text',
    async (filter) => {
      expect(await namesFound(server, `lat=48.15&lng=11.58&radius=1&${filter}`)).toEqual([
        '100% Café_Ü',
      ]);
    }
  );

  it.each(['lat=90&lng=0', 'lat=-90&lng=-180', 'lat=1e-320&lng=1e-320'])(
    'answers at %s',
    async (position) => {
      expect(await namesFound(server, `${position}&radius=25`)).toEqual([]);
    }
  );

  it.each([
    ['lat=91&lng=0&radius=2', 'Latitude must be between -90 and 90.'],
    ['lat=0&lng=-181&radius=2', 'Longitude must be between -180 and 180.'],
    ['lat=0&lng=0&radius=25.1', 'The distance must be between 0.5 and 25 km.'],
    ['lat=0&lng=0&radius=0', 'The distance must be between 0.5 and 25 km.'],
    ['lat=0&lng=0', 'The distance must be between 0.5 and 25 km.'],
  ])('refuses %s', async (query, message) => {
    expect(await server.get(`/places?${query}`)).toMatchObject({ status: 400, body: { message } });
  });

  it.each(['cuisine=pizza,thai', 'cuisine=pizza&cuisine=thai', 'openNow=true'])(
    'keeps %s from the free tier',
    async (filter) => {
      for (const client of [fresh, await fresh.signUp()]) {
        const answer = await client.get(`/places?lat=0&lng=0&radius=2&${filter}`);
        expect(answer).toMatchObject({ status: 403, body: { code: 'premium_required' } });
      }
    }
  );

  it('finds any of several cuisines that are open now', async () => {
    // Three on a Saturday morning in the sample district.
    vi.setSystemTime('2027-01-09T02:00:00Z');
    onTestFinished(() => void vi.useRealTimers());
    const search = {
      ...SAMPLE_AREA,
      name: '',
      radius: 25,
      cuisine: ['pizza', 'burger'],
      openNow: true,
    };
    const { places } = await searchPlaces(fresh.db, search);
    expect(places.map(({ name }) => name).sort()).toEqual([
      'Bun Voyager',
      'Slice Signal',
      'The Folded Corner',
    ]);
  });

  it('finds an open place behind thousands of closed ones', async () => {
    const night = await serverForTest();
    const closed = Array.from({ length: 2500 }, (_, index) =>
      eatery(index + 1, 60.17 + index / 1e6, 24.94, { opening_hours: 'off' })
    );
    const open = eatery(9000, 60.25, 24.94, { name: 'Open', opening_hours: '24/7' });
    await importBytes(night, pbfFile([...closed, open]));
    const search = { lat: 60.17, lng: 24.94, radius: 25, openNow: true, limit: 1 };
    expect(await searchPlaces(night.db, search)).toMatchObject({
      places: [{ name: 'Open' }],
      more: false,
    });
  });

  it('logs no position', async () => {
    await server.get('/places?lat=12.3456&lng=65.4321&radius=2');
    await server.get('/places?lat=12.3456&lng=654.321&radius=2');
    expect(server.logs.join()).not.toContain('12.3456');
  });
});

describe('GET /geocode', () => {
  const best = async (from, q) =>
    (await from.get(`/geocode?q=${encodeURIComponent(q)}`)).body.results[0];

  it.each([
    ['München', 'Munich, Germany'],
    ['Munich', 'Munich, Germany'],
    [' munich ', 'Munich, Germany'],
    ['helsi', 'Helsinki, Finland'],
    ['Monaco', 'Monaco, Monaco'],
    ['Roma', 'Rome, Italy'],
    ['東京', 'Tokyo, Japan'],
    ['st louis', 'St. Louis, MO, United States'],
    ['Saint Louis', 'St. Louis, MO, United States'],
    ['saint louis missouri', 'St. Louis, MO, United States'],
    ['St Paul, MN', 'Saint Paul, MN, United States'],
    ['Ft Worth', 'Fort Worth, TX, United States'],
    ['London SW1A 1AA', 'London, United Kingdom'],
    ['paris texas', 'Paris, TX, United States'],
    ['London, Canada', 'London, Canada'],
    ['Leeds, West Yorkshire', 'Leeds, United Kingdom'],
    ['Leopoldstraße 12, 80802 München', 'Munich, Germany'],
    ['%, _', undefined],
  ])('finds “%s” with no import', async (typed, name) => {
    expect((await best(fresh, typed))?.name).toBe(name);
  });

  it.each(['00100', 'SW1A 1AA', '1012 AB', '90210-1234'])(
    'says what to type for “%s”',
    async (q) => {
      expect((await fresh.get(`/geocode?q=${q}`)).body).toEqual({
        results: [],
        message: expect.stringContaining('Type a town'),
      });
    }
  );

  it.each([
    ['Leopoldstrasse 12, 80802 München', { name: 'Leopoldstraße, Munich, Germany', lat: 48.1601 }],
    ['12b leopoldstraße helsinki', { name: 'Leopoldstraße, Helsinki, Finland', lat: 60.17 }],
    ['Leopoldstraße 52 A, Helsinki', { name: 'Leopoldstraße, Helsinki, Finland' }],
    ['Leopoldstraße 52 A 7 00100 Helsinki', { name: 'Leopoldstraße, Helsinki, Finland' }],
    ['Helsinki Leopoldstraße', { name: 'Leopoldstraße, Helsinki, Finland' }],
    ['Helsinki, Leopoldstraße 5', { name: 'Leopoldstraße, Helsinki, Finland' }],
    ['schwabing', { name: 'Schwabing, Munich, Germany' }],
  ])('finds “%s” in an imported extract', async (typed, area) => {
    expect(await best(server, typed)).toMatchObject(area);
  });
});
