import { useKeyboardTop } from './useKeyboardTop';

export function useIsKeyboardOpen(): boolean {
  return useKeyboardTop() !== undefined;
}
