import type { Settings } from '../settings/collections';

type Units = Settings['units'];

const KM_PER_MILE = 1.609344;

// Making a format costs far more than using one, and a list has a distance in every row.
const formats = new Map<string | undefined, Intl.NumberFormat>();

/** "0.8 km", "14 km" or "1.2 mi", with the decimal mark of `locale` (by default the device's). */
export function formatDistance(km: number, units: Units, locale?: string): string {
  const amount = units === 'imperial' ? km / KM_PER_MILE : km;
  const format = formats.get(locale) ?? new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  formats.set(locale, format);
  // Next door still reads as a distance, not as zero.
  const shown = format.format(amount < 10 ? Math.max(0.1, amount) : Math.round(amount));
  return `${shown}\u00a0${units === 'imperial' ? 'mi' : 'km'}`;
}

/** A round distance in the person's units, as kilometres, that is at most `km`. */
export function roundDistanceBelow(km: number, units: Units): number {
  const unit = units === 'imperial' ? KM_PER_MILE : 1;
  const power = 10 ** Math.floor(Math.log10(km / unit));
  return ([5, 2].find((step) => step * power * unit <= km) ?? 1) * power * unit;
}

/** The distances that a search offers, as kilometres that are round in the person's units. */
export function radiusSteps(units: Units): number[] {
  if (units !== 'imperial') return [0.5, 1, 2, 3, 5, 8, 10, 15, 20, 25];
  return [0.5, 1, 2, 3, 5, 8, 10, 15].map((miles) => miles * KM_PER_MILE);
}

export function nearestRadiusStep(km: number, units: Units): number {
  return radiusSteps(units).reduce((best, step) =>
    Math.abs(step - km) < Math.abs(best - km) ? step : best
  );
}
