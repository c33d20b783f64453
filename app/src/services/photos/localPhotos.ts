import { randomHex128 } from '@meal-decider/core/common/random';
import { Refusal } from '@meal-decider/core/common/refusal';
import { isLocalPhoto, localPhotoOf } from '@meal-decider/core/media/photo';
import { PHOTO_STORE } from '@meal-decider/core/sync/parked';
import * as z from '@meal-decider/core/z';
import { t } from 'i18next';

import { postPhoto } from '~/api/media';
import { defineStore } from '~/services/storage';
import { fillSecurely } from '~/utils/secureRandom';

import { photoFiles } from './photoFiles';

/** By local address. After the upload, an entry only says where the photo went. */
export const localPhotos = defineStore({
  ...PHOTO_STORE,
  holds: 'Photos that you picked, until they are uploaded.',
  schema: z.union([z.object({ kept: z.string() }), z.object({ uploadedAs: z.string() })]),
});

/** Keeps a JPEG on the device, and gives the local address that a record or a form holds. */
export async function keepPhoto(temporaryUri: string): Promise<string> {
  const id = randomHex128(fillSecurely);
  await localPhotos.set({ kept: await photoFiles.keep(temporaryUri, id) }, localPhotoOf(id));
  return localPhotoOf(id);
}

/** Gives a photo's address on the server, uploading it first if need be. Safe to repeat. */
export async function uploadPhoto(url: string): Promise<string> {
  if (!isLocalPhoto(url)) return url;
  const photo = await localPhotos.get(url);
  if (!photo) throw new Refusal(400, 'photo_gone', t('photos:gone'));
  if ('uploadedAs' in photo) return photo.uploadedAs;

  const uploadedAs = await postPhoto(await photoFiles.asFormPart(photo.kept));
  // The device may have been wiped meanwhile, and must then stay empty.
  await localPhotos.update((current) => current && { uploadedAs }, url);
  photoFiles.remove(photo.kept);
  return uploadedAs;
}

/** Frees a picked photo that nothing will use. An address on the server is left alone. */
export async function discardPhoto(url: string): Promise<void> {
  const photo = await localPhotos.get(url);
  await localPhotos.remove(url);
  if (photo && 'kept' in photo) photoFiles.remove(photo.kept);
}
