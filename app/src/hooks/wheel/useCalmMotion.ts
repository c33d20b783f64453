import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useReducedMotion } from '~/theme/motion';
import { once } from '~/utils/once';

const changedSetting = once(() =>
  createStore<{ isCalm?: boolean }>((set) => {
    AccessibilityInfo.addEventListener('reduceMotionChanged', (isCalm) => set({ isCalm }));
    return {};
  })
);

/** Whether Reduce Motion is on now. Reanimated only knows how it was when the app started. */
export function useCalmMotion(): boolean {
  const atStart = useReducedMotion();
  return useStore(changedSetting(), ({ isCalm }) => isCalm) ?? atStart;
}
