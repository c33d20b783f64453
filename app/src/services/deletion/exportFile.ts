import { EXPORT_FILE_NAME } from '@meal-decider/core/deletion/request';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_PATH } from '~/api/deletion';
import { http } from '~/api/http';
import { useSession } from '~/store/session';
import { serverUrl } from '~/utils/serverUrl';

const exportFile = (): File => new File(Paths.cache, EXPORT_FILE_NAME);

export function removeExport(): void {
  if (exportFile().exists) exportFile().delete();
}

/** Streams the zip to a file, and offers that to the system's share sheet. */
export async function saveExport(): Promise<void> {
  const { uri } = await File.downloadFileAsync(serverUrl(`/api${EXPORT_PATH}`), exportFile(), {
    headers: { Authorization: `Bearer ${useSession.getState().token}` },
    idempotent: true,
  }).catch(async (error: unknown) => {
    // A failed download hides its cause; a plain call tells a lost connection or a dead token.
    await http.get('/account');
    throw error;
  });
  // It stays until the next sign-out: Android's receiver may still be reading when this returns.
  await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
