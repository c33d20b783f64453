import type { Area } from '@meal-decider/core/places/search';

import {
  cityIn,
  MAIN_NAME,
  OTHER_NAME,
  readCityFile,
  BUCKET_PREFIX,
  bucketOf,
  type CityFile,
} from './city-file';
import type { Reading } from './names';
import { countryName, isWithin, regionKeys } from './regions';

export interface RankedArea extends Area {
  /** The population, weighted by how well the name matches. */
  score: number;
}

// A main name outweighs another city's nickname, so "Monaco" is not Munich, but not by so much
// that "Roma" stops being Rome.
const WEIGHTS = { main: { whole: 100, start: 0.5 }, other: { whole: 1, start: 0.02 } };
const MAIN_MARK = MAIN_NAME.charCodeAt(0);
const OTHER_MARK = OTHER_NAME.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);

function numberAt(bytes: Buffer, offset: number): number {
  let number = 0;
  for (let at = offset; (bytes[at] ?? 0) >= ZERO; at++) {
    number = number * 10 + (bytes[at] ?? 0) - ZERO;
  }
  return number;
}

/** The world's cities by every name they go by. */
export class CityIndex {
  private readonly regionKeys: string[][];

  constructor(private readonly stored: CityFile) {
    this.regionKeys = stored.regions.map(({ country, state }) => regionKeys(country, state));
  }

  /** The best matches, best first. A name of three letters or more also matches as a beginning. */
  search({ key, within }: Reading, limit: number): RankedArea[] {
    const { buckets, region, population } = this.stored;
    const bucket = buckets[bucketOf(key)] ?? Buffer.alloc(0);
    const needle = Buffer.from(`\n${key}`);
    const inRegion = this.regionKeys.map((keys) => isWithin(keys, within));

    const scores = new Map<number, number>();
    for (let at = bucket.indexOf(needle); at >= 0; at = bucket.indexOf(needle, at + 1)) {
      const keyEnd = at + needle.length;
      let mark = keyEnd;
      while (bucket[mark] !== MAIN_MARK && bucket[mark] !== OTHER_MARK) mark += 1;
      const number = numberAt(bucket, mark + 1);
      if (mark > keyEnd && key.length < BUCKET_PREFIX) continue;
      if (!inRegion[region[number] ?? 0]) continue;

      const weights = bucket[mark] === MAIN_MARK ? WEIGHTS.main : WEIGHTS.other;
      const weight = mark === keyEnd ? weights.whole : weights.start;
      const score = Math.max(500, population[number] ?? 0) * weight;
      scores.set(number, Math.max(score, scores.get(number) ?? 0));
    }
    const cutOff = Float64Array.from(scores.values()).sort().at(-limit) ?? 0;
    const best: RankedArea[] = [];
    scores.forEach((score, number) => {
      if (score >= cutOff) best.push({ ...this.areaOf(number), score });
    });
    return best.sort((a, b) => b.score - a.score).slice(0, limit);
  }

  private areaOf(number: number): Area {
    const { name, state, country, lat, lng } = cityIn(this.stored, number);
    return { name: [name, state, countryName(country)].filter(Boolean).join(', '), lat, lng };
  }
}

let index: Promise<CityIndex> | undefined;

/** Read on first use, so that a server that never geocodes does not hold it in memory. */
export function cityIndex(): Promise<CityIndex> {
  return (index ??= readCityFile().then((stored) => new CityIndex(stored)));
}
