import { sliceUnderPointer } from '@meal-decider/core/wheel/geometry';
import { landingRotation, restingAngle, slowDown, TAP_SPEED } from '@meal-decider/core/wheel/spin';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { feelTick, feelWin } from '~/utils/wheel/haptics';

import { useCalmMotion } from './useCalmMotion';
import { useHasStopped } from './useHasStopped';
import { useCountAsSpinning } from './useIsSpinning';

const MIN_TICK_GAP_MS = 45;

export interface WheelSpin {
  /** The index of the slice to stop on. */
  winner: number;
  /** When to stop, in milliseconds by this device's clock. If that is past, nothing turns. */
  stopsAt: number;
  /** Where in its slice the pointer stops, from −1 to 1. */
  drift?: number;
  /** Of the flick, in degrees a second. */
  speed?: number;
}

interface WheelMotion {
  rotation: SharedValue<number>;
  /** Where the wheel last came to rest, or is about to. */
  restsAt: number;
  hasStopped: boolean;
}

/** Turns a wheel on the UI thread. React renders when a spin starts and stops, never between. */
export function useWheelMotion(count: number, spin: WheelSpin | null | undefined): WheelMotion {
  const rotation = useSharedValue(0);
  const isCalm = useCalmMotion();
  const { winner, stopsAt, drift = 0, speed = TAP_SPEED } = spin ?? {};
  const hasStopped = useHasStopped(stopsAt);
  const restAt = winner === undefined ? undefined : restingAngle({ winner, drift }, count);
  const flight = useRef<{ restAt: number; to: number }>(undefined);
  useCountAsSpinning(stopsAt !== undefined && !hasStopped);

  useEffect(() => {
    if (restAt === undefined || stopsAt === undefined) {
      flight.current = undefined;
      cancelAnimation(rotation);
    } else if (hasStopped) {
      // The timer has the last word: whatever frames were drawn, the pointer is on the winner.
      if (flight.current) feelWin();
      flight.current = undefined;
      rotation.set(restAt);
    } else {
      const durationMs = Math.max(0, stopsAt - Date.now());
      // A corrected clock moves the moment, and the wheel carries on to the same place.
      const to =
        flight.current?.restAt === restAt
          ? flight.current.to
          : landingRotation({ from: rotation.get(), restAt, speed, durationMs });
      flight.current = { restAt, to };
      if (isCalm) return;
      rotation.set(
        withTiming(to, { duration: durationMs, easing: slowDown, reduceMotion: ReduceMotion.Never })
      );
    }
  }, [restAt, stopsAt, hasStopped, speed, isCalm, rotation]);

  const tickedAt = useSharedValue(0);
  useAnimatedReaction(
    () => rotation.get(),
    (now, before) => {
      if (before === null || count < 2) return;
      if (sliceUnderPointer(now, count) === sliceUnderPointer(before, count)) return;
      if (Date.now() - tickedAt.get() < MIN_TICK_GAP_MS) return;
      tickedAt.set(Date.now());
      scheduleOnRN(feelTick);
    },
    [count]
  );

  const [restsAt, setRestsAt] = useState(0);
  if (restAt !== undefined && restAt !== restsAt && (hasStopped || !isCalm)) setRestsAt(restAt);
  // Turning the labels repaints the wheel, which must not hold up its start.
  return { rotation, restsAt: useDeferredValue(restsAt), hasStopped };
}
