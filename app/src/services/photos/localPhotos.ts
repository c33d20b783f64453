import { randomHex128 } from '@meal-decider/core/common/random';
import { Refusal } from '@meal-decider/core/common/refusal';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import { isLocalPhoto, localPhotoOf } from '@meal-decider/core/media/photo';
import * as z from '@meal-decider/core/z';
import { t } from 'i18next';

import { postPhoto } from '~/api/media';
import { defineStore } from '~/services/storage';
import { currentScope, perScope } from '~/store/scope';
import { fillSecurely } from '~/utils/secureRandom';

import { photoFiles } from './photoFiles';

const since = z.optional(z.number());

/** By local address. After the upload, an entry only says where the photo went. */
export const localPhotos = defineStore({
  ...DEVICE_STORES.photos,
  schema: z.union([
    z.object({ kept: z.string(), since }),
    z.object({ uploadedAs: z.string(), since }),
  ]),
});

const uploads = perScope(() => new Map<string, Promise<string>>());

/** Keeps a JPEG on the device, and gives the local address that a record or a form holds. */
export async function keepPhoto(temporaryUri: string): Promise<string> {
  const id = randomHex128(fillSecurely);
  const kept = await currentScope().guard(photoFiles.keep(temporaryUri, id));
  await localPhotos.set({ kept, since: Date.now() }, localPhotoOf(id));
  return localPhotoOf(id);
}

async function upload(url: string): Promise<string> {
  const photo = await localPhotos.get(url);
  if (!photo) throw new Refusal(400, 'photo_gone', t('photos:gone'));
  if ('uploadedAs' in photo) return photo.uploadedAs;

  const uploadedAs = await postPhoto(await currentScope().guard(photoFiles.asFormPart(photo.kept)));
  // The photo may have been discarded meanwhile, and must then stay away.
  await localPhotos.update((current) => current && { uploadedAs, since: Date.now() }, url);
  photoFiles.remove(photo.kept);
  return uploadedAs;
}

/** Gives a photo's address on the server, uploading it first if need be. Safe to repeat. */
export async function uploadPhoto(url: string): Promise<string> {
  if (!isLocalPhoto(url)) return url;
  const uploading = uploads().get(url) ?? upload(url).finally(() => uploads().delete(url));
  uploads().set(url, uploading);
  return uploading;
}

/** Frees a picked photo that nothing will use, once any upload has finished reading it. */
export async function discardPhoto(url: string): Promise<void> {
  await Promise.allSettled([uploads().get(url)]);
  const photo = await localPhotos.get(url);
  await localPhotos.remove(url);
  if (photo && 'kept' in photo) photoFiles.remove(photo.kept);
}
