import { cleanLine } from '../common/text';
import type { Point } from './geometry';

/**
 * The link that opens a maps app at a place's coordinates.
 * `platform` is React Native's `Platform.OS`.
 */
export function directionsLink(place: Point & { name: string }, platform: string): string {
  // Fixed decimals, since a tiny number would otherwise print as 1e-7.
  const position = `${Number(place.lat.toFixed(6))},${Number(place.lng.toFixed(6))}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${position}`;
  if (platform !== 'android') {
    return `https://www.google.com/maps/dir/?api=1&destination=${position}`;
  }
  // Brackets close the pin's label, so the name may hold none.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  return `geo:${position}?q=${position}(${label})`;
}

/** The link that searches a maps app for some text. */
export function mapsSearchLink(text: string, platform: string): string {
  const query = encodeURIComponent(cleanLine(text));
  if (platform === 'ios') return `https://maps.apple.com/?q=${query}`;
  if (platform === 'android') return `geo:0,0?q=${query}`;
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
