import { noonOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import type { SlotTime } from '@meal-decider/core/planner/plan';
import { t } from 'i18next';

import { formatDate } from './formatDate';
import { unbroken } from './unbroken';

export function describeDay(day: Day, parts: Intl.DateTimeFormatOptions): string {
  return formatDate(noonOf(day), parts);
}

/** "Dinner, Monday 4 Jan". */
export function describeSlot({ date, meal }: SlotTime): string {
  const day = describeDay(date, { weekday: 'long', month: 'short', day: 'numeric' });
  return t('planner:slotName', { meal: t(`planner:meals.${meal}`), day });
}

export function describeWeek(monday: Day): string {
  const short = (day: Day): string =>
    unbroken(describeDay(day, { month: 'short', day: 'numeric' }));
  return t('planner:weekSpan', { first: short(monday), last: short(shiftDay(monday, 6)) });
}
