import { SPIN_MS, type Flight, type Tick } from '@meal-decider/core/wheel/flight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '~/theme/tokens';

import { InFlight } from './InFlight';

const BEND_DEGREES = 22;
const LONGEST_BEND_MS = 220;

/** How far the pointer stands above a wheel of this size. */
export const pointerOverhang = (wheelSize: number): number => Math.round(wheelSize * 0.042);

/** Each passing edge pushes the pointer aside, and it springs back as the edge lets go. */
function bends({ from, to }: Flight, ticks: readonly Tick[]): CSSAnimationKeyframes {
  const frame = (ms: number, degrees: number) =>
    [
      `${((100 * ms) / SPIN_MS).toFixed(2)}%`,
      { transform: [{ rotate: `${degrees}deg` }] },
    ] as const;
  return Object.fromEntries(
    ticks.flatMap(({ afterMs }, nth) => {
      const span = Math.min(afterMs - (ticks[nth - 1]?.afterMs ?? 0), LONGEST_BEND_MS);
      return [
        frame(afterMs - span * 0.6, 0),
        frame(afterMs, Math.sign(from - to) * BEND_DEGREES),
        frame(afterMs + span * 0.3, 0),
      ];
    })
  );
}

interface PointerProps {
  wheelSize: number;
  flight?: Flight;
  ticks?: readonly Tick[];
  isInFront: boolean;
}

export function Pointer({ wheelSize, flight, ticks, isInFront }: PointerProps): ReactElement {
  const height = Math.round(wheelSize * 0.1);
  return (
    <InFlight
      testID={isInFront ? 'wheel-pointer' : undefined}
      aria-hidden
      flight={flight}
      keyframes={flight && ticks && bends(flight, ticks)}
      easing="linear"
      style={styles.pointer}>
      <Svg width={height * 0.875} height={height} viewBox="0 0 28 32">
        <Path
          d="M2 2h24L14 30z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </InFlight>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    top: 0,
    transform: [{ rotate: '0deg' }],
    transformOrigin: '50% 20%',
    pointerEvents: 'none',
  },
});
