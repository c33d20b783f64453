import { Refusal } from '@meal-decider/core/common/refusal';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import type { AnyCollection } from '@meal-decider/core/sync/collection';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import * as z from 'zod';

import type { CheckedChange } from '../../sync/batch';
import { checkChange } from '../../sync/push';
import type { ExportArchive } from './archive';
import { damaged, tooLarge } from './refusals';

/** A few bad records are left out and named. Beyond this, the file itself is wrong. */
const MAX_UNREADABLE = 100;

const entrySchema = z.looseObject({ id: z.string(), updatedAt: z.string() });

/** The record, checked as a device's would be, or what is wrong with it. */
function recordOf(collection: AnyCollection, entry: unknown): CheckedChange | string {
  const { data: fields } = entrySchema.safeParse(entry);
  if (!fields) return 'Each record needs its id and updatedAt.';
  const { id, updatedAt, ...data } = fields;
  if (collection === ownRecipes) data.isPublic = false;
  try {
    return checkChange({ collection: collection.name, id, updatedAt, data });
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/** A collection's records in an export, a page at a time and each id once. */
export async function* recordsIn(
  archive: ExportArchive,
  collection: AnyCollection,
  onUnreadable?: (why: string) => void
): AsyncIterable<CheckedChange[]> {
  const seen = new Set<string>();
  let unreadable = 0;
  for await (const entries of archive.pagesOf(collection.name)) {
    const page = [];
    for (const entry of entries) {
      const record = recordOf(collection, entry);
      if (typeof record !== 'string' && !seen.has(record.id)) {
        seen.add(record.id);
        page.push(record);
        continue;
      }
      const problem = typeof record === 'string' ? record : 'The same id is listed twice.';
      unreadable += 1;
      if (unreadable > MAX_UNREADABLE) {
        throw damaged(`${collection.name}.json in that zip is damaged. ${problem}`);
      }
      onUnreadable?.(`Could not be read. ${problem}`);
    }
    if (seen.size > SYNC_LIMITS.accountRecords) throw tooManyRecords();
    if (page.length > 0) yield page;
  }
}

export const tooManyRecords = (): Refusal =>
  tooLarge(`An account holds at most ${SYNC_LIMITS.accountRecords.toLocaleString('en')} records.`);
