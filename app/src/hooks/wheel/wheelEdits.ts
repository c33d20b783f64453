import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { nameOfCopy, type ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { t } from 'i18next';

import { showNotice } from '~/hooks/kit/notices';
import { removeWithUndo } from '~/hooks/kit/undo';
import { deleting, editRecords, newRecordId, saveRecord, saving } from '~/hooks/records/edits';
import { saveForm } from '~/hooks/records/forms';
import { replica } from '~/services/records/replica';

import { closeWheel, openWheel, wheelName } from './useWheels';

export async function createWheel(name: string): Promise<void> {
  await openWheel(await saveRecord(wheels, { name }));
}

/** Resolves to whether it was renamed. A wheel that the app named has no record yet. */
export function renameWheel(wheel: ListedWheel, name: string): Promise<boolean> {
  const opened = wheel.name === undefined ? undefined : { name: wheel.name };
  return saveForm(wheels, wheel.id, { opened, edited: { name } });
}

export async function duplicateWheel(wheel: ListedWheel): Promise<void> {
  const taken = (await replica.list(wheels)).map(({ data }) => data.name);
  const name = nameOfCopy(wheelName(wheel), t('wheel:copy'), taken);
  const wheelId = newRecordId();
  const options = await replica.list(wheelOptions, [wheel.id]);
  await editRecords([
    saving(wheels, { name }, wheelId),
    ...options.map(({ data: { suggested, ...option } }) =>
      saving(wheelOptions, { ...option, wheelId })
    ),
  ]);
  await openWheel(wheelId);
  showNotice(t('wheel:duplicated', { name }));
}

export async function deleteWheel(wheel: ListedWheel): Promise<void> {
  const { id } = wheel;
  const options = await replica.list(wheelOptions, [id]);
  await removeWithUndo(
    t('wheel:deleted', { name: wheelName(wheel) }),
    [deleting(wheels, id), ...options.map((option) => deleting(wheelOptions, option.id))],
    { afterUndo: () => openWheel(id) }
  );
  await closeWheel();
}
