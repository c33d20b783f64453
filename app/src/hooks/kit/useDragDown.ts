import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder, Platform, type GestureResponderHandlers } from 'react-native';

const SLOP = 10;
const CLOSING_DISTANCE = 110;
/** In points per millisecond. */
const CLOSING_SPEED = 0.7;

interface DragDown {
  /** How far down the finger has taken it. */
  offset: Animated.Value;
  isDragging: boolean;
  /** For the part that can always be dragged. */
  header: GestureResponderHandlers;
  /** For content, which scrolls back to its top first. It reports to `onScrolled`. */
  body: GestureResponderHandlers;
  onScrolled(y: number): void;
}

/**
 * Lets a finger pull a sheet down to close it. It springs back unless `close` gives true.
 * React Native's own responders, since a browser opens sheets before Gesture Handler has arrived.
 */
export function useDragDown(close: () => Promise<boolean>): DragDown {
  const [isDragging, setDragging] = useState(false);
  const latestClose = useRef(close);
  useLayoutEffect(() => {
    latestClose.current = close;
  });

  // eslint-disable-next-line react-hooks/refs -- read only when a finger lifts
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const content = { y: 0 };

    async function settle(closes: boolean): Promise<void> {
      if (closes && (await latestClose.current())) return;
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver }).start(() =>
        setDragging(false)
      );
    }

    const handlers = (isFree: () => boolean): GestureResponderHandlers =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          isFree() && dy > SLOP && dy > 2 * Math.abs(dx),
        onPanResponderGrant: () => setDragging(true),
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) =>
          void settle(dy > CLOSING_DISTANCE || (dy > 2 * SLOP && vy > CLOSING_SPEED)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => void settle(false),
      }).panHandlers;

    return {
      offset,
      header: handlers(() => true),
      body: handlers(() => content.y <= 0),
      onScrolled: (y: number) => void (content.y = y),
    };
  });
  return { ...drag, isDragging };
}
