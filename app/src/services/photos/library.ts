import { PHOTO_SIDE } from '@meal-decider/core/media/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { keepPhoto } from './localPhotos';
import { photoFiles } from './photoFiles';

const JPEG_QUALITY = 0.85;

/** The system's picker needs no permission, so none is asked. A refusal in the settings holds. */
export async function mayOpenLibrary(): Promise<boolean> {
  const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
  return granted || canAskAgain;
}

/** The server reads no HEIC, and a smaller copy without metadata is all that it needs. */
async function asJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) {
    context.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return saved.uri;
}

/** Opens the system's picker. Gives the photo's local address, or null if none was chosen. */
export async function pickFromLibrary(): Promise<string | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!asset) return null;
  try {
    return await keepPhoto(await asJpeg(asset));
  } finally {
    photoFiles.dropOriginal(asset.uri);
  }
}
