import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

const useChangedSetting = create<{ isCalm?: boolean }>((set) => {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isCalm) => set({ isCalm }));
  return {};
});

/** Whether Reduce Motion is on now. Reanimated only knows how it was when the app started. */
export function useCalmMotion(): boolean {
  const atStart = useReducedMotion();
  return useChangedSetting(({ isCalm }) => isCalm) ?? atStart;
}
