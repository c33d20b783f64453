import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A phone without a vibration motor rejects these, which is no reason to disturb a spin.
const ignore = (): void => undefined;

export function feelTick(): void {
  // Android's selection runs the motor for 50 ms, so that quick ticks would merge into a buzz.
  const tick =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  tick.catch(ignore);
}

export function feelWin(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
