import { LRUCache } from 'lru-cache';
import type { opening_hours as Rules } from 'opening_hours';

export interface PlaceHours {
  hours: string | null;
  timeZone: string;
  /** An ISO code, for public holidays; empty when unknown. */
  country: string;
}

/** Whether a place is open, or null when its hours do not tell. */
export type IsOpen = (place: PlaceHours) => boolean | null;

// The library would work out sun times in the server's zone, which is not the place's.
const SUN_TIMES = /sunrise|sunset|dawn|dusk/i;

const parsedRules = new LRUCache<string, { rules: Rules | null }>({ max: 3000 });
const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** The library reads a date in the process's zone, so it is handed the place's clock in that zone. */
function wallClock(moment: Date, timeZone: string): Date {
  const format =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  clockFormats.set(timeZone, format);
  return new Date(format.format(moment).replace(' ', 'T'));
}

/** Returns a judge of opening hours at one moment. The library is large, so it loads on first use. */
export async function openAt(moment: Date): Promise<IsOpen> {
  const { default: OpeningHours } = await import('opening_hours');
  const clocks = new Map<string, Date>();

  function rulesOf(hours: string, country: string): Rules | null {
    const key = `${country} ${hours}`;
    const known = parsedRules.get(key);
    if (known) return known.rules;
    // Marked first, so that hours which fail to parse are not tried again.
    parsedRules.set(key, { rules: null });
    const address = { country_code: country.toLowerCase(), state: '' };
    const rules = new OpeningHours(hours, { lat: 0, lon: 0, address });
    parsedRules.set(key, { rules });
    return rules;
  }

  return ({ hours, timeZone, country }) => {
    if (hours === null || SUN_TIMES.test(hours)) return null;
    try {
      const clock = clocks.get(timeZone) ?? wallClock(moment, timeZone);
      clocks.set(timeZone, clock);
      const state = rulesOf(hours, country)?.getStatePair(clock);
      return !state || state[2] ? null : state[0];
    } catch {
      // Mappers write anything in this tag, and not every country's holidays are known.
      return null;
    }
  };
}
