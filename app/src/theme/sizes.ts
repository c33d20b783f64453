import { useWindowDimensions } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

import { COLUMN_WIDTH } from './tokens';

const MAX_GROWTH = 1.15;

/** A size that follows the screen. It is clamped, since a desktop window is not a phone. */
export function scaled(size: number): number {
  return Math.round(Math.min(moderateScale(size), size * MAX_GROWTH));
}

export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
