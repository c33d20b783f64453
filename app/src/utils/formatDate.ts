import { getLocales } from 'expo-localization';
import i18next from 'i18next';

import { once } from './once';

/** The app's language, with the device's order of day and month where it speaks the same one. */
function dateLocale(): string {
  const own = getLocales().find(({ languageCode }) => languageCode === i18next.language);
  return own?.languageTag ?? i18next.language;
}

const formats = once(() => new Map<string, Intl.DateTimeFormat>());

/** A date or time as the person reads them, in the device's time zone. */
export function formatDate(
  moment: Date | number | string,
  parts: Intl.DateTimeFormatOptions
): string {
  const date = new Date(moment);
  // Making a format costs a hundred times as much as using one. It keeps the zone that it was made in.
  const key = `${date.getTimezoneOffset()} ${JSON.stringify(parts)}`;
  const format = formats().get(key) ?? new Intl.DateTimeFormat(dateLocale(), parts);
  formats().set(key, format);
  return format.format(date);
}
