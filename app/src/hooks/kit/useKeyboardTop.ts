import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

import { once } from '~/utils/once';

// Only iOS tells of the keyboard before it moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

const keyboard = once(() =>
  createStore<{ top?: number }>((set) => {
    const follow = (event: KeyboardEvent, top?: number): void => {
      Keyboard.scheduleLayoutAnimation(event);
      set({ top });
    };
    // With Prefer Cross-Fade Transitions on, iOS reports a keyboard that is leaving as at 0.
    Keyboard.addListener(`keyboard${WHEN}Show`, (event) =>
      follow(event, event.endCoordinates.screenY || undefined)
    );
    Keyboard.addListener(`keyboard${WHEN}Hide`, (event) => follow(event));
    return {};
  })
);

/** How far down the window the keyboard starts; undefined while there is none. */
export function useKeyboardTop(): number | undefined {
  return useStore(keyboard(), ({ top }) => top);
}
