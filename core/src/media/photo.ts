import * as z from '../z';

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_PHOTOS_PER_ACCOUNT = 5000;
/** The longest side of a stored photo and of its thumbnail, in pixels. */
export const PHOTO_SIDE = 1600;
export const THUMBNAIL_SIDE = 480;

const PHOTO_URL = /^\/api\/media\/([0-9a-f]{32})\.jpg$/;
const LOCAL_PHOTO = /^local-photo:[0-9a-f]{32}$/;
const NOT_A_PHOTO = 'That is not the address of an uploaded photo.';

/** Addresses are relative, so that records outlive a move of the server. */
export const photoUrlSchema = z.string(NOT_A_PHOTO).check(z.regex(PHOTO_URL, NOT_A_PHOTO));
export const uploadedPhotoSchema = z.object({ url: photoUrlSchema });

export const photoUrlOf = (id: string): string => `/api/media/${id}.jpg`;
export const photoIdOf = (url: string): string | undefined => PHOTO_URL.exec(url)?.[1];

/** Where an export keeps the photo with this address. */
export function photoFileOf(url: string): string | undefined {
  return PHOTO_URL.test(url) ? url.replace('/api/media/', 'photos/') : undefined;
}

/** The small copy of an upload. Any other address is given back as it is. */
export function thumbnailOf(url: string): string {
  return PHOTO_URL.test(url) ? url.replace(/\.jpg$/, '.thumb.jpg') : url;
}

/** What a record holds for a photo that is still only on the device. */
export const localPhotoOf = (id: string): string => `local-photo:${id}`;
export const localPhotoIdOf = (url: string): string => url.slice(localPhotoOf('').length);
export const isLocalPhoto = (url: string): boolean => LOCAL_PHOTO.test(url);
