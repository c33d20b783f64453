import { dateLocale } from './dateLocale';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A date or time as the person reads them, in the device's time zone. */
export function formatDate(
  moment: Date | number | string,
  parts: Intl.DateTimeFormatOptions
): string {
  const date = new Date(moment);
  // Making a format costs a hundred times as much as using one. It keeps the zone that it was made in.
  const key = `${date.getTimezoneOffset()} ${JSON.stringify(parts)}`;
  const format = formats.get(key) ?? new Intl.DateTimeFormat(dateLocale(), parts);
  formats.set(key, format);
  return format.format(date);
}
