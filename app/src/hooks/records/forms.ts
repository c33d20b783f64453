// A form may stay open while another device edits or deletes the same thing. Every form that edits
// something saves through these, so that it changes only what the person changed in it.
import { changedFields } from '@meal-decider/core/sync/changed-fields';
import type { Collection } from '@meal-decider/core/sync/collection';
import { t } from 'i18next';

import { ask } from '~/hooks/kit/questions';
import { replica } from '~/services/records/replica';
import { catchUp } from '~/services/sync/start';

import { saveRecord } from './edits';

export interface FormEdit<Data> {
  /** What the form opened with. Left out for something new. */
  opened?: Data;
  edited: Data;
}

/** What to save, given the latest version. Null if that is gone and the person leaves it so. */
export async function mergeForm<Data extends object>(
  { opened, edited }: FormEdit<Data>,
  readLatest: () => Promise<Data | null>
): Promise<Data | null> {
  if (!opened) return edited;
  const latest = await readLatest();
  if (latest) return { ...latest, ...changedFields(opened, edited) };
  const savesAgain = await ask({
    title: t('sync:gone.title'),
    message: t('sync:gone.message'),
    yes: t('sync:gone.saveAgain'),
    no: t('sync:gone.leave'),
  });
  return savesAgain ? edited : null;
}

export function mergeRecordForm<Data extends object>(
  collection: Collection<Data>,
  id: string,
  edit: FormEdit<Data>
): Promise<Data | null> {
  return mergeForm(edit, async () => {
    await catchUp();
    return replica.get(collection, id);
  });
}

/** Resolves to whether it was saved. If not, the form stays open. */
export async function saveForm<Data extends object>(
  collection: Collection<Data>,
  id: string,
  edit: FormEdit<Data>
): Promise<boolean> {
  const data = await mergeRecordForm(collection, id, edit);
  if (data) await saveRecord(collection, data, id);
  return data !== null;
}
