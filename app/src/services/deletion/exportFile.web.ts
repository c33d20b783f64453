import { EXPORT_FILE_NAME } from '@meal-decider/core/deletion/request';

import { EXPORT_PATH } from '~/api/deletion';
import { http } from '~/api/http';

const DOWNLOAD_START_MS = 60_000;

/** The browser's download is the person's own file, out of the app's reach. */
export function removeExport(): void {}

export async function saveExport(): Promise<void> {
  const { data } = await http.get<Blob>(EXPORT_PATH, { responseType: 'blob', timeout: 0 });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: EXPORT_FILE_NAME }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
