import type { WheelSpin } from '@meal-decider/core/wheel/flight';
import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useFlight } from '~/hooks/wheel/useFlight';

import { FlickArea } from './FlickArea';
import { Wheel } from './Wheel';
import type { Slice } from './WheelFace';

export type { Slice, WheelSpin };

interface DecisionWheelProps {
  slices: readonly Slice[];
  size: number;
  /** It turns until the stage covers it, and afterwards rests where the stage's wheel did. */
  spin?: WheelSpin | null;
  isCovered?: boolean;
  /** Lets a tap or a flick ask for a spin; a flick passes its speed. */
  onSpin?: (speed?: number) => void;
}

/** A wheel on a page, which a finger can turn. */
export function DecisionWheel({
  slices,
  size,
  spin,
  isCovered,
  onSpin,
}: DecisionWheelProps): ReactElement {
  const { angle, flight, hasStopped } = useFlight(spin, slices.length);
  const dragged = useSharedValue(0);
  const dragging = useAnimatedStyle(() => ({ transform: [{ rotate: `${dragged.get()}deg` }] }));
  useEffect(() => {
    if (hasStopped) dragged.set(0);
  }, [hasStopped, dragged]);

  return (
    <Wheel
      {...{ slices, size, angle, isCovered }}
      flight={isCovered ? undefined : flight}
      wrapFace={(face) => (
        <FlickArea size={size} rotation={dragged} onSpin={onSpin}>
          <Animated.View style={dragging}>{face}</Animated.View>
        </FlickArea>
      )}
    />
  );
}
