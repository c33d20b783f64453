import { dayOf } from '@meal-decider/core/common/calendar';
import { LRUCache } from 'lru-cache';

import type { PlaceRow } from './rows';

/** Whether a place is open, or null when its hours do not tell. */
export type IsOpen = (place: Pick<PlaceRow, 'hours' | 'time_zone' | 'country'>) => boolean | null;

/** A stretch of a day in which a place is open, or may be. */
type Spell = [from: Date, to: Date, isUnsure: boolean, ...rest: unknown[]];

// The library would work out sun times in the server's zone, which is not the place's.
const SUN_TIMES = /sunrise|sunset|dawn|dusk/i;

// A day's spells are kept and the parsed rules are not, since those are far larger.
const spellsByDay = new LRUCache<string, Spell[] | 'unknown'>({ max: 10_000 });

/** The library reads a date in the process's zone, so it is handed the place's clock in that zone. */
function wallClock(moment: Date, timeZone: string): Date {
  return new Date(moment.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'));
}

/** Returns a judge of opening hours at one moment. The library is large, so it loads on first use. */
export async function openAt(moment: Date): Promise<IsOpen> {
  const { default: OpeningHours } = await import('opening_hours');
  const clocks = new Map<string, { clock: Date; day: string }>();

  function spellsOf(hours: string, country: string, day: string): Spell[] | 'unknown' {
    try {
      // The country decides which days are public holidays.
      const address = { country_code: country.toLowerCase(), state: '' };
      const rules = new OpeningHours(hours, { lat: 0, lon: 0, address });
      return rules.getOpenIntervals(new Date(`${day}T00:00`), new Date(`${day}T24:00`));
    } catch {
      // Mappers write anything in this tag, and not every country's holidays are known.
      return 'unknown';
    }
  }

  return ({ hours, time_zone, country }) => {
    if (hours === null || SUN_TIMES.test(hours)) return null;
    const clock = clocks.get(time_zone)?.clock ?? wallClock(moment, time_zone);
    const day = clocks.get(time_zone)?.day ?? dayOf(clock);
    clocks.set(time_zone, { clock, day });

    const key = `${day} ${country} ${hours}`;
    const spells = spellsByDay.get(key) ?? spellsOf(hours, country, day);
    spellsByDay.set(key, spells);
    if (spells === 'unknown') return null;
    const spell = spells.find(([from, to]) => from <= clock && clock < to);
    return spell?.[2] ? null : spell !== undefined;
  };
}
