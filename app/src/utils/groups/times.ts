import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

import { formatDate } from '~/utils/formatDate';

const MINUTE_MS = 60_000;
const DAYS_IN_WEEK = 7;

type Moment = Date | number | string;

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** "America/New York". */
export const zoneName = (zone: string): string => zone.replaceAll('_', ' ');

/** "18:00" or "6:00 PM", as the device writes it. */
export const timeOf = (moment: Moment): string =>
  formatDate(moment, { hour: 'numeric', minute: '2-digit' });

/** The device's time of day in the API's form, "18:00". */
export function clockTimeOf(moment: Moment): string {
  const date = new Date(moment);
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** The next moment at which the device's clock shows a time such as "18:00". */
export function nextClockTime(clockTime: string, now: number): Date {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  const date = new Date(now);
  date.setHours(hours, minutes, 0, 0);
  if (date.getTime() <= now) {
    date.setDate(date.getDate() + 1);
    date.setHours(hours, minutes);
  }
  return date;
}

/** "Today", "Yesterday", "Tuesday" within a week, and otherwise "6 Jan". */
export function dayName(moment: Moment, now: number): string {
  const days = differenceInCalendarDays(new Date(moment), now);
  if (Math.abs(days) <= 1)
    return t(`groups:days.${days === 0 ? 'today' : days < 0 ? 'yesterday' : 'tomorrow'}`);
  return formatDate(
    moment,
    Math.abs(days) < DAYS_IN_WEEK ? { weekday: 'long' } : { day: 'numeric', month: 'short' }
  );
}

/** "at 18:00", "tomorrow at 18:00" or "on Friday at 18:00". */
export function whenOf(moment: Moment, now: number): string {
  const days = differenceInCalendarDays(new Date(moment), now);
  const key = days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'later';
  return t(`groups:when.${key}`, { time: timeOf(moment), day: dayName(moment, now) });
}

/** "2 h 5 min left", "12 min left" or "9 s left". */
export function timeLeft(ms: number): string {
  if (ms <= 0) return t('groups:left.none');
  if (ms < MINUTE_MS) return t('groups:left.seconds', { seconds: Math.ceil(ms / 1000) });
  const all = Math.ceil(ms / MINUTE_MS);
  const parts = { hours: Math.floor(all / 60), minutes: all % 60 };
  return t(
    `groups:left.${parts.hours === 0 ? 'minutes' : parts.minutes === 0 ? 'hours' : 'both'}`,
    parts
  );
}
