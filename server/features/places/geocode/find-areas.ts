import type { Area } from '@meal-decider/core/places/search';

import type { Db } from '../../../platform/database/tables';
import { cityIndex, type CityIndex, type RankedArea } from './city-index';
import { nameKey, readingsOf, type Reading } from './names';
import { isWithin, regionKeys } from './regions';

const MAX_AREAS = 8;
const ROWS_CONSIDERED = 40;
// A street or district ranks like a town of 5,000: it is known only where there are places to find.
const SCORES = { whole: 500_000, start: 2500 };

async function streetsAndDistricts(
  db: Db,
  cities: CityIndex,
  { key, within }: Reading
): Promise<RankedArea[]> {
  // Towns are stored by their main name, and may be typed by another: München for Munich.
  const [typedTown = '', ...typedRegion] = within;
  const [town] = typedTown ? cities.search({ key: typedTown, within: typedRegion }, 1) : [];
  const townKey = nameKey(town?.name.split(',')[0] ?? '');

  const areas = db.selectFrom('areas').selectAll().limit(ROWS_CONSIDERED);
  const rows = await areas.where('name_key', '>=', key).orderBy('name_key').execute();
  if (typedTown) {
    rows.push(
      ...(await areas
        .where('name_key', '=', key)
        .where('town_key', 'in', [typedTown, townKey])
        .execute())
    );
  }
  return rows
    .filter(({ name_key }) => (key.length < 3 ? name_key === key : name_key.startsWith(key)))
    .filter(({ town_key, country }) => {
      const townKeys = town_key === townKey ? [town_key, typedTown] : [town_key];
      return isWithin([...townKeys, ...regionKeys(country)], within);
    })
    .map(({ name_key, name, lat, lng }) => ({
      name,
      lat,
      lng,
      score: name_key === key ? SCORES.whole : SCORES.start,
    }));
}

/** The cities, streets and districts that typed text may mean, the likeliest first. */
export async function findAreas(db: Db, typed: string): Promise<Area[]> {
  const cities = await cityIndex();
  for (const spellings of readingsOf(typed)) {
    const ranked: RankedArea[] = [];
    for (const reading of spellings) {
      ranked.push(...cities.search(reading, MAX_AREAS));
      ranked.push(...(await streetsAndDistricts(db, cities, reading)));
    }
    ranked.sort((a, b) => b.score - a.score);
    if (ranked.length === 0) continue;
    return ranked
      .filter((area, index) => ranked.findIndex(({ name }) => name === area.name) === index)
      .slice(0, MAX_AREAS)
      .map(({ name, lat, lng }) => ({ name, lat, lng }));
  }
  return [];
}
