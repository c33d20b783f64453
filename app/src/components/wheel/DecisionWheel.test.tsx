import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DecisionWheel } from './DecisionWheel';

const SLICES = ['Tacos', '寿司', 'كبسة', '🍕 night', 'Dal'].map((label) => ({
  id: label,
  choice: { kind: 'text', label },
}));

const wheel = (props) => (
  <GestureHandlerRootView>
    <DecisionWheel slices={SLICES} size={300} {...props} />
  </GestureHandlerRootView>
);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen reader hears every option', () => {
  render(wheel());
  expect(
    screen.getByLabelText('A wheel with 5 options: Tacos, 寿司, كبسة, 🍕 night, Dal')
  ).toBeTruthy();
  expect(screen.getAllByTestId('wheel-slice')).toHaveLength(5);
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
