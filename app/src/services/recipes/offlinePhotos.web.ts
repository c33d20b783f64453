import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';

import { fetchPhoto } from '~/api/media';
import { photoFiles } from '~/services/photos/photoFiles';
import { defineStore } from '~/services/storage';
import { currentScope } from '~/store/scope';

import type { OfflinePhotos } from './offlinePhotos';

// The browser's cache may hold nobody's photos, so they are kept with the account's other data.
const copies = defineStore({ ...DEVICE_STORES.recipePhotos, schema: z.string() });

export const offlinePhotos: OfflinePhotos = {
  async keepOnly(urls) {
    const held = await copies.keys();
    for (const url of held) if (!urls.includes(url)) await copies.remove(url);
    for (const url of urls.filter((wanted) => !held.includes(wanted))) {
      const photo = await fetchPhoto(url);
      if (!photo) continue;
      await copies.set(
        await currentScope().guard(photoFiles.keep(URL.createObjectURL(photo), url)),
        url
      );
    }
  },
  copyOf: (url) => copies.get(url.replace('.thumb.', '.')),
};
