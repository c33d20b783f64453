import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '~/store/session';
import { answerCalls, renderApp, SAM } from '~/testing/renderApp';

test('signing in keeps the typing while offline, and then starts the session', async () => {
  await renderApp({ route: 'SignIn' });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in with a password' }));
  fireEvent.changeText(screen.getByLabelText('Email'), ' Sam@Example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByText('No connection. Check it and try again.');

  const logIn = jest.fn(() => ({ user: SAM, token: 'fresh' }));
  answerCalls({ 'POST /auth/login': logIn });
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await waitFor(() => expect(useSession.getState().token).toBe('fresh'));
  expect(JSON.parse(logIn.mock.calls[0][0].data)).toEqual({
    email: SAM.email,
    password: 'a long password',
  });
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
});

test('the account screen takes up a name that was changed on another device', async () => {
  const answers = { 'GET /account': { ...SAM, displayName: 'Samira' } };
  await renderApp({ route: 'Account', user: SAM, answers });
  expect(await screen.findByDisplayValue('Samira')).toBeTruthy();
});
