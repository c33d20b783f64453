import type { CircleState } from '@meal-decider/core/circles/state';
import { getISODay } from 'date-fns/getISODay';
import { t } from 'i18next';

import { formatDate } from '~/utils/formatDate';

import { timeOf } from './times';
import { listOfNames } from './wording';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const NAMED_WEEKS: Record<string, 'daily' | 'weekdays' | 'weekends'> = {
  '1234567': 'daily',
  '12345': 'weekdays',
  '67': 'weekends',
};

/** 1 is Monday, as the first of January 2024 was. */
export const weekdayName = (day: number, weekday: 'short' | 'long'): string =>
  formatDate(new Date(2024, 0, day, 12), { weekday });

/** "Spins itself on weekdays at 18:00". The days and the time are the device's, not the circle's. */
export function describeSchedule({ schedule, upcoming }: CircleState): string {
  const [next] = upcoming;
  if (!schedule) return t('circles:schedule.none');
  if (schedule.paused || !next) return t('circles:schedule.paused');
  const week = upcoming.slice(0, schedule.weekdays.length).map((at) => getISODay(new Date(at)));
  const days = WEEKDAYS.filter((day) => week.includes(day));
  const names = days.map((day) => weekdayName(day, days.length > 1 ? 'short' : 'long'));
  return t(`circles:schedule.${NAMED_WEEKS[days.join('')] ?? 'someDays'}`, {
    days: listOfNames(names, WEEKDAYS.length),
    time: timeOf(next),
  });
}
