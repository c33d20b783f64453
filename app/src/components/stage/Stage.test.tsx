import { sliceUnderPointer } from '@meal-decider/core/wheel/geometry';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';

import { Stage } from './Stage';

jest.mock('~/hooks/wheel/useCalmMotion');
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const SLICES = ['Tacos', '寿司', 'كبسة', '🍕 night', 'Dal'].map((label, index) => ({
  id: label,
  choice: { kind: 'text', label },
  owners: [{ name: 'ABCDE'[index] }],
}));
const HIDDEN = { includeHiddenElements: true };
const onClose = jest.fn();

function show(winner, stopsInMs) {
  const { choice, owners } = SLICES[winner];
  render(
    <PaperProvider>
      <Stage
        title="Home"
        slices={SLICES}
        spin={{ winner, drift: 1, stopsAt: Date.now() + stopsInMs }}
        verdict={{ choice, caption: 'Dana wins', winners: owners }}
        onClose={onClose}
      />
    </PaperProvider>
  );
}
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const rotation = () =>
  parseFloat(StyleSheet.flatten(screen.getByTestId('wheel-face').props.style).transform[0].rotate);
const isLit = () => screen.queryByTestId('wheel-winner', HIDDEN) !== null;
/** How often the tick and the chime were played. */
const plays = () =>
  [...new Set(useAudioPlayer.mock.results.map(({ value }) => value))].map(
    ({ play }) => play.mock.calls.length
  );

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useCalmMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

test('names tick by, felt and heard, until it stops on the winner at the given moment', async () => {
  show(3, 2500);
  const names = new Set();
  for (let waited = 0; waited < 2499; waited += 49) {
    await wait(49);
    names.add(screen.getByTestId('spin-ticker', HIDDEN).props.children);
  }
  expect(names.size).toBeGreaterThan(3);
  expect(screen.getByTestId('spin-ticker', HIDDEN).props.children).toBe('🍕 night');
  const tick = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;
  expect(tick.mock.calls.length).toBeGreaterThan(8);
  expect(screen.getAllByTestId('slice-owner', HIDDEN)).toHaveLength(5);
  expect([isLit(), screen.queryByText('Dana wins')]).toEqual([false, null]);

  await wait(1);
  expect([isLit(), sliceUnderPointer(rotation(), 5)]).toEqual([true, 3]);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Dana wins: 🍕 night');
  const [ticks, chimes] = plays();
  expect([ticks > 8, chimes]).toEqual([true, 1]);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('under Reduce Motion it stays still, and gives nothing away before the moment', async () => {
  useCalmMotion.mockReturnValue(true);
  show(2, 2500);
  await wait(2499);
  expect([rotation(), isLit()]).toEqual([0, false]);
  await wait(1);
  expect([sliceUnderPointer(rotation(), 5), isLit()]).toEqual([2, true]);
  expect(screen.queryByTestId('confetti', HIDDEN)).toBeNull();
});

test('a spin that is already over shows at once, with no fanfare', async () => {
  show(4, -60_000);
  expect([sliceUnderPointer(rotation(), 5), isLit()]).toEqual([4, true]);
  await wait(100);
  expect(notificationAsync).not.toHaveBeenCalled();
  expect(plays()).toEqual([0, 0]);
});
