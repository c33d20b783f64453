// The city index as it is stored. Making it takes seconds, so the build does that once.
import { readFile, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';

import { readCities, type City } from './geonames';
import { nameKey, nameKeys } from './names';

export const MAIN_NAME = '=';
export const OTHER_NAME = '~';
/** How many of a name's first letters decide its bucket. */
export const BUCKET_PREFIX = 3;
const BUCKETS = 4096;

// From this source file, or from the bundle in dist/server.
const BUILT = import.meta.url.endsWith('.ts') ? '../../../../dist/cities' : '../cities';
const FILE = new URL(`${BUILT}/index.bin`, import.meta.url);

/** Text is kept as bytes, which cost a fraction of as many strings and need no parsing. */
export interface CityFile {
  /** Each holds lines of `\n`, a name's key, its mark and the city's number. */
  buckets: Buffer[];
  /** Each city's name, position and whether it is a section, from `detailsAt[number]` to the next. */
  details: Buffer;
  detailsAt: Uint32Array;
  population: Uint32Array;
  /** Each city's place in `regions`. */
  region: Uint16Array;
  regions: { country: string; state: string }[];
}

export function bucketOf(key: string): number {
  let hash = 0;
  for (let index = 0; index < BUCKET_PREFIX; index++) {
    hash = (hash * 131 + (key.charCodeAt(index) || 0)) % BUCKETS;
  }
  return hash;
}

export async function buildCityFile(): Promise<void> {
  const buckets = Array.from({ length: BUCKETS }, (): string[] => []);
  const cities: { details: string; population: number; region: number }[] = [];
  const regionNumbers = new Map<string, number>();
  const regions: CityFile['regions'] = [];

  for await (const city of readCities()) {
    const { name, otherNames, lat, lng, country, state, population, isSection } = city;
    const region = regionNumbers.get(country + state) ?? regions.push({ country, state }) - 1;
    regionNumbers.set(country + state, region);
    const details = [name, lat, lng, Number(isSection)].join('\t');
    const number = cities.push({ details, population, region }) - 1;
    const mainKey = nameKey(name);
    for (const key of new Set([mainKey, ...nameKeys(otherNames)])) {
      const mark = key === mainKey ? MAIN_NAME : OTHER_NAME;
      if (key) buckets[bucketOf(key)]?.push(`\n${key}${mark}${number}`);
    }
  }

  let end = 0;
  const ends = cities.map(({ details }) => (end += Buffer.byteLength(details)));
  const stored: CityFile = {
    buckets: buckets.map((lines) => Buffer.from(lines.join(''))),
    details: Buffer.from(cities.map(({ details }) => details).join('')),
    detailsAt: Uint32Array.from([0, ...ends]),
    population: Uint32Array.from(cities, ({ population }) => population),
    region: Uint16Array.from(cities, ({ region }) => region),
    regions,
  };
  await writeFile(FILE, serialize(stored));
}

export async function readCityFile(): Promise<CityFile> {
  return deserialize(await readFile(FILE)) as CityFile;
}

export function cityIn(file: CityFile, number: number): Omit<City, 'otherNames'> {
  const text = file.details.toString('utf8', file.detailsAt[number], file.detailsAt[number + 1]);
  const [name = '', lat, lng, section] = text.split('\t');
  const { state = '', country = '' } = file.regions[file.region[number] ?? 0] ?? {};
  return {
    name,
    lat: Number(lat),
    lng: Number(lng),
    country,
    state,
    population: file.population[number] ?? 0,
    isSection: section === '1',
  };
}
