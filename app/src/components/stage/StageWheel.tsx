import type { Tick, WheelSpin } from '@meal-decider/core/wheel/flight';
import { restingAngle } from '@meal-decider/core/wheel/spin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '~/components/kit/Text';
import { pointerOverhang } from '~/components/wheel/Pointer';
import { Wheel } from '~/components/wheel/Wheel';
import type { Slice } from '~/components/wheel/WheelFace';
import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';
import type { WheelMotion } from '~/hooks/wheel/useFlight';
import { MotionView } from '~/theme/motion';
import { useColumnWidth } from '~/theme/sizes';

import { Ticker } from './Ticker';

const MARGIN = 14;
const MIN_SIZE = 200;
const STATUS_HEIGHT = 48;
/** The title, the status, the name under the pointer and the sound button. */
const HEIGHT_OF_THE_REST = 262;
const GLIDE = { transitionProperty: 'transform', transitionDuration: 240 } as const;

interface StageWheelProps extends WheelMotion {
  ticks: readonly Tick[] | undefined;
  slices: readonly Slice[];
  spin: WheelSpin;
  status: string;
}

/** Fills the screen while it turns, and then shrinks into whatever room the result leaves it. */
export function StageWheel({
  slices,
  spin,
  status,
  angle,
  flight,
  ticks,
  hasStopped,
}: StageWheelProps): ReactElement {
  const count = slices.length;
  const isCalm = useCalmMotion();

  const insets = useSafeAreaInsets();
  const tallest = useWindowDimensions().height - insets.top - insets.bottom - HEIGHT_OF_THE_REST;
  const size = Math.floor(Math.min(useColumnWidth() - 2 * MARGIN, Math.max(tallest, MIN_SIZE)));
  const height = size + pointerOverhang(size);
  const lead = Math.max(0, Math.round((tallest - height) * 0.16));

  const [room, setRoom] = useState(Infinity);
  const scale = hasStopped ? Math.min(1, (room - MARGIN) / height) : 1;
  const spare = (room - MARGIN - height * scale) / 2;
  const top = Math.min(lead + STATUS_HEIGHT, hasStopped ? spare : Infinity);

  return (
    <View style={styles.arena} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {!hasStopped && (
        <Text
          role="status"
          variant="title"
          tone="onDark"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="absolute w-full px-4 text-center web:!text-[length:min(1.375rem,28px)]"
          style={{ top: lead }}>
          {status}
        </Text>
      )}
      <MotionView
        style={[styles.wheel, { transform: [{ translateY: top }, { scale }] }, !isCalm && GLIDE]}>
        <Wheel
          {...{ slices, size, angle, flight, ticks }}
          uprightAt={flight && restingAngle(spin, count)}
          winner={hasStopped ? spin.winner : undefined}
        />
      </MotionView>
      {flight && ticks && (
        <View className="absolute w-full" style={{ top: top + height + 16 + lead / 2 }}>
          <Ticker {...{ slices, flight, ticks }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arena: { flex: 1 },
  wheel: { position: 'absolute', top: 0, width: '100%', transformOrigin: '50% 0%' },
});
