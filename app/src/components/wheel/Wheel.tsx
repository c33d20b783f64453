import { SLOWING_CURVE, type Flight, type Tick } from '@meal-decider/core/wheel/flight';
import { wheelFrame } from '@meal-decider/core/wheel/layout';
import Utensils from 'lucide-react-native/icons/utensils';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { cubicBezier } from '~/theme/motion';
import { colors } from '~/theme/tokens';

import { InFlight } from './InFlight';
import { Pointer, pointerOverhang } from './Pointer';
import { WheelFace, type Slice } from './WheelFace';

const SLOWING = cubicBezier(...SLOWING_CURVE);
// Gives the face its own layer in a browser, so that setting off does not repaint it.
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

const turnedTo = (angle: number): { transform: { rotate: string }[] } => ({
  transform: [{ rotate: `${angle}deg` }],
});

interface WheelProps {
  slices: readonly Slice[];
  /** The diameter. The pointer stands a little above it. */
  size: number;
  /** Its rotation at rest. */
  angle: number;
  flight?: Flight;
  /** Given with a flight, the pointer bends at each. */
  ticks?: readonly Tick[];
  /** The rotation at which the labels are the right way up; by default, `angle`. */
  uprightAt?: number;
  /** The index of the slice to light. */
  winner?: number;
  /** Behind another wheel, it is hidden from screen readers and carries no test ids. */
  isCovered?: boolean;
  /** Puts something around the face, under the hub and the pointer. */
  wrapFace?: (face: ReactNode) => ReactNode;
}

/** The drawn wheel. It shows a spin that was decided elsewhere, and decides nothing itself. */
export function Wheel({
  slices,
  size,
  angle,
  flight,
  ticks,
  uprightAt = angle,
  winner,
  isCovered,
  wrapFace = (face) => face,
}: WheelProps): ReactElement {
  const { t } = useTranslation('wheel');
  const { hub } = wheelFrame(size);
  const count = slices.length;
  const labels = slices.map(({ choice }) => choice.label).join(', ');
  const isInFront = !isCovered;
  // Turning the labels repaints the face, which must not hold up a start or a result.
  const shownUprightAt = useDeferredValue(uprightAt);

  return (
    <View
      // A phone reads the wheel in one breath; a browser steps through its slices.
      accessible={Platform.OS !== 'web'}
      role="group"
      aria-hidden={isCovered}
      aria-label={count === 0 ? t('emptyWheel') : t('wheelOf', { count, labels })}
      style={[styles.stand, { paddingTop: pointerOverhang(size) }]}>
      <View style={{ width: size, height: size }}>
        <View style={[styles.shadow, { borderRadius: size / 2 }]} />
        {/* A turned square is wider than its circle, and would make the page scroll. */}
        <View style={styles.clip}>
          {wrapFace(
            <InFlight
              testID={isInFront ? 'wheel-face' : undefined}
              flight={flight}
              keyframes={flight && { from: turnedTo(flight.from), to: turnedTo(flight.to) }}
              easing={SLOWING}
              style={[OWN_LAYER, turnedTo(angle)]}>
              <WheelFace uprightAt={shownUprightAt} {...{ slices, size, winner, isInFront }} />
            </InFlight>
          )}
        </View>
        <View
          style={[styles.hub, { inset: size / 2 - hub, borderRadius: hub, borderWidth: hub / 7 }]}>
          <Icon icon={Utensils} size={hub * 0.9} tone="primary" />
        </View>
      </View>
      <Pointer wheelSize={size} flight={ticks && flight} ticks={ticks} isInFront={isInFront} />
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
    pointerEvents: 'none',
  },
});
