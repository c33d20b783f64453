import type { Choice } from '@meal-decider/core/food/choice';
import { pointAt, sliceAngle, sliceTone, wedgePath } from '@meal-decider/core/wheel/geometry';
import { wheelFrame } from '@meal-decider/core/wheel/layout';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FoodPicture } from '~/components/food/FoodPicture';
import { colors } from '~/theme/tokens';

import { SliceLabel } from './SliceLabel';

const BULBS = Array.from({ length: 24 }, (_, bulb) => sliceAngle(bulb + 0.5, 24));
/** What an empty wheel hints at. */
const HINTS = ['taco', 'sushi', 'pizza', 'steaming-bowl', 'green-salad', 'hamburger'] as const;
const AS_IMAGE = { role: 'img' };

export interface Slice {
  id: string;
  choice: Choice;
}

function Canvas({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {children}
    </Svg>
  );
}

function Hints({ size }: { size: number }): ReactElement[] {
  const width = size * 0.14;
  return HINTS.map((hint, index) => {
    const { x, y } = pointAt(sliceAngle(index, HINTS.length), size * 0.3);
    const corner = (size - width) / 2;
    return (
      <View
        key={hint}
        className="absolute opacity-40"
        style={{ left: corner + x, top: corner + y }}>
        <FoodPicture picture={hint} size={width} />
      </View>
    );
  });
}

interface WheelFaceProps {
  slices: readonly Slice[];
  size: number;
  restsAt: number;
}

/** Everything that turns. */
export const WheelFace = memo(function WheelFace({ slices, size, restsAt }: WheelFaceProps) {
  const { rim, face } = wheelFrame(size);
  const count = slices.length;
  const edge = {
    stroke: colors.surface,
    strokeWidth: size / 220,
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <Canvas size={size}>
        <Circle r={rim} fill={colors.ink} />
        {BULBS.map((angle, bulb) => {
          const { x, y } = pointAt(angle, (rim + face) / 2);
          return (
            <Circle
              key={angle}
              cx={x}
              cy={y}
              r={size / 150}
              fill={bulb % 2 ? colors.accent : colors.surface}
            />
          );
        })}
        {count === 0 &&
          HINTS.map((hint, index) => (
            <Path
              key={hint}
              d={wedgePath(sliceAngle(index, HINTS.length), 360 / HINTS.length, face)}
              fill={index % 2 ? colors.accentTint : colors.primaryTint}
              {...edge}
            />
          ))}
        {slices.map(({ id, choice }, index) => (
          <Path
            key={id}
            testID="wheel-slice"
            accessibilityLabel={choice.label}
            d={wedgePath(sliceAngle(index, count), 360 / count, face)}
            fill={colors[sliceTone(index, count)]}
            {...AS_IMAGE}
            {...edge}
          />
        ))}
      </Canvas>
      <View aria-hidden style={styles.layer}>
        {count === 0 && <Hints size={size} />}
        {slices.map(({ id, choice }, index) => (
          <SliceLabel key={id} {...{ choice, index, count, size, restsAt }} />
        ))}
      </View>
    </>
  );
});

/** Fades every slice but the winner, and rings that one in gold. */
export function WinnerGlow({
  winner,
  count,
  size,
}: {
  winner: number;
  count: number;
  size: number;
}): ReactElement {
  const { face } = wheelFrame(size);
  const angle = sliceAngle(winner, count);
  const sweep = 360 / count;
  return (
    <View aria-hidden testID="wheel-winner" style={styles.layer}>
      <Canvas size={size}>
        <Path d={wedgePath(angle + 180, 360 - sweep, face)} fill={colors.surface} opacity={0.6} />
        <Path
          d={wedgePath(angle, sweep, face)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={size / 90}
          strokeLinejoin="round"
        />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
