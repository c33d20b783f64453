import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotionView } from '~/theme/motion';
import { colors } from '~/theme/tokens';

const FALL_MS = 2600;
const COLORS = [colors.primary, colors.accent, colors.surface, colors.accent];
const STEPS = [0, 0.03, 0.08, 0.15, 0.25, 0.4, 0.6, 0.8, 1];
/** The room that a burst takes, in points. */
const WIDTH = 420;
const HEIGHT = 700;

// Multiples of an irrational number scatter evenly, with none of the clumps that chance makes.
const scatter = (index: number, root: number): number => (index * Math.sqrt(root)) % 1;

const PIECES = Array.from({ length: 32 }, (_, index) => {
  const across = scatter(index, 2) - 0.5;
  const lift = 0.05 + scatter(index, 3) * 0.25;
  const fall = 0.35 + scatter(index, 7) * 0.45;
  const turns = scatter(index, 11) * 6 - 3;
  const frames = STEPS.map((time) => {
    const burst = 1 - Math.exp(-9 * time);
    const transform = [
      { translateX: across * WIDTH * burst + Math.sin(time * turns * 5) * 10 },
      { translateY: (fall * time ** 1.5 - lift * burst) * HEIGHT },
      { rotate: `${turns * time * 360}deg` },
    ];
    return [`${time * 100}%`, { opacity: time > 0 && time < 1 ? 1 : 0, transform }] as const;
  });
  return {
    backgroundColor: COLORS[index % COLORS.length],
    animationName: Object.fromEntries(frames),
    animationDuration: FALL_MS,
    animationTimingFunction: 'linear',
  } as const;
});

/** One burst over its parent when it mounts. */
export function Confetti(): ReactElement {
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {PIECES.map((piece, index) => (
        <MotionView key={index} style={[styles.piece, piece]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: '28%',
    start: '50%',
    width: 6,
    height: 11,
    borderRadius: 3,
    opacity: 0,
  },
});
