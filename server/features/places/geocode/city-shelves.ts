// The city index as it is stored. Making it takes seconds, so the build does that once.
import { readFile, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';

import { readCities } from './geonames';
import { nameKey, nameKeys } from './names';

export const MAIN_NAME = '=';
export const OTHER_NAME = '~';
/** How many of a name's first letters decide its shelf. */
export const SHELF_PREFIX = 3;
const SHELVES = 4096;

// From this source file, or from the bundle in dist/server.
const BUILT = import.meta.url.endsWith('.ts') ? '../../../../dist/cities' : '../cities';
const FILE = new URL(`${BUILT}/index.bin`, import.meta.url);

/** Text is kept as bytes, which cost a fraction of as many strings and need no parsing. */
export interface CityShelves {
  /** Each holds lines of `\n`, a name's key, its mark and the city's number. */
  shelves: Buffer[];
  /** The name, latitude and longitude of each city, from `detailsAt[number]` to the next. */
  details: Buffer;
  detailsAt: Uint32Array;
  population: Uint32Array;
  /** Each city's place in `regions`. */
  region: Uint16Array;
  regions: { country: string; state: string }[];
}

export function shelfOf(key: string): number {
  let hash = 0;
  for (let index = 0; index < SHELF_PREFIX; index++) {
    hash = (hash * 131 + (key.charCodeAt(index) || 0)) % SHELVES;
  }
  return hash;
}

export async function buildCityShelves(): Promise<void> {
  const shelves = Array.from({ length: SHELVES }, (): string[] => []);
  const cities: { details: string; population: number; region: number }[] = [];
  const regionNumbers = new Map<string, number>();
  const regions: CityShelves['regions'] = [];

  for await (const { name, otherNames, lat, lng, country, state, population } of readCities()) {
    const region = regionNumbers.get(country + state) ?? regions.push({ country, state }) - 1;
    regionNumbers.set(country + state, region);
    const number = cities.push({ details: `${name}\t${lat}\t${lng}`, population, region }) - 1;
    const mainKey = nameKey(name);
    for (const key of new Set([mainKey, ...nameKeys(otherNames)])) {
      const mark = key === mainKey ? MAIN_NAME : OTHER_NAME;
      if (key) shelves[shelfOf(key)]?.push(`\n${key}${mark}${number}`);
    }
  }

  let end = 0;
  const ends = cities.map(({ details }) => (end += Buffer.byteLength(details)));
  const stored: CityShelves = {
    shelves: shelves.map((lines) => Buffer.from(lines.join(''))),
    details: Buffer.from(cities.map(({ details }) => details).join('')),
    detailsAt: Uint32Array.from([0, ...ends]),
    population: Uint32Array.from(cities, ({ population }) => population),
    region: Uint16Array.from(cities, ({ region }) => region),
    regions,
  };
  await writeFile(FILE, serialize(stored));
}

export async function readCityShelves(): Promise<CityShelves> {
  return deserialize(await readFile(FILE)) as CityShelves;
}
