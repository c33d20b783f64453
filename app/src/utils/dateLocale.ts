import { getLocales } from 'expo-localization';
import i18next from 'i18next';

/** The app's language, with the device's order of day and month where it speaks the same one. */
export function dateLocale(): string {
  const own = getLocales().find(({ languageCode }) => languageCode === i18next.language);
  return own?.languageTag ?? i18next.language;
}
