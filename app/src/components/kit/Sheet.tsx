import X from 'lucide-react-native/icons/x';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { askToDiscard } from '~/hooks/kit/useDiscardGuard';
import { useKeyboardTop } from '~/hooks/kit/useKeyboardTop';
import { usePress } from '~/hooks/kit/usePress';
import { cardShadow, colors, COLUMN_WIDTH, radii } from '~/theme/tokens';

import { AboveKeyboard } from './AboveKeyboard';
import { AfterPaint } from './AfterPaint';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { NoticeDock } from './NoticeDock';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Whether it holds unsaved input, in which case closing it asks first. */
  hasDraft?: boolean;
  /** Set where a field takes the focus: Safari raises the keyboard only within the tap. */
  opensKeyboard?: boolean;
  /** Keeps the title for screen readers only. */
  bare?: boolean;
  /** Takes most of the screen whatever it holds, so that a search's results do not move it. */
  tall?: boolean;
  /** False where the content scrolls by itself. */
  scroll?: boolean;
  /** Drawn over the dimmed screen and behind the sheet. */
  backdrop?: ReactNode;
}

function Rising({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const drop = useSharedValue(80);
  useEffect(() => {
    drop.set(withTiming(0, { duration: 200, easing: Easing.out(Easing.cubic) }));
  }, [drop]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return <Animated.View style={[style, rise]}>{children}</Animated.View>;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  hasDraft,
  opensKeyboard,
  bare,
  tall,
  scroll = true,
  backdrop,
}: SheetProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardTop() ? 0 : insets.bottom;

  async function close(): Promise<void> {
    if (!hasDraft || (await askToDiscard())) onClose();
  }
  const pressScrim = usePress(close);
  const Panel = opensKeyboard ? Fragment : AfterPaint;

  return (
    <Layer label={title} onClose={close}>
      {/* Not focusable: keyboards and screen readers have the Close button. */}
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressScrim}
      />
      <Panel>
        <View style={styles.backdrop}>{backdrop}</View>
        <AboveKeyboard style={[styles.floor, { paddingTop: insets.top + 24 }]}>
          <NoticeDock />
          <Rising style={[styles.sheet, tall && styles.tall, { paddingBottom }]}>
            <View
              className={
                bare ? 'absolute end-2 top-2 z-10' : 'flex-row items-center pe-2 ps-5 pt-3'
              }>
              {!bare && (
                <Text variant="heading" role="heading" aria-level={2} className="min-w-0 flex-1">
                  {title}
                </Text>
              )}
              <IconButton icon={X} label={t('close')} onPress={close} />
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`gap-3 px-5 pb-5 ${bare ? 'pt-5' : 'pt-1'}`}>
                {children}
              </ScrollView>
            ) : (
              <View className="shrink grow gap-3 px-5 pt-1">{children}</View>
            )}
            {footer ? <View className="gap-2 px-5 pb-5 pt-2">{footer}</View> : null}
          </Rising>
        </AboveKeyboard>
      </Panel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
  floor: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: cardShadow,
  },
  tall: { height: '92%' },
});
