import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** What each screen stands in. A phone's navigator puts covered screens to rest by itself. */
export const Scene: ComponentType<PropsWithChildren> = Fragment;
