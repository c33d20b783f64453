import { firstDayOf, type Month } from '@meal-decider/core/budget/month';
import { noonOf, type Day } from '@meal-decider/core/common/calendar';

import { formatDate } from './formatDate';

const written = (day: Day, parts: Intl.DateTimeFormatOptions): string =>
  formatDate(noonOf(day), parts);

export const monthName = (month: Month): string =>
  written(firstDayOf(month), { month: 'long', year: 'numeric' });
export const dayName = (day: Day): string =>
  written(day, { weekday: 'short', day: 'numeric', month: 'short' });
export const weekdayLetter = (day: Day): string => written(day, { weekday: 'narrow' });
