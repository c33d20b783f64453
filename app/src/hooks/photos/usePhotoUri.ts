import { isLocalPhoto } from '@meal-decider/core/media/photo';
import { useEffect, useState } from 'react';

import { localPhotos } from '~/services/photos/localPhotos';
import { photoFiles } from '~/services/photos/photoFiles';
import { offlinePhotos } from '~/services/recipes/offlinePhotos';
import { onStorageChange } from '~/services/storage';
import { logged } from '~/utils/log';
import { serverUrl } from '~/utils/serverUrl';

async function findLocal(url: string): Promise<string | undefined> {
  const photo = await localPhotos.get(url).catch(logged('read a picked photo'));
  if (!photo) return undefined;
  return 'kept' in photo ? photoFiles.uriOf(photo.kept) : serverUrl(photo.uploadedAs);
}

/** What an image loads for a photo's address, whether it is on the server or only here. */
export function usePhotoUri(url: string): string | undefined {
  const [found, setFound] = useState<{ url: string; uri?: string }>();
  useEffect(() => {
    if (!isLocalPhoto(url)) return;
    const look = (): void => void findLocal(url).then((uri) => setFound({ url, uri }));
    look();
    return onStorageChange((change) => {
      if (change.type === 'value' && change.key === localPhotos.storageKey(url)) look();
    });
  }, [url]);
  if (isLocalPhoto(url)) return found?.url === url ? found.uri : undefined;
  return url.startsWith('/') ? serverUrl(url) : url;
}

/** The device's copy of a photo, which is looked for once the server has failed to give it. */
export function usePhotoCopy(url: string): [uri: string | undefined, look: () => void] {
  const [copy, setCopy] = useState<{ url: string; uri: string }>();
  const look = (): void =>
    void offlinePhotos
      .copyOf(url)
      .then((uri) => uri && setCopy({ url, uri }), logged('read a photo'));
  return [copy?.url === url ? copy.uri : undefined, look];
}
