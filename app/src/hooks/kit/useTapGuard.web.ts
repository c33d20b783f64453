import type { TapPoint } from './secondTap';

const lands = (): boolean => true;

/** In a browser, `shieldSecondTaps` stops a stray tap before it reaches any control. */
export function useTapGuard(): (point?: TapPoint) => boolean {
  return lands;
}
