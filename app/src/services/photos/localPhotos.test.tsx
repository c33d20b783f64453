import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { saveRecord } from '~/hooks/records/edits';
import { eraseDevice } from '~/store/session';
import { endSignIn, renderApp, SAM, signInAs } from '~/testing/renderApp';

import { keepPhoto, localPhotos } from './localPhotos';
import { sweepPickedPhotos } from './unusedPhotos';

const mockFiles = new Set();
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    create() {}
    move = (to) => mockFiles.add(to.uri);
    list = () =>
      [...mockFiles].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
    delete = () => this.list().forEach(({ uri }) => mockFiles.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'document' } };
});

const BEN = { ...SAM, id: '0c1d7a52-5f0a-4c59-9f0e-3a1d2c4b5e70', handle: 'ben' };

afterEach(() => AsyncStorage.clear());

test('a revoked account’s unsent photo waits out of sight while another has the device', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await renderApp({ user: SAM });
  const url = await keepPhoto('cache/pie.jpg');
  const [photo, files] = [await localPhotos.get(url), [...mockFiles]];
  await keepPhoto('cache/in-no-record.jpg');
  await act(() => saveRecord(ownRecipes, sampleRecipe({ photoUrls: [url] })));
  await endSignIn('revoked');

  await signInAs(BEN, 'ben');
  expect(await localPhotos.keys()).toEqual([]);
  await endSignIn('deleted');
  await signInAs(SAM, 'sam');

  expect(await localPhotos.get(url)).toEqual(photo);
  expect([...mockFiles]).toEqual(files);

  await endSignIn('expired');
  await act(() => eraseDevice());
  expect([...mockFiles]).toEqual([]);
});

test('a picked photo that no record took is swept a day later', async () => {
  await renderApp({ user: SAM });
  const [used] = [await keepPhoto('cache/pie.jpg'), await keepPhoto('cache/abandoned.jpg')];
  await act(() => saveRecord(ownRecipes, sampleRecipe({ photoUrls: [used] })));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
  const inOpenForm = await keepPhoto('cache/soup.jpg');

  await act(() => sweepPickedPhotos());
  now.mockRestore();

  expect((await localPhotos.keys()).sort()).toEqual([used, inOpenForm].sort());
  expect(mockFiles.size).toBe(2);
});
