/** A tap this soon after another, and this near it, was aimed before the screen answered. */
export const SECOND_TAP = { ms: 350, px: 24 } as const;

/** Where a tap was, in the window. A press by a screen reader or a keyboard has no place. */
export interface TapPoint {
  pageX?: number;
  pageY?: number;
}
