import { drawSample } from '@meal-decider/core/common/random';
import { placeChoice, type Choice } from '@meal-decider/core/food/choice';
import type { Point } from '@meal-decider/core/places/geometry';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@meal-decider/core/places/search';
import { t } from 'i18next';

import { ask } from '~/hooks/kit/questions';
import { openTab } from '~/navigation/openTab';
import { searchPlaces } from '~/services/places/search';
import { locate, useWhereabouts } from '~/store/whereabouts';
import { fillSecurely } from '~/utils/secureRandom';

const CANDIDATES = 30;

async function offerNearby(why: 'denied' | 'unavailable'): Promise<null> {
  const question = { title: t(`places:${why}.title`), message: t(`places:${why}.message`) };
  if (await ask({ ...question, yes: t('places:openNearby') })) openTab('Nearby');
  return null;
}

/** The device's position, or else the area typed in Nearby. It explains before the system asks. */
async function startingPoint(signal: AbortSignal): Promise<Point | null> {
  let found = await locate(false);
  if (signal.aborted) return null;
  const { area } = useWhereabouts.getState();
  if (typeof found !== 'string') return found;
  if (area) return area;

  if (found === 'unasked') {
    const isWilling = await ask({
      title: t('places:permission.title'),
      message: t('places:permission.message'),
      yes: t('places:useLocation'),
      no: t('places:notNow'),
    });
    if (!isWilling) return null;
    found = await locate(true);
    if (signal.aborted) return null;
    if (typeof found !== 'string') return found;
  }
  return offerNearby(found === 'denied' ? 'denied' : 'unavailable');
}

/** Places within a walk in a fresh order each time, then those further out, nearest first. */
async function choicesAround({ lat, lng }: Point): Promise<Choice[]> {
  const { places } = await searchPlaces({ lat, lng, radius: MAX_RADIUS_KM, limit: CANDIDATES });
  const walkable = places.filter(({ distanceKm }) => distanceKm <= DEFAULT_RADIUS_KM);
  const further = places.slice(walkable.length);
  return [...drawSample(walkable, walkable.length, fillSecurely), ...further].map(placeChoice);
}

/** Places near the person, or else in the area chosen in Nearby. Null once they have been told why not. */
export async function placesNearMe(signal: AbortSignal): Promise<Choice[] | null> {
  const start = await startingPoint(signal);
  if (!start) return null;
  const choices = await choicesAround(start);
  const { area } = useWhereabouts.getState();
  return choices.length === 0 && area && area !== start ? choicesAround(area) : choices;
}

export function samplePlaces(): Promise<Choice[]> {
  return choicesAround(SAMPLE_AREA);
}
