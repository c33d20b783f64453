import { Refusal } from '@meal-decider/core/common/refusal';
import { MAX_PHOTOS_PER_ACCOUNT, photoIdOf, photoUrlOf } from '@meal-decider/core/media/photo';
import { createHash, randomBytes } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { keyOf, removePhotos, type PhotoName } from './files';
import { preparePhoto, type PreparedPhoto } from './prepare';

async function putFiles(
  { files }: Platform,
  photo: PhotoName,
  prepared: PreparedPhoto
): Promise<void> {
  await files.put(keyOf(photo, 'full'), prepared.full, 'image/jpeg');
  await files.put(keyOf(photo, 'thumbnail'), prepared.thumbnail, 'image/jpeg');
}

async function refuseIfFull(db: Db, userId: string): Promise<void> {
  const { total } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('owner_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (total < MAX_PHOTOS_PER_ACCOUNT) return;
  const message = `An account holds at most ${MAX_PHOTOS_PER_ACCOUNT} photos. Delete some first.`;
  throw new Refusal(409, 'too_many_photos', message);
}

/** Stores a prepared photo as an account's, and gives its address. */
export async function storePhoto(
  platform: Platform,
  userId: string,
  prepared: PreparedPhoto
): Promise<string> {
  const photo = { id: randomBytes(16).toString('hex'), owner_id: userId };
  await platform.writeAs(userId, async (trx) => {
    await refuseIfFull(trx, userId);
    await trx
      .insertInto('photos')
      .values({ ...photo, state: 'storing', created_at: Date.now() })
      .execute();
  });
  try {
    await putFiles(platform, photo, prepared);
    await platform.writeAs(userId, (trx) =>
      trx
        .updateTable('photos')
        .set({ state: 'ready' })
        .where('id', '=', photo.id)
        .returning('id')
        .executeTakeFirstOrThrow()
    );
  } catch (error) {
    await removePhotos(platform, [photo]).catch(() =>
      releasePhoto(platform.db, userId, photoUrlOf(photo.id))
    );
    throw error;
  }
  return photoUrlOf(photo.id);
}

/** Stores a picture that belongs to nobody. The same bytes always get the same address. */
export async function storeCataloguePhoto(platform: Platform, bytes: Buffer): Promise<string> {
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  const photo = { id, owner_id: null };
  await putFiles(platform, photo, await preparePhoto(bytes));
  await platform.db
    .insertInto('photos')
    .values({ ...photo, state: 'ready', created_at: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return photoUrlOf(id);
}

export class MissingPhotos extends Refusal {
  constructor(readonly urls: string[]) {
    super(400, 'photo_not_yours', 'That photo is not among your uploads. Add it again.');
  }
}

/** Refuses unless each address is one of the account's uploads or the catalogue's. */
export async function assertUsablePhotos(
  db: Db,
  userId: string,
  urls: readonly string[]
): Promise<void> {
  const ids = [...new Set(urls)].map((url) => photoIdOf(url) ?? '');
  if (ids.length === 0) return;
  const usable = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', ids)
    .where('state', '=', 'ready')
    .where(({ or, eb }) => or([eb('owner_id', '=', userId), eb('owner_id', 'is', null)]))
    .execute();
  const missing = urls.filter((url) => !usable.some(({ id }) => id === photoIdOf(url)));
  if (missing.length > 0) throw new MissingPhotos(missing);
}

/** Its address answers 404 from now on, and its files go within a minute. Others' are left alone. */
export async function releasePhoto(db: Db, userId: string, url: string): Promise<void> {
  await db
    .updateTable('photos')
    .set({ state: 'released' })
    .where('id', '=', photoIdOf(url) ?? '')
    .where('owner_id', '=', userId)
    .execute();
}

export function findVisiblePhoto(db: Db, id: string): Promise<PhotoName | undefined> {
  return db
    .selectFrom('photos')
    .leftJoin('users', 'users.id', 'photos.owner_id')
    .select(['photos.id', 'photos.owner_id'])
    .where('photos.id', '=', id)
    .where('photos.state', '=', 'ready')
    .where('users.deleting_at', 'is', null)
    .executeTakeFirst();
}
