import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';
import { useColumnWidth } from '~/theme/sizes';
import { colors } from '~/theme/tokens';

const FALL_MS = 2600;
const COLORS = [colors.primary, colors.accent, colors.ink, colors.surface, colors.accent];

// Multiples of an irrational number scatter evenly, with none of the clumps that chance makes.
const scatter = (index: number, root: number): number => (index * Math.sqrt(root)) % 1;

const PIECES = Array.from({ length: 44 }, (_, index) => ({
  color: COLORS[index % COLORS.length],
  across: scatter(index, 2) - 0.5,
  lift: 0.05 + scatter(index, 3) * 0.3,
  fall: 0.35 + scatter(index, 7) * 0.45,
  turns: scatter(index, 11) * 6 - 3,
}));

interface PieceProps {
  piece: (typeof PIECES)[number];
  time: SharedValue<number>;
  width: number;
  height: number;
}

function Piece({
  piece: { color, across, lift, fall, turns },
  time,
  width,
  height,
}: PieceProps): ReactElement {
  const flying = useAnimatedStyle(() => {
    const now = time.get();
    const burst = 1 - Math.exp(-9 * now);
    return {
      opacity: interpolate(now, [0, 0.03, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: across * width * 1.05 * burst + Math.sin(now * turns * 5) * 10 },
        { translateY: (fall * now ** 1.5 - lift * burst) * height },
        { rotate: `${turns * now * 360}deg` },
        { scaleY: 0.65 + 0.35 * Math.cos(now * turns * 14) },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flying]} />;
}

/** One burst over its parent when it mounts; nothing under Reduce Motion. */
export function Confetti(): ReactElement | null {
  const width = useColumnWidth();
  const { height } = useWindowDimensions();
  const isCalm = useCalmMotion();
  const time = useSharedValue(0);
  useEffect(() => {
    if (isCalm) return;
    time.set(
      withTiming(1, { duration: FALL_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
    );
  }, [isCalm, time]);

  if (isCalm) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {PIECES.map((piece, index) => (
        <Piece key={index} {...{ piece, time, width, height }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '32%', start: '50%', width: 7, height: 12, borderRadius: 2 },
});
