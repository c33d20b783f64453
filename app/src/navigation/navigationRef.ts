import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './params';

/** Navigation for code that runs outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
