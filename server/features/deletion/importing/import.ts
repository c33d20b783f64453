import type { ImportReport } from '@meal-decider/core/deletion/import-report';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { collectionNamed, COLLECTIONS } from '@meal-decider/core/sync/registry';

import type { Subject } from '../../../platform/personal-data';
import { PHOTOS_KEY } from '../../media/personal-data';
import { releaseUnusedPhotos } from '../../media/unused';
import type { CheckedChange } from '../../sync/batch';
import { applyChanges } from '../../sync/push';
import { holdingsOf } from '../declarations';
import type { ExportArchive } from './archive';
import { ImportedPhotos } from './photos';
import { tooManyRecords } from './records';
import { CHANGED_SINCE, selectRecords, type Importing } from './select';
import { Tally } from './tally';
import { termsOf } from './terms';

const OF_THE_ACCOUNT = 'These stay with the account that they were made in.';
const WITH_OTHERS = 'These involve other people, so they are not imported, nor are their photos.';

async function write(
  { platform, userId, tally }: Importing,
  records: CheckedChange[]
): Promise<void> {
  if (records.length === 0) return;
  const results = await applyChanges(platform, userId, records);
  for (const [index, { collection }] of records.entries()) {
    const { status, message = CHANGED_SINCE } = results[index] ?? {};
    if (status === 'applied') tally.take(collection.name);
    else tally.leave(collection.name, message);
  }
}

async function nameWhatStaysBehind({ platform, archive, tally }: Importing): Promise<void> {
  for (const { key, part } of holdingsOf(platform.features)) {
    if (collectionNamed(key) || key === PHOTOS_KEY) continue;
    let count = 0;
    for await (const page of archive.pagesOf(key)) {
      count += page.length;
      if (count > SYNC_LIMITS.accountRecords) throw tooManyRecords();
    }
    tally.leave(key, part === 'account' ? OF_THE_ACCOUNT : WITH_OTHERS, count);
  }
}

async function pass(plan: Omit<Importing, 'tally'>, isPreview: boolean): Promise<ImportReport> {
  const importing = { ...plan, tally: new Tally() };
  const { platform, userId, terms, tally } = importing;
  const photos = new ImportedPhotos(importing, isPreview);
  let total = 0;
  try {
    // Settings come first, so an import that is cut off leaves no amount without its currency.
    for (const collection of COLLECTIONS) {
      for await (const selected of selectRecords(importing, collection)) {
        platform.stopping.throwIfAborted();
        total += selected.length;
        if (total > SYNC_LIMITS.accountRecords) throw tooManyRecords();
        const records = await photos.attachTo(selected);
        if (isPreview) tally.take(collection.name, records.length);
        else await write(importing, records);
      }
    }
  } finally {
    if (photos.stored.length > 0) {
      await platform.writeAs(userId, (trx) => releaseUnusedPhotos(trx, userId, photos.stored));
    }
  }
  await nameWhatStaysBehind(importing);
  return tally.report(
    holdingsOf(platform.features),
    terms.currency.note ? [terms.currency.note] : []
  );
}

/**
 * The preview checks every record, so it runs first in any case: a damaged list is then refused
 * before anything is written.
 */
export async function importArchive(
  subject: Subject,
  archive: ExportArchive,
  onlyCount: boolean
): Promise<ImportReport> {
  const plan = { ...subject, archive, terms: await termsOf(archive, subject) };
  const preview = await pass(plan, true);
  return onlyCount ? preview : pass(plan, false);
}
