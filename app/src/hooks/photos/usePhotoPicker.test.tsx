import { localPhotoIdOf } from '@meal-decider/core/media/photo';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { saveRecord } from '~/hooks/records/edits';
import { uploadLocalPhotos } from '~/services/photos/uploadLocalPhotos';
import { answerCalls, renderApp } from '~/testing/renderApp';
import { NoConnectionError } from '~/utils/failure';

import { usePhotoPicker } from './usePhotoPicker';

const mockSave = jest.fn(async () => ({ uri: 'cache/converted.jpg' }));
const mockResize = jest.fn();
const mockFiles = new Set();
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({ saveAsync: mockSave, release() {} }),
    }),
  },
}));
jest.mock('~/services/photos/photoFiles', () => ({
  photoFiles: {
    keep: async (_uri, id) => (mockFiles.add(id), id),
    remove: (id) => mockFiles.delete(id),
    asFormPart: async (id) => id,
    dropOriginal() {},
  },
}));

const UPLOADED = `/api/media/${'a'.repeat(32)}.jpg`;

test('denied access points to the settings', async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { pick } = renderHook(usePhotoPicker).result.current;
  await renderApp();

  expect(await act(pick)).toBeNull();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open settings' })));

  expect(openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a HEIC picked offline becomes a JPEG, waits, and is uploaded once', async () => {
  await renderApp();
  getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'cache/lunch.heic', width: 3024, height: 4032 }],
  });
  const local = await act(renderHook(usePhotoPicker).result.current.pick);
  const recipe = { title: 'Pie', photoUrls: [local], steps: [{ photoUrl: local }] };
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));

  answerCalls();
  await expect(uploadLocalPhotos(recipe)).rejects.toThrow(NoConnectionError);
  expect(mockFiles.size).toBe(1);

  const upload = jest.fn(() => ({ url: UPLOADED }));
  answerCalls({ 'POST /media': upload });
  const sent = { title: 'Pie', photoUrls: [UPLOADED], steps: [{ photoUrl: UPLOADED }] };
  expect([await uploadLocalPhotos(recipe), await uploadLocalPhotos(recipe)]).toEqual([sent, sent]);
  expect(upload).toHaveBeenCalledTimes(1);
  expect(mockFiles.size).toBe(0);
});

test('leaving a form removes the photos picked in it that no record took', async () => {
  await renderApp();
  getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.jpg', width: 9, height: 9 }] });
  const { result, unmount } = renderHook(usePhotoPicker);
  const saved = await act(() => result.current.pick());
  await act(() => result.current.pick());
  await act(() => saveRecord(ownRecipes, sampleRecipe({ photoUrls: [saved] })));

  unmount();

  await waitFor(() => expect([...mockFiles]).toEqual([localPhotoIdOf(saved)]));
});
