import type { DataPart } from '@meal-decider/core/deletion/parts';
import { unsentPhotosIn } from '@meal-decider/core/sync/queue';

import { photosInDrafts } from '~/services/recipes/drafts';
import { replica } from '~/services/records/replica';

import { discardPhoto, localPhotos } from './localPhotos';

/** A form in another browser tab may hold a photo that no record has yet. */
const GRACE_MS = 24 * 60 * 60 * 1000;
const PHOTO_PARTS: DataPart[] = ['recipes', 'places', 'social'];

/** Removes from the device each of these picked photos that no unsent record or draft holds. */
export async function discardUnused(urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const held = await replica.transact(async ({ store }) => unsentPhotosIn(await store.unsent()));
  held.push(...(await photosInDrafts()));
  for (const url of urls) if (!held.includes(url)) await discardPhoto(url);
}

/** Finds what no form could tidy: the app was closed, or the record changed or was erased. */
export async function sweepPickedPhotos(): Promise<void> {
  const { erasedAt = {} } = await replica.transact(async ({ state }) => state);
  const before = Math.max(Date.now() - GRACE_MS, ...PHOTO_PARTS.map((part) => erasedAt[part] ?? 0));
  const old: string[] = [];
  for (const url of await localPhotos.keys()) {
    const since = (await localPhotos.get(url))?.since ?? 0;
    if (since < before) old.push(url);
  }
  await discardUnused(old);
}
