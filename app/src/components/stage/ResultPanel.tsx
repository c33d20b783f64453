import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MotionView } from '~/theme/motion';
import { colors, radii } from '~/theme/tokens';

/** The rest of the screen stays the wheel's, however much a result has to say. */
const MAX_SHARE = 0.6;
const RISE = {
  animationName: { from: { transform: [{ translateY: 120 }] } },
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
} as const;

/** The white foot of the stage, which scrolls where the result needs more room. */
export function ResultPanel({
  rises,
  children,
}: {
  rises: boolean;
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_SHARE;
  const content = useRef<View>(null);
  // A keyboard carries on from the result, whatever it had reached while the wheel turned.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    (content.current as unknown as HTMLElement | null)?.focus({ preventScroll: true });
  }, []);

  return (
    <MotionView testID="result-panel" style={[styles.panel, { maxHeight }, rises && RISE]}>
      <ScrollView>
        <View
          ref={content}
          tabIndex={-1}
          className="gap-3 px-5 pt-5 web:outline-none"
          style={{ paddingBottom: bottom + 20 }}>
          {children}
        </View>
      </ScrollView>
    </MotionView>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
});
