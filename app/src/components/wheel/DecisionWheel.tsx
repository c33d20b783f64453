import type { WheelSpin } from '@meal-decider/core/wheel/flight';
import { useDeferredValue, type ReactElement } from 'react';

import { useIsInFront } from '~/hooks/kit/layers';
import { useFlight } from '~/hooks/wheel/useFlight';

import { TouchableFace } from './TouchableFace';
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
  // Deferred, so that leaving the screen does not wait for the wheel to be redrawn.
  const isOnFrontScreen = useDeferredValue(useIsInFront());

  return (
    <Wheel
      {...{ slices, size, angle }}
      isCovered={isCovered || !isOnFrontScreen}
      flight={isCovered ? undefined : flight}
      wrapFace={(face) => <TouchableFace {...{ size, hasStopped, onSpin }}>{face}</TouchableFace>}
    />
  );
}
