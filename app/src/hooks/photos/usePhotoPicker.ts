import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { ask, inform } from '~/hooks/kit/questions';
import { discardUnused } from '~/services/photos/unusedPhotos';
import { describeFailure, isRefusal, NoConnectionError } from '~/utils/failure';
import { fetchAhead } from '~/utils/fetchAhead';
import { logged } from '~/utils/log';

export { uploadPhoto } from '~/services/photos/localPhotos';

type Library = typeof import('~/services/photos/library');

const loadLibrary = (): Promise<Library> => import('~/services/photos/library');
fetchAhead(loadLibrary);

async function pointToSettings(): Promise<void> {
  const opens = await ask({
    title: t('photos:deniedTitle'),
    message: t('photos:deniedMessage'),
    yes: t('photos:openSettings'),
  });
  if (opens) await Linking.openSettings();
}

async function pickOrExplain(): Promise<string | null> {
  try {
    const library = await loadLibrary().catch(() => Promise.reject(new NoConnectionError()));
    if (await library.mayOpenLibrary()) return await library.pickFromLibrary();
    void pointToSettings();
  } catch (error) {
    const isWorded = isRefusal(error) || error instanceof NoConnectionError;
    void inform(
      t('photos:failedTitle'),
      isWorded ? describeFailure(error) : t('photos:unreadable')
    );
  }
  return null;
}

interface PhotoPicker {
  /**
   * Gives a local address, or null after a cancellation or a failure, which it has explained. A
   * synced record may hold that address; anything else passes it through `uploadPhoto` first.
   */
  pick(): Promise<string | null>;
  isPicking: boolean;
}

/** When its component goes, so does each picked photo that no saved record took. */
export function usePhotoPicker(): PhotoPicker {
  const [isPicking, setPicking] = useState(false);
  const [picked] = useState(() => new Set<string>());
  useEffect(
    () => () => void discardUnused([...picked]).catch(logged('remove unused photos')),
    [picked]
  );
  return {
    isPicking,
    async pick() {
      setPicking(true);
      const url = await pickOrExplain();
      if (url) picked.add(url);
      setPicking(false);
      return url;
    },
  };
}
