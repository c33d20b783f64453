import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import * as z from '../z';

/** A calendar day as YYYY-MM-DD. It is text, so that no time zone can move it. */
export type Day = string;

export const daySchema = z.iso.date('Enter a real date.');
export const instantSchema = z.iso.datetime('Give the time in ISO 8601 form, in UTC.');

/** The day that the device's own calendar shows at that moment. */
export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Local noon of a day, which no daylight-saving change skips. */
export function noonOf(day: Day): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(noonOf(day), days));
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(noonOf(day)));
}

export function daysOfWeek(monday: Day): Day[] {
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}
