import { dayOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import { LRUCache } from 'lru-cache';
import type { opening_hours as Rules } from 'opening_hours';

import { readingsOn, type Reading } from './holidays';
import type { PlaceRow } from './rows';

/** Whether a place is open, or null when its hours do not tell. */
export type IsOpen = (place: Pick<PlaceRow, 'hours' | 'time_zone' | 'country'>) => boolean | null;

/** A stretch of a day in which a place is open, or may be. */
type Spell = [from: Date, to: Date, isUnsure: boolean, ...rest: unknown[]];

// The library would work out sun times in the server's zone, which is not the place's.
const SUN_TIMES = /sunrise|sunset|dawn|dusk/i;

// A day's spells are kept and the parsed rules are not, since those are far larger.
const spellsByDay = new LRUCache<string, (Spell[] | 'unknown')[]>({ max: 50_000 });

/** The library reads a date in the process's zone, so it is handed the place's clock in that zone. */
function wallClock(moment: Date, timeZone: string): Date {
  return new Date(moment.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'));
}

/**
 * The part of the evening before that runs past midnight. By the letter of the notation, the
 * Saturday rule in "Fr 18:00-02:00; Sa 12:00-22:00" cuts Friday night short, which nobody means.
 */
function lastNightsSpell(rules: Rules, day: Day): Spell[] {
  const [isOpen, , , , rule] = rules.getStatePair(new Date(`${shiftDay(day, -1)}T23:59`));
  if (!isOpen || rule === undefined) return [];
  const ranges = rules.prettifyValue({ rule_index: rule }).matchAll(/(\d\d:\d\d)-(\d\d):(\d\d)/g);
  return [...ranges]
    .filter(
      ([, from = '', hour, minute]) => `${hour}:${minute}` < from || `${hour}:${minute}` > '24:00'
    )
    .map(([, , hour, minute]) => {
      const closing = `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
      return [new Date(`${day}T00:00`), new Date(`${day}T${closing}`), false];
    });
}

function isOpenIn(spells: Spell[] | 'unknown', clock: Date): boolean | null {
  if (spells === 'unknown') return null;
  const spell = spells.find(([from, to]) => from <= clock && clock < to);
  return spell?.[2] ? null : spell !== undefined;
}

/** Returns a judge of opening hours at one moment. The library is large, so it loads on first use. */
export async function openAt(moment: Date): Promise<IsOpen> {
  const { default: OpeningHours } = await import('opening_hours');
  const clocks = new Map<string, { clock: Date; day: string }>();

  function spellsOf({ hours, address }: Reading, day: string): Spell[] | 'unknown' {
    try {
      const rules = new OpeningHours(hours, { lat: 0, lon: 0, address });
      const spells = rules.getOpenIntervals(new Date(`${day}T00:00`), new Date(`${day}T24:00`));
      return [...lastNightsSpell(rules, day), ...spells];
    } catch {
      // Mappers write anything in this tag.
      return 'unknown';
    }
  }

  return ({ hours, time_zone, country }) => {
    if (hours === null || SUN_TIMES.test(hours)) return null;
    const clock = clocks.get(time_zone)?.clock ?? wallClock(moment, time_zone);
    const day = clocks.get(time_zone)?.day ?? dayOf(clock);
    clocks.set(time_zone, { clock, day });

    const key = `${day} ${country} ${hours}`;
    const readings =
      spellsByDay.get(key) ??
      readingsOn(clock.getDay(), hours, country).map((reading) => spellsOf(reading, day));
    spellsByDay.set(key, readings);
    const [first = null, ...others] = readings.map((spells) => isOpenIn(spells, clock));
    return others.every((answer) => answer === first) ? first : null;
  };
}
