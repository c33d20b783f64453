import { SPIN_MS, type Flight } from '@meal-decider/core/wheel/flight';
import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import type {
  CSSAnimationKeyframes,
  CSSAnimationProperties,
  CSSAnimationTimingFunction,
} from 'react-native-reanimated';

import { MotionView } from '~/theme/motion';

interface InFlightProps extends ViewProps {
  flight: Flight | undefined;
  keyframes: CSSAnimationKeyframes | undefined;
  easing: CSSAnimationTimingFunction;
}

/** A view that the compositor, or a phone's UI thread, moves in step with a flight's clock. */
export function InFlight({
  flight,
  keyframes,
  easing,
  style,
  ...view
}: InFlightProps): ReactElement {
  // The clock is read once the view is mounted, since drawing a wheel takes long enough to show as
  // a lag, and only once for a flight, so that a corrected clock does not make the wheel jump.
  const [delay, setDelay] = useState<number>();
  const join = useEffectEvent(() => setDelay(flight && flight.startsAt - Date.now()));
  // eslint-disable-next-line react-hooks/set-state-in-effect -- a render may not read the clock
  useLayoutEffect(() => join(), [flight?.to]);

  const motion: CSSAnimationProperties | undefined =
    flight && keyframes && delay !== undefined
      ? {
          animationName: keyframes,
          animationDuration: SPIN_MS,
          animationDelay: delay,
          animationTimingFunction: easing,
          animationFillMode: 'both',
        }
      : undefined;
  // Expo types these properties for the web, in a way that Reanimated's own do not fit.
  return <MotionView {...view} style={[style, motion as ViewStyle]} />;
}
