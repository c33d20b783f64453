import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { wheels } from '@meal-decider/core/wheel/collections';

import { askToEraseDevice } from '~/hooks/deletion/eraseDevice';
import { saveRecord } from '~/hooks/records/edits';
import { replica } from '~/services/records/replica';
import { tokenVault } from '~/services/tokenVault';
import { answerCalls, endSignIn, renderApp, SAM, signInAs } from '~/testing/renderApp';

import { checkFormerAccounts } from './start';

const mockDeleted = new Set();
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.path = parts.join('/');
    }
    delete() {
      mockDeleted.add(this.path);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'document' } };
});

const NOW = '2027-01-06T18:42:05.000Z';
const RECEIPT = {
  status: 'erased',
  hiddenAt: NOW,
  photos: 14,
  records: 431,
  photosErasedAt: NOW,
  erasedAt: NOW,
  eraseBy: '2027-02-05T18:42:05.000Z',
  wipes: true,
  wipeBy: '2027-01-07T12:00:00.000Z',
  wipedAt: null,
  expiresAt: '2027-04-06T18:42:05.000Z',
};

beforeEach(() => {
  mockDeleted.clear();
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.clearAllMocks();
});

afterEach(() => AsyncStorage.clear());

test('a deleted account leaves no record, token, file, cached picture or notice', async () => {
  await renderApp({ user: SAM });
  await act(() => saveRecord(wheels, { name: 'Date night' }));

  await endSignIn('deleted');

  expect(await screen.findByText('This account was deleted')).toBeTruthy();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await tokenVault.read()).toBeNull();
  expect([...mockDeleted].sort()).toEqual([
    'cache/DocumentPicker',
    'cache/ImageManipulator',
    'cache/ImagePicker',
    'cache/meal-decider-data.zip',
    'document/photos',
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
});

test('a step that fails is told, and does not keep the others from running', async () => {
  await renderApp();
  await act(() => saveRecord(wheels, { name: 'Date night' }));
  Image.clearDiskCache.mockRejectedValue(new Error('busy'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  act(() => void askToEraseDevice());
  fireEvent.press(await screen.findByRole('button', { name: 'Erase' }));

  expect(await screen.findByText('Some data may be left on this device')).toBeTruthy();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('Could not erase the device'));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
});

test('a receipt shows what is done, and by when the rest will be', async () => {
  const answers = { 'GET /deletions/abc': RECEIPT };
  await renderApp({ route: 'Receipt', params: { receiptId: 'abc' }, answers });

  expect(await screen.findByText('431 records erased')).toBeTruthy();
  expect(screen.getByText('14 photos erased')).toBeTruthy();
  expect(screen.getByText(/^By ([78] January|January [78],) 2027 at the latest$/)).toBeTruthy();
  expect(screen.queryByText('Nothing of it is left on this device.')).toBeNull();
});

describe('after a sign-in has expired', () => {
  const BEN = { ...SAM, id: '0c1d7a52-5f0a-4c59-9f0e-3a1d2c4b5e70', handle: 'ben' };
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const deleteSam = () =>
    answerCalls({
      'POST /deletions/lookup': ({ data }) => ({
        deleted: JSON.parse(data).sealedId === `${SAM.id}.signature`,
      }),
    });

  beforeEach(async () => {
    await renderApp({ answers: { 'POST /deletions/lookup': { deleted: false } } });
    await signInAs(SAM, `${SAM.id}.secret.signature`);
    await act(() => saveRecord(wheels, { name: 'Date night' }));
    await endSignIn('expired');
  });

  test('the device keeps its copy out of sight, and removes only that once the account is deleted', async () => {
    expect(await replica.list(wheels)).toEqual([]);
    await act(() => saveRecord(wheels, { name: 'Ben’s' }));
    await act(() => checkFormerAccounts());
    expect(await stored()).toContain('Date night');
    expect(await stored()).not.toContain('secret');

    deleteSam();
    await act(() => checkFormerAccounts());

    expect(await stored()).not.toMatch(new RegExp(`Date night|${SAM.id}`));
    expect(await replica.list(wheels)).toMatchObject([{ data: { name: 'Ben’s' } }]);
  });

  test('a deleted account’s parked edits go, and the next account’s records stay', async () => {
    await signInAs(BEN, 'ben');
    await act(() => saveRecord(wheels, { name: 'Lunch' }));
    expect(await stored()).toContain('Date night');

    deleteSam();
    await act(() => checkFormerAccounts());

    expect(await stored()).not.toMatch(new RegExp(`Date night|${SAM.id}`));
    expect(await stored()).toContain('Lunch');
  });

  test('deleting the next account leaves the parked edits for their own account', async () => {
    await signInAs(BEN, 'ben');
    await act(() => saveRecord(wheels, { name: 'Lunch' }));

    await endSignIn('deleted');
    fireEvent.press(await screen.findByRole('button', { name: 'OK' }));
    expect(await stored()).not.toMatch(new RegExp(`Lunch|${BEN.id}`));

    await signInAs(SAM, 'sam');
    expect(await replica.list(wheels)).toMatchObject([{ data: { name: 'Date night' } }]);
  });
});
