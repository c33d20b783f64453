// The one place that knows whether the device is online and the app in front. React Query's two
// managers hold the answers, so that queries follow them too.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { currentScope } from '~/store/scope';

import { watchNetwork } from './network';

export function watchConnectivity(): void {
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

export const isOnline = (): boolean => onlineManager.isOnline();
export const isInFront = (): boolean => focusManager.isFocused();

/** Calls `catchUp` whenever the connection or the person returns, until the scope ends. */
export function onReturn(catchUp: () => unknown): void {
  for (const manager of [onlineManager, focusManager]) {
    currentScope().onEnd(manager.subscribe((isBack) => void (isBack && catchUp())));
  }
}

/** Calls `leaving` whenever the app goes out of sight, until the scope ends. */
export function onLeaving(leaving: () => unknown): void {
  currentScope().onEnd(focusManager.subscribe((isBack) => void (!isBack && leaving())));
}

/** Returns the function that stops it. */
export const onOnlineChange = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);
