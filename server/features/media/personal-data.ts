import { photoUrlOf } from '@meal-decider/core/media/photo';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  readOwned,
  UNTIL_DELETED,
  type DataDeclaration,
  type ExportedFile,
  type Subject,
} from '../../platform/personal-data';
import { keyOf, removePhotos, STORING_LIMIT_MS } from './files';
import type { PhotoRow } from './tables';

export const PHOTOS_KEY = 'photos';

const UPLOAD_POLL_MS = 100;

const pathInExport = ({ id }: PhotoRow): string => `photos/${id}.jpg`;

export async function* readyPhotos(subject: Subject): AsyncIterable<PhotoRow> {
  for await (const photo of readOwned<PhotoRow>({ name: 'photos', owner: 'owner_id' }, subject)) {
    if (photo.state === 'ready') yield photo;
  }
}

async function count({ db, userId }: Subject): Promise<number> {
  const { total } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('owner_id', '=', userId)
    .where('state', '=', 'ready')
    .executeTakeFirstOrThrow();
  return total;
}

async function* exportList(subject: Subject): AsyncIterable<unknown> {
  for await (const photo of readyPhotos(subject)) {
    const uploadedAt = new Date(photo.created_at).toISOString();
    yield { url: photoUrlOf(photo.id), file: pathInExport(photo), uploadedAt };
  }
}

async function* exportFiles(subject: Subject): AsyncIterable<ExportedFile> {
  for await (const photo of readyPhotos(subject)) {
    const bytes = await subject.platform.files.get(keyOf(photo, 'full'));
    if (bytes) yield { path: pathInExport(photo), bytes };
  }
}

/** A part's tables have released the photos that only they showed, so those are the part's. */
async function erase({ db, platform, userId, only }: Subject, limit: number): Promise<number> {
  const photos = await db
    .selectFrom('photos')
    .selectAll()
    .where('owner_id', '=', userId)
    .$if(only !== undefined, (query) => query.where('state', '=', 'released'))
    .limit(limit)
    .execute();
  // An upload under way may yet write its files. It will be refused, and then removes them itself.
  const settled = photos.filter(
    ({ state, created_at }) => state !== 'storing' || created_at < Date.now() - STORING_LIMIT_MS
  );
  await removePhotos(platform, settled);
  if (settled.length < photos.length) await sleep(UPLOAD_POLL_MS);
  return photos.length;
}

export const personalData: DataDeclaration[] = [
  {
    name: 'photos',
    personal: true,
    part: 'several',
    usesFiles: true,
    what: 'Photos that you upload and their thumbnails, without location or camera details',
    why: 'To show them on your profile, posts, tips and recipes',
    keptFor: UNTIL_DELETED,
    holdings: [
      {
        key: PHOTOS_KEY,
        label: 'Photos',
        noun: ['photo', 'photos'],
        seenBy: 'Seen wherever you used them',
        part: 'account',
        count,
        export: exportList,
        files: exportFiles,
      },
    ],
    erase,
  },
];
