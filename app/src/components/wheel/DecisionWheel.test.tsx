import { sliceUnderPointer } from '@meal-decider/core/wheel/geometry';
import { act, render, screen } from '@testing-library/react-native';
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';

import { DecisionWheel } from './DecisionWheel';

jest.mock('~/hooks/wheel/useCalmMotion');
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const SLICES = ['Tacos', '寿司', 'كبسة', '🍕 night', 'Dal'].map((label) => ({
  id: label,
  choice: { kind: 'text', label },
}));
const HIDDEN = { includeHiddenElements: true };

const onRender = jest.fn();
const wheel = (props) => (
  <GestureHandlerRootView>
    <Profiler id="wheel" onRender={onRender}>
      <DecisionWheel slices={SLICES} size={300} {...props} />
    </Profiler>
  </GestureHandlerRootView>
);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const rotation = () =>
  parseFloat(getAnimatedStyle(screen.getByTestId('wheel-face')).transform[0].rotate);
const isLit = () => screen.queryByTestId('wheel-winner', HIDDEN) !== null;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useCalmMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

test('a screen reader hears every option', () => {
  render(wheel());
  expect(
    screen.getByLabelText('A wheel with 5 options: Tacos, 寿司, كبسة, 🍕 night, Dal')
  ).toBeTruthy();
  expect(screen.getAllByTestId('wheel-slice')).toHaveLength(5);
});

test('it turns without rendering, ticks, and stops on the winner at the given moment', async () => {
  render(wheel({ spin: { winner: 3, stopsAt: Date.now() + 2500 } }));
  await wait(100);
  onRender.mockClear();
  await wait(2399);
  expect(rotation()).toBeGreaterThan(720);
  expect(onRender).not.toHaveBeenCalled();
  const tick = Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync;
  expect(tick.mock.calls.length).toBeGreaterThan(10);
  expect(isLit()).toBe(false);

  await wait(1);
  expect(isLit()).toBe(true);
  await wait(50);
  expect(sliceUnderPointer(rotation(), 5)).toBe(3);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('under Reduce Motion it stays still, and gives nothing away before the moment', async () => {
  useCalmMotion.mockReturnValue(true);
  render(wheel({ spin: { winner: 2, stopsAt: Date.now() + 2500 } }));
  await wait(2499);
  expect([rotation(), isLit()]).toEqual([0, false]);
  await wait(1);
  await wait(50);
  expect([sliceUnderPointer(rotation(), 5), isLit()]).toEqual([2, true]);
});

test('a spin that is already over shows at once', async () => {
  render(wheel({ spin: { winner: 4, stopsAt: Date.now() - 60_000 } }));
  expect(isLit()).toBe(true);
  await wait(50);
  expect(sliceUnderPointer(rotation(), 5)).toBe(4);
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a flick asks for a spin in its own direction, and a slow drag does not', async () => {
  const onSpin = jest.fn();
  render(wheel({ onSpin }));
  const release = async (velocityX) => {
    const touch = { x: 150, y: 50, velocityX, velocityY: 0 };
    fireGestureHandler(getByGestureTestId('wheel-flick'), [
      { ...touch, state: State.BEGAN },
      { ...touch, state: State.ACTIVE },
      { ...touch, state: State.END },
    ]);
    await wait(50);
  };
  await release(50);
  expect(onSpin).not.toHaveBeenCalled();
  await release(-500 * Math.PI);
  expect(onSpin).toHaveBeenCalledWith(expect.closeTo(-900));
});
