import type { Area } from '@meal-decider/core/places/search';

import { readCities } from './geonames';
import { nameKey, nameKeys, type Reading } from './names';
import { countryName, isWithin, regionKeys } from './regions';

export interface RankedArea extends Area {
  /** The population, weighted by how well the name matches. */
  score: number;
}

// A main name outweighs another city's nickname, so "Monaco" is not Munich, but not by so much
// that "Roma" stops being Rome.
const WEIGHTS = { main: { whole: 100, start: 0.5 }, other: { whole: 1, start: 0.02 } };
const MAIN_MARK = '='.charCodeAt(0);
const OTHER_MARK = '~'.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);
const SHELVES = 4096;
const SHELF_PREFIX = 3;

/** Lines of text kept as bytes, which costs a fraction of what as many strings would. */
class Lines {
  bytes = Buffer.alloc(0);
  length = 0;

  /** Adds a line and returns where it starts. */
  add(line: string): number {
    const needed = this.length + 1 + Buffer.byteLength(line);
    if (needed > this.bytes.length)
      this.bytes = Buffer.concat([this.bytes], Math.ceil(needed * 1.3));
    const start = this.length + 1;
    this.length += this.bytes.write(`\n${line}`, this.length);
    return start;
  }

  /** The whole number that is written at an offset. */
  numberAt(offset: number): number {
    let number = 0;
    for (let at = offset; (this.bytes[at] ?? 0) >= ZERO; at++) {
      number = number * 10 + (this.bytes[at] ?? 0) - ZERO;
    }
    return number;
  }

  /** The rest of the line, from an offset. */
  from(offset: number): string {
    const end = this.bytes.indexOf('\n', offset);
    return this.bytes.toString('utf8', offset, end < 0 ? this.length : end);
  }
}

function shelfOf(key: string): number {
  let hash = 0;
  for (let index = 0; index < SHELF_PREFIX; index++) {
    hash = (hash * 131 + (key.charCodeAt(index) || 0)) % SHELVES;
  }
  return hash;
}

/** The world's cities by every name they go by, shelved by their first letters. */
export class CityIndex {
  private readonly shelves = Array.from({ length: SHELVES }, () => new Lines());
  private readonly details = new Lines();
  private readonly cities = {
    detailsAt: [] as number[],
    population: [] as number[],
    region: [] as number[],
  };
  private readonly regions: { country: string; state: string; keys: string[] }[] = [];

  static async load(): Promise<CityIndex> {
    const index = new CityIndex();
    const regionNumbers = new Map<string, number>();
    for await (const city of readCities()) {
      const { name, country, state } = city;
      if (!regionNumbers.has(country + state)) {
        regionNumbers.set(country + state, index.regions.length);
        index.regions.push({ country, state, keys: regionKeys(country, state) });
      }
      const number = index.cities.population.push(city.population) - 1;
      index.cities.region.push(regionNumbers.get(country + state) ?? 0);
      index.cities.detailsAt.push(index.details.add(`${name}\t${city.lat}\t${city.lng}`));

      const mainKey = nameKey(name);
      for (const key of new Set([mainKey, ...nameKeys(city.otherNames)])) {
        if (key) index.shelves[shelfOf(key)]?.add(`${key}${key === mainKey ? '=' : '~'}${number}`);
      }
    }
    return index;
  }

  /** The best matches, best first. A name of three letters or more also matches as a beginning. */
  search({ key, within }: Reading, limit: number): RankedArea[] {
    const shelf = this.shelves[shelfOf(key)] ?? new Lines();
    const needle = Buffer.from(`\n${key}`);
    const inRegion = this.regions.map(({ keys }) => isWithin(keys, within));

    const { bytes } = shelf;
    const scores = new Map<number, number>();
    for (let at = bytes.indexOf(needle); at >= 0; at = bytes.indexOf(needle, at + 1)) {
      const keyEnd = at + needle.length;
      let mark = keyEnd;
      while (bytes[mark] !== MAIN_MARK && bytes[mark] !== OTHER_MARK) mark += 1;
      const number = shelf.numberAt(mark + 1);
      if (mark > keyEnd && key.length < SHELF_PREFIX) continue;
      if (!inRegion[this.cities.region[number] ?? 0]) continue;

      const weights = bytes[mark] === MAIN_MARK ? WEIGHTS.main : WEIGHTS.other;
      const population = Math.max(500, this.cities.population[number] ?? 0);
      const score = population * (mark === keyEnd ? weights.whole : weights.start);
      scores.set(number, Math.max(score, scores.get(number) ?? 0));
    }
    return [...scores]
      .sort((a, b) => b[1] - a[1])
      .slice(0, limit)
      .map(([number, score]) => ({ ...this.areaOf(number), score }));
  }

  private areaOf(number: number): Area {
    const [name, lat, lng] = this.details.from(this.cities.detailsAt[number] ?? 0).split('\t');
    const region = this.regions[this.cities.region[number] ?? 0];
    const parts = [name, region?.state, region && countryName(region.country)];
    return { name: parts.filter(Boolean).join(', '), lat: Number(lat), lng: Number(lng) };
  }
}

let loading: Promise<CityIndex> | undefined;

/** The index, which is built on first use: a server that never geocodes never pays for it. */
export function cityIndex(): Promise<CityIndex> {
  loading ??= CityIndex.load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
