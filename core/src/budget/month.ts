import { addMonths } from 'date-fns/addMonths';

import { dayOf, noonOf, type Day } from '../common/calendar';
import * as z from '../z';

/** A calendar month as YYYY-MM. */
export type Month = string;

const NOT_A_MONTH = 'Give the month as YYYY-MM.';
export const monthSchema = z
  .string(NOT_A_MONTH)
  .check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/, NOT_A_MONTH));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(dayOf(addMonths(noonOf(firstDayOf(month)), months)));
}
