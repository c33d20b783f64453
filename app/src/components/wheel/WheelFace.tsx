import type { Choice } from '@meal-decider/core/food/choice';
import {
  pointAt,
  sliceAngle,
  sliceTone,
  wedgePath,
  type SliceTone,
} from '@meal-decider/core/wheel/geometry';
import { wheelFrame } from '@meal-decider/core/wheel/layout';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import { FIRST_FOODS } from '@meal-decider/core/wheel/starters';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FoodPicture } from '~/components/food/FoodPicture';
import { colors } from '~/theme/tokens';

import { SliceLabel, type Owner } from './SliceLabel';

const BULBS_OF_A_COLOR = 12;
/** What an empty wheel hints at. */
const HINTS = FIRST_FOODS.map((label) => pictureFor({ label }));
const AS_IMAGE = { role: 'img' };

export interface Slice {
  id: string;
  choice: Choice;
  /** Who picked it. */
  owners?: readonly Owner[];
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
  /** The wheel's rotation at which the labels are the right way up. */
  uprightAt: number;
  /** The index of the slice that is lit. */
  winner?: number;
  isInFront: boolean;
}

/** Everything that turns. */
export const WheelFace = memo(function WheelFace({
  slices,
  size,
  uprightAt,
  winner,
  isInFront,
}: WheelFaceProps) {
  const { rim, face } = wheelFrame(size);
  const count = slices.length;
  const edge = {
    stroke: colors.surface,
    strokeWidth: size / 220,
    strokeLinejoin: 'round',
  } as const;
  const bulbGap = (Math.PI * (rim + face)) / BULBS_OF_A_COLOR;
  // The winner lights up red, since navy or blush would not stand out among faded slices.
  const toneOf = (index: number): SliceTone =>
    index === winner ? 'primary' : sliceTone(index, count);
  return (
    <>
      <Canvas size={size}>
        <Circle r={rim} fill={colors.rim} />
        {[colors.surface, colors.accent].map((color, nth) => (
          <Circle
            key={color}
            r={(rim + face) / 2}
            fill="none"
            stroke={color}
            strokeWidth={size / 75}
            strokeLinecap="round"
            strokeDasharray={[0.1, bulbGap - 0.1]}
            strokeDashoffset={(bulbGap * (1 + 2 * nth)) / 4}
          />
        ))}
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
            testID={isInFront ? 'wheel-slice' : undefined}
            accessibilityLabel={choice.label}
            d={wedgePath(sliceAngle(index, count), 360 / count, face)}
            fill={colors[toneOf(index)]}
            {...AS_IMAGE}
            {...edge}
          />
        ))}
      </Canvas>
      <View aria-hidden style={styles.layer}>
        {count === 0 && <Hints size={size} />}
        {slices.map(({ id, choice, owners }, index) => (
          <SliceLabel
            key={id}
            tone={toneOf(index)}
            {...{ choice, owners, index, count, size, uprightAt }}
          />
        ))}
      </View>
      {winner !== undefined && <WinnerGlow {...{ winner, count, size }} />}
    </>
  );
});

/** Fades every slice but the winner, and rings that one in gold. */
function WinnerGlow({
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
        <Path d={wedgePath(angle + 180, 360 - sweep, face)} fill={colors.surface} opacity={0.5} />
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
