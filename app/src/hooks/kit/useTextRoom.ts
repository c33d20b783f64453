import { Platform, useWindowDimensions, type DimensionValue, type FlexStyle } from 'react-native';

const REM = 16;
const MAX_TEXT_SCALE = 2;

/**
 * The style of a text's box in a wrapping row. What stands beside it drops to the next line once
 * the box has less room than `points` at the default text size, or more at a larger one.
 */
export function useTextRoom(points: number): FlexStyle {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  // A browser's text size changes rem, and a phone's the font scale.
  const flexBasis =
    Platform.OS === 'web' ? (`${points / REM}rem` as DimensionValue) : points * scale;
  // Yoga ignores the basis of a lone child that both grows and shrinks.
  return { flexBasis, flexGrow: 1, flexShrink: 0, minWidth: 0, maxWidth: '100%' };
}
