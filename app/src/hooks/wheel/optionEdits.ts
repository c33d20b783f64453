import { dayOf, shiftDay } from '@meal-decider/core/common/calendar';
import { Mutex } from 'async-mutex';
import type { Choice } from '@meal-decider/core/food/choice';
import { wheelOptions } from '@meal-decider/core/wheel/collections';
import {
  choiceOf,
  listOptions,
  planAdd,
  type AddPlan,
  type ListedOption,
} from '@meal-decider/core/wheel/options';
import { planMove, positionAtEnd } from '@meal-decider/core/wheel/order';
import { t } from 'i18next';

import { showFailure } from '~/hooks/kit/notices';
import { editWithUndo, removeWithUndo } from '~/hooks/kit/undo';
import { deleting, editRecords, patchRecord, saving, updating } from '~/hooks/records/edits';
import { replica } from '~/services/records/replica';
import { perScope } from '~/store/scope';

import { openWheel } from './useWheels';

const lock = perScope(() => new Mutex());

/** Runs an edit on a wheel's options as they are stored, after those asked for before it. */
function withOptions<T>(
  wheelId: string,
  edit: (options: ListedOption[]) => Promise<T>
): Promise<T> {
  return lock().runExclusive(async () =>
    edit(listOptions(await replica.list(wheelOptions, [wheelId]), dayOf(new Date())))
  );
}

/** For an edit that has no form to show its failure in. */
export function attempt(edit: Promise<unknown>): void {
  edit.catch(showFailure);
}

const choicesOf = (options: ListedOption[]): Choice[] => options.map(({ choice }) => choice);

export function addOptions(wheelId: string, choices: readonly Choice[]): Promise<AddPlan> {
  return withOptions(wheelId, async (options) => {
    const plan = planAdd(choicesOf(options), choices);
    const now = Date.now();
    await editRecords(
      plan.added.map((choice, nth) =>
        saving(wheelOptions, {
          ...choiceOf(choice),
          wheelId,
          position: positionAtEnd(options, nth, now),
        })
      )
    );
    return plan;
  });
}

/** Replaces a starter's earlier suggestions, reusing their records, and keeps the person's own. */
export function suggestOptions(wheelId: string, choices: readonly Choice[]): Promise<void> {
  return withOptions(wheelId, (options) => {
    const own = options.filter(({ stored }) => !stored.suggested);
    const earlier = options.filter(({ stored }) => stored.suggested);
    const { added } = planAdd(choicesOf(own), choices);
    const now = Date.now();
    return editRecords([
      ...added.map((choice, nth) => {
        const position = positionAtEnd(own, nth, now);
        return saving(
          wheelOptions,
          { ...choiceOf(choice), wheelId, position, suggested: true },
          earlier[nth]?.id
        );
      }),
      ...earlier.slice(added.length).map(({ id }) => deleting(wheelOptions, id)),
    ]);
  });
}

export function moveOption({ id, stored }: ListedOption, toIndex: number): Promise<void> {
  return withOptions(stored.wheelId, (options) =>
    editRecords(
      planMove(options, id, toIndex).map((moved) =>
        updating(wheelOptions, moved.id, (current) =>
          current ? { ...current, position: moved.position } : undefined
        )
      )
    )
  );
}

/** A reworded suggestion is the person's own from then on. */
export function relabelOption({ id }: ListedOption, label: string): Promise<void> {
  return patchRecord(wheelOptions, id, { label, suggested: undefined });
}

export function bringBack({ id }: ListedOption): Promise<void> {
  return patchRecord(wheelOptions, id, { asideUntil: undefined });
}

export function setAside({ id, choice }: ListedOption): Promise<void> {
  const asideUntil = shiftDay(dayOf(new Date()), 1);
  return editWithUndo(t('wheel:setAside', { label: choice.label }), [
    updating(wheelOptions, id, (current) => (current ? { ...current, asideUntil } : undefined)),
  ]);
}

export async function deleteOption({ id, stored }: ListedOption): Promise<void> {
  // A wheel that is open only by default would give way to another once it is empty.
  await openWheel(stored.wheelId);
  await removeWithUndo(t('wheel:deleted', { name: stored.label }), [deleting(wheelOptions, id)]);
}
