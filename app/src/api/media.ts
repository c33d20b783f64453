import { uploadedPhotoSchema } from '@meal-decider/core/media/photo';

import { http } from './http';

// A photo is far larger than any other request, and a weak connection needs the time.
const UPLOAD_TIMEOUT_MS = 60_000;

export async function postPhoto(file: Blob): Promise<string> {
  const form = new FormData();
  form.append('file', file);
  const { data } = await http.post('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
  return uploadedPhotoSchema.parse(data).url;
}

/** Null if the photo is gone. */
export async function fetchPhoto(url: string): Promise<Blob | null> {
  const { status, data } = await http.get<Blob>(url.replace(/^\/api/, ''), {
    responseType: 'blob',
    validateStatus: (code) => code === 200 || code === 404,
  });
  return status === 200 ? data : null;
}
