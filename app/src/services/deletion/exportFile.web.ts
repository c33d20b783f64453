import { EXPORT_FILE_NAME } from '@meal-decider/core/deletion/request';

import { EXPORT_PATH } from '~/api/deletion';
import { http } from '~/api/http';
import { download } from '~/utils/download.web';

import type { Transfer } from './transfer';

/** The browser's download is the person's own file, out of the app's reach. */
export function removeExport(): void {}

/** A browser reads a picked file where it lies. */
export function dropPickedZips(): void {}

export async function downloadExport({
  signal,
  onProgress,
}: Transfer): Promise<() => Promise<void>> {
  const { data } = await http.get<Blob>(EXPORT_PATH, {
    responseType: 'blob',
    timeout: 0,
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  return async () => download(data, EXPORT_FILE_NAME);
}
