import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '~/components/kit/AboveKeyboard';
import { HeaderPattern } from '~/components/kit/HeaderPattern';
import { Text } from '~/components/kit/Text';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { scaled } from '~/theme/sizes';
import { colors, radii } from '~/theme/tokens';

import { FrameBody, type FrameBodyProps } from './FrameBody';

interface TabFrameProps extends FrameBodyProps {
  /** The screen's name, or a control that stands in its place. */
  title: ReactNode;
  /** At the end of the title's row. */
  action?: ReactNode;
  /** Under the title, still on red: a search box, for one. */
  header?: ReactNode;
}

/** The frame of a tab: a patterned red header under a white body. */
export function TabFrame({ title, action, header, ...body }: TabFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const titleRoom = useTextRoom(112);
  const isFocused = useIsFocused();
  return (
    <AboveKeyboard style={{ backgroundColor: colors.surface }}>
      {isFocused && <StatusBar style="light" />}
      <View
        className="justify-center gap-2 bg-primary px-4"
        style={{
          minHeight: scaled(104) + insets.top,
          paddingTop: insets.top + 14,
          paddingBottom: radii.sheet + 14,
        }}>
        <LinearGradient
          colors={[colors.primary, colors.primary, colors.onPrimaryTint]}
          style={StyleSheet.absoluteFill}
        />
        <HeaderPattern />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View style={titleRoom}>
            {typeof title === 'string' ? (
              <Text variant="title" tone="onDark" role="heading">
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {action}
        </View>
        {header}
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-sheet bg-surface"
        style={{ marginTop: -radii.sheet }}>
        <FrameBody {...body} />
      </View>
    </AboveKeyboard>
  );
}
