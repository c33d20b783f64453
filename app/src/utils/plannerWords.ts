import { noonOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import type { SlotTime } from '@meal-decider/core/planner/plan';
import i18next, { t } from 'i18next';

export function describeDay(day: Day, parts: Intl.DateTimeFormatOptions): string {
  return noonOf(day).toLocaleDateString(i18next.language, parts);
}

/** "Dinner, Monday, Jan 4". */
export function describeSlot({ date, meal }: SlotTime): string {
  const day = describeDay(date, { weekday: 'long', month: 'short', day: 'numeric' });
  return t('planner:slotName', { meal: t(`planner:meals.${meal}`), day });
}

export function describeWeek(monday: Day): string {
  const short = (day: Day): string => describeDay(day, { month: 'short', day: 'numeric' });
  return t('planner:weekSpan', { first: short(monday), last: short(shiftDay(monday, 6)) });
}
