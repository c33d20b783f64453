import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface AboveKeyboardProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Kept clear at the bottom while the keyboard does not cover it. */
  inset?: number;
}

/** Keeps its content clear of the keyboard. It must start at the top of the window. */
export function AboveKeyboard({ inset = 0, style, children }: AboveKeyboardProps): ReactElement {
  return (
    <KeyboardAvoidingView
      testID="above-keyboard"
      behavior="padding"
      keyboardVerticalOffset={-inset}
      style={[style, { flex: 1 }]}>
      {children}
      <View style={{ height: inset }} />
    </KeyboardAvoidingView>
  );
}
