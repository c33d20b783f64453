import { budgets } from '@meal-decider/core/budget/collections';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';

import { saveRecord } from '~/hooks/records/edits';
import { endSession } from '~/store/session';
import { renderApp, SAM } from '~/testing/renderApp';

afterEach(() => act(() => endSession('signedOut')));

test.each([
  ['allowed', true, ['Heads-up: 83% of your budget reached']],
  ['refused', false, []],
])('a limit set elsewhere gives its heads-up, with notices %s', async (_, granted, titles) => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
    return { granted };
  });
  // The same account would get the last case's unsent entry back.
  await renderApp({ route: 'Budget', user: { ...SAM, id: randomUUID() } });
  await act(() => saveRecord(budgets, { month: '2020-01', limit: 300 }));

  fireEvent.press(await screen.findByRole('button', { name: 'Add entry' }));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '250');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Heads-up: 83% of your budget reached')).toBeTruthy();
  expect(await screen.findByText(/250\.00 · Dining out/)).toBeTruthy();
  const notices = Notifications.scheduleNotificationAsync.mock.calls;
  await waitFor(() => expect(notices.map(([{ content }]) => content.title)).toEqual(titles));
});
