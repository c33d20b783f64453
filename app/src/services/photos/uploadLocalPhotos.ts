import { isLocalPhoto } from '@meal-decider/core/media/photo';

import { uploadPhoto } from './localPhotos';

/** A copy of a record in which each photo that was only on the device has been uploaded. */
export async function uploadLocalPhotos(data: unknown): Promise<unknown> {
  const uploaded = new Map<unknown, string>();
  const text = JSON.stringify(data, (_key, value: unknown) => {
    if (typeof value === 'string' && isLocalPhoto(value)) uploaded.set(value, value);
    return value;
  });
  for (const local of uploaded.values()) uploaded.set(local, await uploadPhoto(local));
  return JSON.parse(text, (_key, value: unknown) => uploaded.get(value) ?? value);
}
