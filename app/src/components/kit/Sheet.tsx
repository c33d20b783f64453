import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { askToDiscard } from '~/hooks/kit/useDiscardGuard';
import { useDragDown } from '~/hooks/kit/useDragDown';
import { useIsKeyboardOpen } from '~/hooks/kit/useIsKeyboardOpen';
import { usePress } from '~/hooks/kit/usePress';
import { MotionView, useReducedMotion } from '~/theme/motion';
import { cardShadow, colors, COLUMN_WIDTH, radii } from '~/theme/tokens';

import { AboveKeyboard } from './AboveKeyboard';
import { AfterPaint } from './AfterPaint';
import { IconButton } from './IconButton';
import { KeyboardOpener } from './KeyboardOpener';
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
}

const RISE = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

/** A bottom sheet, open for as long as it is rendered. Dragging it down closes it. */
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
}: SheetProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardOpen() ? 0 : insets.bottom;

  const isCalm = useReducedMotion();

  async function close(): Promise<boolean> {
    const closes = !hasDraft || (await askToDiscard());
    if (closes) onClose();
    return closes;
  }
  const drag = useDragDown(close);
  const pressScrim = usePress(close);

  return (
    <Layer label={title} onClose={close}>
      {/* Not focusable: keyboards and screen readers have the Close button. */}
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={pressScrim}
      />
      {opensKeyboard && <KeyboardOpener />}
      <AfterPaint>
        <AboveKeyboard style={[styles.floor, { paddingTop: insets.top + 24 }]}>
          <NoticeDock />
          <MotionView style={[styles.slot, tall && styles.tall, !isCalm && RISE]}>
            <Animated.View
              {...(scroll && drag.body)}
              style={[
                styles.sheet,
                { paddingBottom, transform: [{ translateY: drag.offset }] },
                // A browser would end a drag that began on a button with a click on it.
                drag.isDragging && styles.untouchable,
              ]}>
              <View {...drag.header} className="web:touch-none web:select-none">
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-line" />
                {!bare && (
                  <View className="min-h-11 justify-center pe-14 ps-5">
                    <Text variant="heading" role="heading" aria-level={2}>
                      {title}
                    </Text>
                  </View>
                )}
              </View>
              <IconButton
                icon={X}
                label={t('close')}
                onPress={close}
                className="absolute end-2 top-3 z-10"
              />
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  bounces={false}
                  scrollEventThrottle={32}
                  onScroll={({ nativeEvent }) => drag.onScrolled(nativeEvent.contentOffset.y)}
                  contentContainerClassName={`gap-3 px-5 pb-5 ${bare ? 'pt-2' : 'pt-1'}`}>
                  {children}
                </ScrollView>
              ) : (
                <View className="shrink grow gap-3 px-5 pt-1">{children}</View>
              )}
              {footer ? <View className="gap-2 px-5 pb-5 pt-2">{footer}</View> : null}
            </Animated.View>
          </MotionView>
        </AboveKeyboard>
      </AfterPaint>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  floor: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    overflow: 'hidden',
  },
  slot: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  untouchable: { pointerEvents: 'box-only' },
  sheet: {
    flexShrink: 1,
    flexGrow: 1,
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: cardShadow,
  },
  tall: { height: '92%' },
});
