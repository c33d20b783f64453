import { MINUTE } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import type { PhotoRow } from './tables';

export type PhotoName = Pick<PhotoRow, 'id' | 'owner_id'>;

/** An upload still `storing` after this long died with its server. */
export const STORING_LIMIT_MS = 2 * MINUTE;

const CATALOGUE = 'catalogue';
const KEY = /^photos\/([\w-]+)\.([0-9a-f]{32})(\.thumb)?\.jpg$/;
const SWEEP_BATCH = 50;

/** A key names the owner, so that a restore can tell whose a file is without its row. */
export function keyOf({ id, owner_id }: PhotoName, size: 'full' | 'thumbnail'): string {
  return `photos/${owner_id ?? CATALOGUE}.${id}${size === 'full' ? '' : '.thumb'}.jpg`;
}

export function photoNamedBy(key: string): PhotoName | undefined {
  const [, owner, id] = KEY.exec(key) ?? [];
  return owner && id ? { id, owner_id: owner === CATALOGUE ? null : owner } : undefined;
}

/** Files first: if the store fails, the rows are still there for the next try. */
export async function removePhotos({ db, files }: Platform, photos: PhotoName[]): Promise<void> {
  if (photos.length === 0) return;
  for (const photo of photos) {
    await files.delete(keyOf(photo, 'full'));
    await files.delete(keyOf(photo, 'thumbnail'));
  }
  const ids = photos.map(({ id }) => id);
  await db.deleteFrom('photos').where('id', 'in', ids).execute();
}

export const sweepPhotos: Job = {
  kind: 'sweep-photos',
  everyMs: MINUTE,
  async run(platform) {
    for (;;) {
      platform.stopping.throwIfAborted();
      const unwanted = await platform.db
        .selectFrom('photos')
        .select(['id', 'owner_id'])
        .where(({ or, and, eb }) =>
          or([
            eb('state', '=', 'released'),
            and([
              eb('state', '=', 'storing'),
              eb('created_at', '<', Date.now() - STORING_LIMIT_MS),
            ]),
          ])
        )
        .limit(SWEEP_BATCH)
        .execute();
      if (unwanted.length === 0) return;
      await removePhotos(platform, unwanted);
    }
  },
};

/**
 * After a restore, files may be newer than the database. Their owners' devices will send back the
 * records that use them, so they get their rows again. Those of unknown accounts are removed.
 */
export const adoptStrayPhotos: Job = {
  kind: 'adopt-stray-photos',
  async run({ db, files }) {
    for await (const key of files.keys('photos')) {
      const photo = photoNamedBy(key);
      if (!photo) continue;
      const owner = db
        .selectFrom('users')
        .select('id')
        .where('id', '=', photo.owner_id)
        .where('deleting_at', 'is', null);
      if (photo.owner_id && !(await owner.executeTakeFirst())) {
        await files.delete(key);
        continue;
      }
      const row = db.selectFrom('photos').select('id').where('id', '=', photo.id);
      // The file may have gone with its row since it was listed.
      if ((await row.executeTakeFirst()) || !(await files.get(key))) continue;
      await db
        .insertInto('photos')
        .values({ ...photo, state: 'ready', created_at: Date.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  },
};
