import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';

import { navigationRef } from './navigationRef';

// Under an opaque screen the navigator sets `display: none`. FlashList then measures every row as
// empty and draws them all, and Back lays the whole screen out again.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** A covered screen keeps its layout, but is neither painted nor reached by the keyboard. */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const isCovered = !useIsFocused();
  const { name } = useRoute();
  // A screen above the tabs is white anyway, so its tap is answered before any of it is built.
  const isAboveTabs = useNavigation().getState()?.type === 'stack' && name !== 'Tabs';
  const [opensLater] = useState(() => navigationRef.isReady());
  return (
    <View className={`flex-1 bg-surface ${isCovered ? '[content-visibility:hidden]' : ''}`}>
      {isAboveTabs && opensLater ? <AfterPaint>{children}</AfterPaint> : children}
    </View>
  );
}
