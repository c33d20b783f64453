import fc from 'fast-check';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { serverForTest } from '../../../testing/fixtures';
import { runCommand } from '../../../testing/process';
import { importBytes, namesFound } from '../testing/extracts';
import { eatery, node, pbfBlock, pbfFile, pbfHeader, way } from '../testing/osm-pbf';
import { readFeatures, surveyExtract } from './extract';
import { eateryOf } from './tags';

const HERE = 'lat=60.17&lng=24.94&radius=2';
const corners = [
  node(11, 60.17, 24.94),
  node(12, 60.17, 24.942),
  node(13, 60.172, 24.942),
  node(14, 60.172, 24.94),
];
const named = (id, name, tags) => eatery(id, 60.171, 24.941, { name, ...tags });

describe('admin import-places', { timeout: 120_000 }, () => {
  it('loads nodes and outlines beside a running server, and retires the sample', async () => {
    const server = await serverForTest();
    const file = path.join(server.dataDir, 'my town.osm.pbf');
    const hall = {
      type: 'relation',
      id: 1,
      tags: { type: 'multipolygon', amenity: 'cafe', name: 'Hall' },
      members: [{ type: 'way', ref: 2, role: 'outer' }],
    };
    await writeFile(
      file,
      pbfFile(
        // A way before its nodes, as some export tools write it.
        [way(1, [11, 12, 13, 14, 11], { amenity: 'fast_food', name: 'Kiosk' })],
        [
          eatery(1, 60.17, 24.94, { name: 'Roma', cuisine: 'Pizza; kebab' }),
          eatery(2, 60.17, 24.94, { name: ' ' }),
          eatery(3, 60.17, 24.94, { amenity: 'nightclub;restaurant' }),
          ...corners,
        ],
        [way(2, [12, 13, 999]), way(3, [998, 997], { amenity: 'cafe', name: 'Off the edge' }), hall]
      )
    );

    const { code, output } = await runCommand(['import-places', file], server.storage.env);
    expect(code).toBe(0);
    expect(output).toContain('Loading places: 100%');
    expect(output).toContain('Places imported: 3 (restaurants 1, cafes 1, fast food 1)');

    const { body } = await server.get(`/places?${HERE}`);
    expect(body.places).toMatchObject([
      {
        name: 'Roma',
        categories: ['pizza', 'kebab', 'restaurant'],
        address: '',
        price: null,
        rating: null,
        sample: false,
      },
      { name: 'Kiosk', lat: expect.closeTo(60.171, 6), lng: expect.closeTo(24.941, 6) },
      { name: 'Hall', lat: expect.closeTo(60.171, 6), lng: expect.closeTo(24.942, 6) },
    ]);
    expect(body.sampleArea).toBeNull();
    expect(await namesFound(server, 'lat=45.4642&lng=9.19&radius=25')).toEqual([]);
  });

  it('can be run again with no twins or lost tips, and delists only what has vanished', async () => {
    const server = await serverForTest();
    const ana = await server.signUp();
    await importBytes(server, pbfFile([named(1, 'Stays'), named(2, 'Closes'), ...corners]));
    await importBytes(server, pbfFile([named(3, 'Neighbour')]), 'next-door.osm.pbf');
    await importBytes(server, pbfFile([eatery(4, 10, 10)]));
    for (const id of [1, 2]) await ana.put(`/places/osm-node-${id}/tip`, { rating: 8 });

    const newer = pbfFile([named(1, 'Renamed'), ...corners]);
    const counts = await importBytes(server, newer, 'town-270106.osm.pbf');
    expect(counts.delisted).toBe(1);
    expect((await namesFound(server, HERE)).sort()).toEqual(['Neighbour', 'Renamed']);
    expect(await namesFound(server, `${HERE}&minRating=8`)).toEqual(['Renamed']);
    expect(await namesFound(server, 'lat=10&lng=10&radius=1')).toEqual(['Place 4']);
    expect((await server.get('/places/osm-node-2')).body).toMatchObject({
      listed: false,
      rating: 8,
    });
  });

  it('leaves the rest of a region on the map when its city is imported alone', async () => {
    const server = await serverForTest();
    const city = [named(1, 'One'), named(2, 'Two'), named(3, 'Three')];
    const suburb = eatery(4, 60.18, 24.95, { name: 'Suburb' });
    await importBytes(server, pbfFile([...city, suburb, eatery(5, 60.4, 25.6)]));
    expect((await importBytes(server, pbfFile(city))).delisted).toBe(0);
    expect(await namesFound(server, HERE)).toContain('Suburb');
  });

  it('refuses a file that it cannot use, and changes nothing', async () => {
    const server = await serverForTest();
    await importBytes(server, pbfFile([named(1, 'Stays'), ...corners]));
    const next = pbfFile([named(2, 'New')], corners);
    const unusable = [
      [next.subarray(0, -5), /is damaged, cut short/],
      [Buffer.from('<?xml version="1.0"?><osm/>'), /not an OpenStreetMap \.osm\.pbf file/],
      [Buffer.alloc(0), /is damaged, cut short/],
      [pbfFile(corners), /holds no named restaurant/],
    ];
    for (const [bytes, message] of unusable)
      await expect(importBytes(server, bytes)).rejects.toThrow(message);
    expect(await namesFound(server, HERE)).toEqual(['Stays']);

    const missing = await runCommand(['import-places', '/no/such.osm.pbf'], server.storage.env);
    expect(missing).toEqual({
      code: 1,
      output: '/no/such.osm.pbf is not a file that can be read. No place was removed.\n',
    });
  });

  it('reads blocks that are not compressed', async () => {
    const server = await serverForTest();
    const raw = pbfBlock([named(1, 'Plain')], { isRaw: true });
    await importBytes(server, Buffer.concat([pbfHeader(), raw]));
    expect(await namesFound(server, HERE)).toEqual(['Plain']);
  });

  it('reads a file with any one byte changed rightly, or not at all', async () => {
    const server = await serverForTest();
    const file = path.join(server.dataDir, 'damaged.osm.pbf');
    const whole = pbfFile([named(1, 'One')], [named(2, 'Two')]);
    const namesIn = async () => {
      const names = [];
      const survey = await surveyExtract(file, () => {});
      for await (const { tags } of readFeatures(file, survey, () => {})) names.push(tags.name);
      return names.join();
    };
    await fc.assert(
      fc.asyncProperty(
        fc.nat(whole.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (at, flip) => {
          await writeFile(
            file,
            whole.map((byte, index) => (index === at ? byte ^ flip : byte))
          );
          expect(['One,Two', 'unusable_file']).toContain(await namesIn().catch(({ code }) => code));
        }
      ),
      { seed: 7, numRuns: 300 }
    );
  });
});

describe('tags', () => {
  const read = (tags, country = 'FI') =>
    eateryOf({ amenity: 'restaurant', name: 'A', ...tags }, country);

  it('write an address in the country’s order', () => {
    const tags = { 'addr:street': 'Mill Lane', 'addr:housenumber': '5', 'addr:city': 'Ely' };
    expect([read(tags).address, read(tags, 'GB').address]).toEqual([
      'Mill Lane 5, Ely',
      '5 Mill Lane, Ely',
    ]);
    expect(read({ 'addr:housenumber': '5' }).address).toBe('');
  });

  it('claim only the diets that are known', () => {
    expect(read({})).toMatchObject({ diets: [], lacksDiets: [] });
    expect(read({ 'diet:vegan': 'Only', 'diet:gluten_free': 'limited' }).diets).toEqual([
      'vegan',
      'vegetarian',
    ]);
    expect(read({ 'diet:vegetarian': 'no' }).lacksDiets).toEqual(['vegetarian', 'vegan']);
  });

  it('file a narrow cuisine under the wider one too', () => {
    expect(read({ cuisine: 'Ramen' }).categories).toEqual(['ramen', 'japanese', 'restaurant']);
  });
});
