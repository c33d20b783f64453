import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects these, which is no reason to disturb a spin.
const ignore = (): void => undefined;

export function feelTick(): void {
  selectionAsync().catch(ignore);
}

export function feelWin(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
