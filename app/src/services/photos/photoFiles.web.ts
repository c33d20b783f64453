import type { PhotoFiles } from './photoFiles';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

// A browser keeps the photo itself in the store, as a data address. It has no image cache to
// clear, because the server forbids caching people's photos.
export const photoFiles: PhotoFiles = {
  async keep(temporaryUri) {
    const blob = await blobAt(temporaryUri);
    URL.revokeObjectURL(temporaryUri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
  uriOf: (kept) => kept,
  asFormPart: blobAt,
  remove: () => undefined,
  removeById: () => undefined,
  dropOriginal: (uri) => URL.revokeObjectURL(uri),
  removeAll: async () => undefined,
};
