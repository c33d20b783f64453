import { useKeyboardState } from 'react-native-keyboard-controller';

export function useIsKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
