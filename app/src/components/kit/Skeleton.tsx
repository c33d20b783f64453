import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulsing bars that stand where content is loading. */
export function Skeleton({
  rows = 4,
  height = 56,
}: {
  rows?: number;
  height?: number;
}): ReactElement {
  const { t } = useTranslation('kit');
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={[{ gap: 12 }, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="rounded-field bg-line" style={{ height }} />
      ))}
    </Animated.View>
  );
}
