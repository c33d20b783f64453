import { wheels } from '@meal-decider/core/wheel/collections';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { http } from '~/api/http';
import { saveRecord } from '~/hooks/records/edits';
import { replica } from '~/services/records/replica';
import { answerCalls, renderApp, SAM, signInAs } from '~/testing/renderApp';
import { describeFailure } from '~/utils/failure';
import { logError } from '~/utils/log';

import { createScoped, currentScope } from './scope';

const BEN = { ...SAM, id: '0c1d7a52-5f0a-4c59-9f0e-3a1d2c4b5e70', handle: 'ben' };

afterEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
});

test('nothing of one account’s state, timers or calls goes on for the next', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  await renderApp({ user: SAM, answers: { 'GET /slow': () => slow } });
  const useSearch = createScoped(() => ({ text: '' }));
  useSearch.setState({ text: 'private' });
  const after = jest.fn(() => saveRecord(wheels, { name: 'Sam’s' }));
  void http.get('/slow').then(after, after);
  const timer = currentScope().timer();

  await signInAs(BEN, 'ben');
  timer.start(0, after);
  answer({});
  await act(() => currentScope().sleep(20));

  expect(after).not.toHaveBeenCalled();
  expect(useSearch.getState()).toEqual({ text: '' });
  expect(await replica.list(wheels)).toEqual([]);
});

test('a share that another tab has cleared takes no more writes', async () => {
  await renderApp({ user: SAM });
  await AsyncStorage.clear();
  await expect(saveRecord(wheels, { name: 'Late' })).rejects.toMatchObject({ status: 401 });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a start-up that cannot open the storage says so, and Retry finishes it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  answerCalls();
  const { App } = require('../../App');
  render(<App />);

  expect(await screen.findByText(/storage could not be opened/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('tab', { name: 'More' })).toBeTruthy();
});

test('a bug in a transaction is not passed off as a failure of the storage', async () => {
  await renderApp();
  const bug = new TypeError('not a function');
  await expect(replica.transact(() => Promise.reject(bug))).rejects.toBe(bug);
});

test.each([500, 502, 503])(
  'a bare %i is the server’s trouble, not the connection’s',
  async (status) => {
    await renderApp({
      answers: {
        'GET /down': (config) => {
          throw new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, { status, config });
        },
      },
    });
    expect(await http.get('/down').catch(describeFailure)).toMatch(/^The server can’t answer/);
  }
);

test('the log says what failed and where, and quotes nothing', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const cause = new Error('sam@example.com:1:2\n    at Date night:3:4');
  logError('save', new SyntaxError('"Date night" is not JSON', { cause }));
  const [line] = warn.mock.lastCall;
  expect(line).toMatch(/^Could not save: SyntaxError\n.*scope\.test/);
  expect(line).not.toMatch(/Date night|sam@/);
});
