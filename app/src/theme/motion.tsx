import Animated from 'react-native-reanimated';

export { cubicBezier, useReducedMotion } from 'react-native-reanimated';

/**
 * A view whose style may hold Reanimated's CSS animations and transitions. What the Wheel tab
 * shows uses this, so that a browser can open it before Reanimated has arrived.
 */
export const MotionView = Animated.View;
