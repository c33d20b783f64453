import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

// Under an opaque screen the navigator sets `display: none`. FlashList then measures every row as
// empty and draws them all, and Back lays the whole screen out again.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** A covered screen keeps its layout, but is neither painted nor reached by the keyboard. */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View className={`flex-1 bg-surface ${isCovered ? '[content-visibility:hidden]' : ''}`}>
      {children}
    </View>
  );
}
