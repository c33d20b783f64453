import { EXPORT_FILE_NAME } from '@meal-decider/core/deletion/request';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_PATH } from '~/api/deletion';
import { http } from '~/api/http';
import { useSession } from '~/store/session';
import { serverUrl } from '~/utils/serverUrl';

import type { Transfer } from './transfer';

const exportFile = (): File => new File(Paths.cache, EXPORT_FILE_NAME);

/** The document picker copies each file that is chosen for an import. */
export function dropPickedZips(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

export function removeExport(): void {
  if (exportFile().exists) exportFile().delete();
  dropPickedZips();
}

/** Streams the zip to a file, and gives the step that hands it to the person. */
export async function downloadExport({
  signal,
  onProgress,
}: Transfer): Promise<() => Promise<void>> {
  const { uri } = await File.downloadFileAsync(serverUrl(`/api${EXPORT_PATH}`), exportFile(), {
    headers: { Authorization: `Bearer ${useSession.getState().token}` },
    idempotent: true,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  }).catch(async (error: unknown) => {
    // Android leaves what it had received.
    removeExport();
    // A failed download hides its cause; a plain call tells a lost connection or a dead token.
    if (!signal.aborted) await http.get('/account');
    throw error;
  });
  // It stays until the next sign-out: Android's receiver may still be reading when this returns.
  return () => shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
