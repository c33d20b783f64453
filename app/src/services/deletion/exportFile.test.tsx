import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderApp, SAM } from '~/testing/renderApp';
import { NoConnectionError } from '~/utils/failure';

import { saveExport } from './exportFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({ user: SAM });
});

test('the export is downloaded with the token and handed to the share sheet', async () => {
  File.downloadFileAsync = jest.fn(async (_url, file) => file);
  await saveExport();

  const [url, file, { headers }] = File.downloadFileAsync.mock.calls[0];
  expect(url).toMatch(/\/api\/account\/export$/);
  expect(headers).toEqual({ Authorization: 'Bearer token' });
  expect(file.uri).toMatch(/meal-decider-data\.zip$/);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/zip' })
  );
});

test('a download without a connection says so, and shares nothing', async () => {
  File.downloadFileAsync = jest.fn().mockRejectedValue(new Error('Unable to download a file'));
  await expect(saveExport()).rejects.toBeInstanceOf(NoConnectionError);
  expect(shareAsync).not.toHaveBeenCalled();
});
