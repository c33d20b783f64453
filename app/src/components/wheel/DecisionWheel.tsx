import { wheelFrame } from '@meal-decider/core/wheel/layout';
import { pointerBend } from '@meal-decider/core/wheel/spin';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '~/components/kit/Icon';
import { useWheelMotion, type WheelSpin } from '~/hooks/wheel/useWheelMotion';
import { colors } from '~/theme/tokens';

import { FlickArea } from './FlickArea';
import { WheelFace, WinnerGlow, type Slice } from './WheelFace';

export type { Slice, WheelSpin };

const MAX_BEND_DEGREES = 24;
// Gives a turning part its own layer in a browser, so that no frame repaints it.
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

interface DecisionWheelProps {
  slices: readonly Slice[];
  /** The diameter. The pointer stands a little above it. */
  size: number;
  spin?: WheelSpin | null;
  /** Lets a tap or a flick ask for a spin; a flick passes its speed. */
  onSpin?: (speed?: number) => void;
}

/** The drawn wheel. It shows a spin that was decided elsewhere, and decides nothing itself. */
export function DecisionWheel({ slices, size, spin, onSpin }: DecisionWheelProps): ReactElement {
  const { t } = useTranslation('wheel');
  const count = slices.length;
  const { rotation, restsAt, hasStopped } = useWheelMotion(count, spin);
  const { hub } = wheelFrame(size);
  const pointer = Math.round(size * 0.1);
  const overhang = Math.round(pointer * 0.42);
  const bendsTo = (spin?.speed ?? 1) < 0 ? MAX_BEND_DEGREES : -MAX_BEND_DEGREES;

  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const ticking = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pointerBend(rotation.get(), count) * bendsTo}deg` }],
  }));

  const labels = slices.map(({ choice }) => choice.label).join(', ');
  return (
    <View
      // A phone reads the wheel in one breath; a browser steps through its slices.
      accessible={Platform.OS !== 'web'}
      role="group"
      aria-label={count === 0 ? t('emptyWheel') : t('wheelOf', { count, labels })}
      style={[styles.stand, { paddingTop: overhang }]}>
      <FlickArea size={size} rotation={rotation} onSpin={onSpin}>
        <View style={[styles.shadow, { borderRadius: size / 2 }]} />
        {/* A turned square is wider than its circle, and would make the page scroll. */}
        <View style={styles.clip}>
          <Animated.View testID="wheel-face" style={[OWN_LAYER, turning]}>
            <WheelFace slices={slices} size={size} restsAt={restsAt} />
            {spin && hasStopped && <WinnerGlow winner={spin.winner} count={count} size={size} />}
          </Animated.View>
        </View>
        <View
          style={[styles.hub, { inset: size / 2 - hub, borderRadius: hub, borderWidth: hub / 7 }]}>
          <Icon icon={Utensils} size={hub * 0.9} tone="primary" />
        </View>
      </FlickArea>
      <Animated.View
        testID="wheel-pointer"
        aria-hidden
        style={[styles.pointer, OWN_LAYER, ticking]}>
        <Svg width={pointer * 0.875} height={pointer} viewBox="0 0 28 32">
          <Path
            d="M2 2h24L14 30z"
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone set to a right-to-left language would mirror the labels, but not their slices.
  stand: {
    alignSelf: 'center',
    alignItems: 'center',
    ...Platform.select({ native: { direction: 'ltr' as const } }),
  },
  shadow: { ...StyleSheet.absoluteFill, boxShadow: '0 6px 18px rgba(23, 33, 58, 0.2)' },
  clip: { overflow: 'hidden' },
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.ink,
  },
  pointer: { position: 'absolute', top: 0, transformOrigin: '50% 20%', pointerEvents: 'none' },
});
