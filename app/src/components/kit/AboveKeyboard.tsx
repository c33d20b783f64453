import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useKeyboardTop } from '~/hooks/kit/useKeyboardTop';

interface AboveKeyboardProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Kept clear at the bottom while the keyboard does not cover it. */
  inset?: number;
}

/**
 * Keeps its content clear of the keyboard. It must start at the top of the window. React Native's
 * `KeyboardAvoidingView` would miss a keyboard that was open before it mounted.
 */
export function AboveKeyboard({ inset = 0, style, children }: AboveKeyboardProps): ReactElement {
  const [height, setHeight] = useState(0);
  const covered = height - (useKeyboardTop() ?? height);
  return (
    <View
      testID="above-keyboard"
      style={[style, { flex: 1, paddingBottom: Math.max(inset, covered) }]}
      onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height)}>
      {children}
    </View>
  );
}
