import type { GestureResponderEvent } from 'react-native';

import { useRunOnce } from './useRunOnce';
import { useTapGuard } from './useTapGuard';

/** The press handler of a control called `name`: no stray second tap, and one run at a time. */
export function usePress(
  onPress: (() => unknown) | undefined,
  name?: string
): (event?: GestureResponderEvent) => void {
  const lands = useTapGuard(name);
  const run = useRunOnce(onPress);
  return (event) => {
    if (lands(event?.nativeEvent)) run();
  };
}
