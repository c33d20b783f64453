import { configure } from '@testing-library/react-native';

import '~/localization';

require('react-native-reanimated').setUpTests();
// A screen's first import compiles it, which a cold cache on a busy machine makes slow.
configure({ asyncUtilTimeout: 60_000 });

// Native modules have no implementation under Jest; each stands in as simply as it can.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('expo-audio', () => {
  const { useState } = require('react');
  const newPlayer = () => ({ currentTime: 0, seekTo: async () => undefined, play: jest.fn() });
  return {
    setAudioModeAsync: jest.fn(async () => undefined),
    useAudioPlayer: jest.fn(() => useState(newPlayer)[0]),
    useAudioPlayerStatus: () => ({ isLoaded: true }),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (target) => require('node:crypto').getRandomValues(target),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'notice'),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
}));

// The app runs until the phone ends it. Its timers must stop with the test file, or they fire
// into the next one.
const timers = new Set();
let isOver = false;
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    if (isOver) clearTimeout(timer);
    else timers.add(timer);
    return timer;
  };
}
afterAll(() => {
  isOver = true;
  timers.forEach((timer) => clearTimeout(timer));
});
