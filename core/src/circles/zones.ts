// For the server only: Hermes lacks the parts of Intl that Luxon needs.
import { DateTime, FixedOffsetZone } from 'luxon';

import { UPCOMING_SPINS } from './limits';
import { circleRefusal } from './refusals';
import type { ScheduleRequest } from './requests';

export const canonicalZone = (timeZone: string): string =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

/** The zone as it was given, in its proper case. Intl's own name can be an outdated one. */
export function knownZone(timeZone: string): string {
  try {
    const resolved = canonicalZone(timeZone);
    return resolved.toLowerCase() === timeZone.toLowerCase() ? resolved : timeZone;
  } catch {
    throw circleRefusal('unknown_time_zone');
  }
}

/** Minutes ahead of UTC. */
export const offsetIn = (zone: string, time: number): number =>
  DateTime.fromMillis(time, { zone }).offset;

/** Luxon writes "UTC+5:7", and reads only "UTC+5:07". */
export const zoneOfOffset = (minutes: number): string =>
  FixedOffsetZone.instance(minutes).name.replace(/:(\d)$/, ':0$1');

/**
 * The next times of a schedule. One that the clocks skip comes that much later, and one that they
 * repeat comes the first time round.
 */
export function timesAfter(
  after: number,
  { weekdays, time }: ScheduleRequest,
  zone: string
): number[] {
  const [hour, minute] = time.split(':').map(Number);
  const times: number[] = [];
  // Days are counted in UTC, where each has 24 hours.
  let date = DateTime.fromMillis(after, { zone }).setZone('utc', { keepLocalTime: true });
  for (; times.length < UPCOMING_SPINS; date = date.plus({ days: 1 })) {
    if (!weekdays.includes(date.weekday)) continue;
    const { year, month, day } = date;
    const local = DateTime.fromObject({ year, month, day, hour, minute }, { zone });
    const first = Math.min(...local.getPossibleOffsets().map((moment) => moment.toMillis()));
    if (first > after) times.push(first);
  }
  return times;
}
