import { foldText } from '../../common/text';
import { pointAt } from '../geometry';
import type { Place } from '../place';
import { summariseTips, type Tip } from '../tips';
import { SAMPLE_AREA } from './area';
import { SAMPLE_ENTRIES, type SampleEntry } from './entries';

const WRITTEN_AT = '2027-01-01T00:00:00.000Z';

const idOf = ({ name }: SampleEntry): string => `sample-${foldText(name).replace(/\W+/g, '-')}`;

function tipsOf(entry: SampleEntry): Tip[] {
  return (entry.tips ?? []).map(([rating, text], index) => ({
    id: `${idOf(entry)}-${index}`,
    author: null,
    text,
    rating,
    price: entry.price ?? null,
    photoUrl: null,
    createdAt: null,
  }));
}

function placeOf(entry: SampleEntry): Place {
  const [east, north] = entry.at;
  const { lat, lng } = pointAt({ east, north }, SAMPLE_AREA);
  return {
    id: idOf(entry),
    name: entry.name,
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    address: entry.address ?? '',
    categories: entry.categories,
    diets: entry.diets ?? [],
    lacksDiets: entry.lacksDiets ?? [],
    sample: true,
    hours: entry.hours ?? null,
    fetchedAt: WRITTEN_AT,
    ...summariseTips(tipsOf(entry)),
  };
}

export const SAMPLE_PLACES: Place[] = SAMPLE_ENTRIES.map(placeOf);

const TIPS = new Map(SAMPLE_ENTRIES.map((entry) => [idOf(entry), tipsOf(entry)]));

/** The invented tips of a sample place; none for any other. */
export function sampleTips(placeId: string): Tip[] {
  return TIPS.get(placeId) ?? [];
}
