import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface Frame {
  opacity?: number;
  transform?: Record<string, number | string>[];
}

/** The part of Reanimated's CSS styles that the app uses. Times are in milliseconds. */
interface MotionStyle {
  animationName?: Record<string, Frame>;
  animationDuration?: number;
  animationDelay?: number;
  animationTimingFunction?: string;
  animationFillMode?: FillMode;
  animationDirection?: PlaybackDirection;
  animationIterationCount?: number | 'infinite';
  transitionDuration?: number;
}

export function cubicBezier(...points: number[]): string {
  return `cubic-bezier(${points.join()})`;
}

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

const offsetOf = (key: string): number => ({ from: 0, to: 1 })[key] ?? parseFloat(key) / 100;

function cssOf(step: Record<string, number | string>): string[] {
  return Object.entries(step).map(([name, value]) => {
    const isPoints = typeof value === 'number' && name.startsWith('translate');
    return `${name}(${value}${isPoints ? 'px' : ''})`;
  });
}

function play(element: Element, motion: MotionStyle): Animation {
  const { animationName = {}, animationIterationCount: count } = motion;
  const frames = Object.entries(animationName).map(([key, { transform, ...frame }]) => ({
    ...frame,
    ...(transform && { transform: transform.flatMap(cssOf).join(' ') }),
    offset: Math.min(Math.max(offsetOf(key), 0), 1),
  }));
  return element.animate(
    frames.sort((a, b) => a.offset - b.offset),
    {
      duration: motion.animationDuration,
      delay: motion.animationDelay,
      easing: motion.animationTimingFunction ?? 'ease',
      fill: motion.animationFillMode,
      direction: motion.animationDirection,
      iterations: count === 'infinite' ? Infinity : count,
    }
  );
}

/** Hands the same styles to the browser's compositor. The easing spans the whole animation. */
export function MotionView({ style, ...view }: ViewProps): ReactElement {
  const entries = Object.entries(StyleSheet.flatten(style) ?? {});
  const isMotion = ([name]: [string, unknown]): boolean => name.startsWith('animation');
  // As text, so that an equal animation runs on through a render.
  const motion = JSON.stringify(Object.fromEntries(entries.filter(isMotion)));
  const still: MotionStyle = Object.fromEntries(entries.filter((entry) => !isMotion(entry)));
  const glide = still.transitionDuration && { transitionDuration: `${still.transitionDuration}ms` };

  const element = useRef<View>(null);
  useLayoutEffect(() => {
    const wanted = JSON.parse(motion) as MotionStyle;
    if (!wanted.animationName) return;
    const animation = play(element.current as unknown as Element, wanted);
    // A delay counts from now, not from the first frame, which may be long in coming.
    if (wanted.animationDelay !== undefined) animation.startTime = performance.now();
    return () => animation.cancel();
  }, [motion]);
  return <View ref={element} {...view} style={{ ...still, ...glide } as ViewStyle} />;
}
