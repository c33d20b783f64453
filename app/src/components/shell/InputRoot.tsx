import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Follows gestures and the keyboard for everything inside it. */
export function InputRoot({ style, children }: ViewProps): ReactElement {
  return (
    <GestureHandlerRootView style={style}>
      {/* Most nights nobody types, so the keyboard is not loaded ahead. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
