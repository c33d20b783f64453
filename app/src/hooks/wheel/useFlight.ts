import { planFlight, type Flight, type WheelSpin } from '@meal-decider/core/wheel/flight';
import { restingAngle } from '@meal-decider/core/wheel/spin';
import { useMemo, useState } from 'react';

import { useCalmMotion } from './useCalmMotion';
import { useHasStopped } from './useHasStopped';

export interface WheelMotion {
  /** Where the wheel last came to rest. */
  angle: number;
  /** Its way to the winner, while it turns. Under Reduce Motion it never does. */
  flight: Flight | undefined;
  hasStopped: boolean;
}

/** The timer has the last word: whatever frames were drawn, the wheel then rests on the winner. */
export function useFlight(spin: WheelSpin | null | undefined, count: number): WheelMotion {
  const isCalm = useCalmMotion();
  const hasStopped = useHasStopped(spin?.stopsAt);
  const [restedAt, setRestedAt] = useState(0);
  const angle = spin && hasStopped ? restingAngle(spin, count) : restedAt;
  if (angle !== restedAt) setRestedAt(angle);

  const { winner, drift = 0, stopsAt = 0, speed } = spin ?? {};
  const flight = useMemo(
    () =>
      winner === undefined || hasStopped || isCalm
        ? undefined
        : planFlight({ winner, drift, stopsAt, speed }, count, angle),
    [winner, drift, stopsAt, speed, hasStopped, isCalm, count, angle]
  );
  return { angle, flight, hasStopped };
}
