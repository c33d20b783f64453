import { angleOf, turnBetween } from '@meal-decider/core/wheel/geometry';
import { flickSpeed, MIN_FLICK_SPEED } from '@meal-decider/core/wheel/spin';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TapPoint } from '~/hooks/kit/secondTap';
import { useTapGuard } from '~/hooks/kit/useTapGuard';

const FLANK_SHARE = 0.27;

export interface FlickAreaProps {
  size: number;
  /** When a spin stops, what the finger had turned is taken back. */
  hasStopped: boolean;
  /** Called with a flick's speed, or with nothing for a tap. Left out, the wheel ignores touches. */
  onSpin?: (speed?: number) => void;
  children: ReactNode;
}

/**
 * Lets a finger turn the wheel. Its two flanks take a drag in any direction; up and down its
 * middle, a drag scrolls the page, which a small phone could not do otherwise.
 */
export function FlickArea({ size, hasStopped, onSpin, children }: FlickAreaProps): ReactElement {
  const rotation = useSharedValue(0);
  const dragging = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  useEffect(() => {
    if (hasStopped) rotation.set(0);
  }, [hasStopped, rotation]);

  const radius = size / 2;
  const flank = size * FLANK_SHARE;
  const isEnabled = onSpin !== undefined;
  const spin = (speed?: number): void => onSpin?.(speed);
  const lands = useTapGuard();
  const tap = (point: TapPoint): void => void (lands(point) && spin());

  /** For a view whose left edge is `left` from the wheel's. */
  const gestures = (pan: PanGesture, left: number): ComposedGesture =>
    Gesture.Race(
      pan
        .enabled(isEnabled)
        .onChange(({ x, y, changeX, changeY }) => {
          'worklet';
          const [dx, dy] = [left + x - radius, y - radius];
          const turn = turnBetween(angleOf(dx - changeX, dy - changeY), angleOf(dx, dy));
          rotation.set(rotation.get() + turn);
        })
        .onEnd(({ x, y, velocityX, velocityY }, isReleased) => {
          'worklet';
          const speed = flickSpeed(left + x - radius, y - radius, velocityX, velocityY);
          if (isReleased && Math.abs(speed) >= MIN_FLICK_SPEED) scheduleOnRN(spin, speed);
        }),
      Gesture.Tap()
        .enabled(isEnabled)
        .maxDistance(8)
        .onEnd(({ x, y, absoluteX, absoluteY }, isTap) => {
          'worklet';
          if (isTap && Math.hypot(left + x - radius, y - radius) <= radius)
            scheduleOnRN(tap, { pageX: absoluteX, pageY: absoluteY });
        })
    );
  const sideways = Gesture.Pan()
    .withTestId('wheel-flick')
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16]);

  return (
    <View style={{ width: size, height: size }}>
      <GestureDetector gesture={gestures(sideways, 0)} touchAction="pan-y">
        <View collapsable={false}>
          <Animated.View style={dragging}>{children}</Animated.View>
        </View>
      </GestureDetector>
      {isEnabled &&
        [0, size - flank].map((left) => (
          <GestureDetector key={left} gesture={gestures(Gesture.Pan().minDistance(5), left)}>
            <View
              collapsable={false}
              style={{
                position: 'absolute',
                left,
                top: size * 0.12,
                bottom: size * 0.12,
                width: flank,
              }}
            />
          </GestureDetector>
        ))}
    </View>
  );
}
