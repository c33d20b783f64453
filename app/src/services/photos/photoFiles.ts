import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export interface PhotoFiles {
  /** Takes over a temporary JPEG, and gives the text under which it is found again. */
  keep(temporaryUri: string, id: string): Promise<string>;
  uriOf(kept: string): string;
  asFormPart(kept: string): Promise<Blob>;
  remove(kept: string): void;
  removeById(id: string): void;
  /** The picker's copy of an original, which still holds its location. */
  dropOriginal(uri: string): void;
  /** Every picked photo but those with these ids, and every picture in the image cache. */
  removeAll(exceptIds: string[]): Promise<void>;
}

const pickedFolder = (): Directory => new Directory(Paths.document, 'photos');
const fileNameOf = (id: string): string => `${id}.jpg`;
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator'];

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Only a file's name is kept, because iOS moves the app's folders with each update.
export const photoFiles: PhotoFiles = {
  async keep(temporaryUri, id) {
    pickedFolder().create({ idempotent: true });
    await new File(temporaryUri).move(new File(pickedFolder(), fileNameOf(id)));
    return fileNameOf(id);
  },
  uriOf: (kept) => new File(pickedFolder(), kept).uri,
  // React Native's FormData streams a file that is described like this.
  asFormPart: async (kept) =>
    ({ uri: photoFiles.uriOf(kept), name: kept, type: 'image/jpeg' }) as unknown as Blob,
  remove: (kept) => removeIfThere(new File(pickedFolder(), kept)),
  removeById: (id) => photoFiles.remove(fileNameOf(id)),
  dropOriginal(uri) {
    if (uri.startsWith(Paths.cache.uri)) removeIfThere(new File(uri));
  },
  async removeAll(exceptIds) {
    const spared = exceptIds.map(fileNameOf);
    if (spared.length === 0) removeIfThere(pickedFolder());
    else if (pickedFolder().exists) {
      for (const file of pickedFolder().list()) if (!spared.includes(file.name)) file.delete();
    }
    for (const name of LIBRARY_CACHES) removeIfThere(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
