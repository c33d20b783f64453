import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';

const tap = (name, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 100 } });
const names = () => screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
const pause = () => act(() => jest.advanceTimersByTime(351));

function Rows({ first, change }) {
  const [rows, setRows] = useState(first);
  return rows.map((row) => (
    <Button key={row} label={row} onPress={() => setRows(change(rows, row))} />
  ));
}
const without = (rows, row) => rows.filter((other) => other !== row);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  pause();
  jest.useRealTimers();
});

test('the row that moves up is spared, but not from a later tap or one elsewhere', () => {
  render(<Rows first={['A', 'B', 'C', 'D']} change={without} />);
  tap('A');
  tap('B', 110);
  expect(names()).toEqual(['B', 'C', 'D']);
  tap('C', 130);
  expect(names()).toEqual(['B', 'D']);
  pause();
  tap('B', 130);
  expect(names()).toEqual(['D']);
});

test('what has appeared is spared, and a neighbour that was there already is not', () => {
  render(<Rows first={['A', 'B']} change={(rows, row) => [...rows, `After ${row}`]} />);
  tap('A');
  tap('After A');
  tap('B', 110);
  expect(names()).toEqual(['A', 'B', 'After A', 'After B']);
});

test('Save does not turn straight into Remove', () => {
  function Saving() {
    const [isSaved, setSaved] = useState(false);
    return <Button label={isSaved ? 'Remove' : 'Save'} onPress={() => setSaved(!isSaved)} />;
  }
  render(<Saving />);
  tap('Save');
  tap('Remove');
  expect(names()).toEqual(['Remove']);
});

test('a stepper counts every tap, and an action in flight runs once', async () => {
  let finish;
  const step = jest.fn();
  const send = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(
    <>
      <Button label="More" onPress={step} />
      <Button label="Send" onPress={send} />
    </>
  );
  for (const name of ['More', 'More', 'More', 'Send', 'Send']) tap(name);
  expect([step.mock.calls.length, send.mock.calls.length]).toEqual([3, 1]);
  await act(async () => finish());
  tap('Send');
  expect(send).toHaveBeenCalledTimes(2);
});
