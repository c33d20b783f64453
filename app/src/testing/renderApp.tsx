import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { http } from '~/api/http';
import { navigationRef } from '~/navigation/navigationRef';
import { endSession, startSession } from '~/store/session';

export const SAM = {
  id: '7b0e7a52-5f0a-4c59-9f0e-3a1d2c4b5e6f',
  handle: 'sam',
  displayName: 'Sam',
  avatarUrl: null,
  email: 'sam@example.com',
  hasPassword: true,
  dietPrefs: [],
  currency: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Answers calls from a table such as `{ 'GET /feed': body }`. Any other call finds no connection. */
export function answerCalls(answers = {}) {
  http.defaults.adapter = async (config) => {
    const answer = answers[`${config.method.toUpperCase()} ${config.url}`];
    if (answer === undefined) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const data = typeof answer === 'function' ? await answer(config) : answer;
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  };
}

const firstScreen = () => waitFor(() => expect(navigationRef.isReady()).toBe(true));

export async function signInAs(user, token = 'token') {
  await act(() => startSession({ user, token }));
  await firstScreen();
}

export async function endSignIn(reason = 'signedOut') {
  await act(() => endSession(reason));
  await firstScreen();
}

/** Renders the whole app, then opens a route in it. */
export async function renderApp({ route, params, user, answers } = {}) {
  answerCalls(answers);
  const { App } = require('../../App');
  render(<App />);
  await screen.findByRole('tab', { name: 'More' });
  await firstScreen();
  if (user) await signInAs(user);
  if (route) await act(async () => navigationRef.navigate(route, params));
}
