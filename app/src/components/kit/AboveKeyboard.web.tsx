import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useKeyboardTop } from '~/hooks/kit/useKeyboardTop';

import type { AboveKeyboardProps } from './AboveKeyboard';

export function AboveKeyboard({ inset = 0, style, children }: AboveKeyboardProps): ReactElement {
  const [height, setHeight] = useState(0);
  const covered = height - (useKeyboardTop() ?? height);
  return (
    <View
      style={[style, { flex: 1, paddingBottom: Math.max(inset, covered) }]}
      onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height)}>
      {children}
    </View>
  );
}
