import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderApp, SAM } from '~/testing/renderApp';
import { NoConnectionError } from '~/utils/failure';

import { downloadExport } from './exportFile';
import { STALL_MS, unlessStalled } from './transfer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const onProgress = jest.fn();

async function saveExport({ signal } = new AbortController()) {
  const handOver = await unlessStalled({ signal, onProgress }, downloadExport);
  await handOver();
}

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

test('a slow download goes on, and one that stalls is given up', async () => {
  jest.useFakeTimers();
  File.downloadFileAsync = jest.fn(
    (_url, _file, { signal }) => new Promise((_, fail) => signal.addEventListener('abort', fail))
  );
  const failure = expect(saveExport()).rejects.toMatchObject({ code: 'stalled' });
  const [, , options] = File.downloadFileAsync.mock.calls[0];

  for (const bytesWritten of [10, 20]) {
    jest.advanceTimersByTime(STALL_MS - 1);
    options.onProgress({ bytesWritten, totalBytes: -1 });
  }
  expect([options.signal.aborted, onProgress.mock.lastCall[0]]).toEqual([false, 20]);
  jest.advanceTimersByTime(STALL_MS);
  jest.useRealTimers();

  await failure;
  expect(shareAsync).not.toHaveBeenCalled();
});
