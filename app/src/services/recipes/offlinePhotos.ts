import { thumbnailOf } from '@meal-decider/core/media/photo';
import { Image } from 'expo-image';

import { serverUrl } from '~/utils/serverUrl';

export interface OfflinePhotos {
  /** Keeps these uploads on the device. */
  keepOnly(urls: string[]): Promise<void>;
  /** What to show when the server does not answer for a photo or its thumbnail. */
  copyOf(url: string): Promise<string | null>;
}

// A phone's image cache answers for them by itself.
export const offlinePhotos: OfflinePhotos = {
  async keepOnly(urls) {
    const wanted = urls.flatMap((url) => [url, thumbnailOf(url)]).map(serverUrl);
    if (wanted.length > 0) await Image.prefetch(wanted, 'disk');
  },
  copyOf: async () => null,
};
