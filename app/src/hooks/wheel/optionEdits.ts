import { dayOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import { Mutex } from 'async-mutex';
import type { Choice } from '@meal-decider/core/food/choice';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { RecordEdit } from '@meal-decider/core/sync/replica';
import { wheelOptions, type WheelOption } from '@meal-decider/core/wheel/collections';
import {
  choiceOf,
  listOptions,
  planAdd,
  reworded,
  type AddPlan,
  type ListedOption,
} from '@meal-decider/core/wheel/options';
import { planMove, positionAtEnd } from '@meal-decider/core/wheel/order';
import { freshIdeas, STARTER_SIZE, surplusSuggestions } from '@meal-decider/core/wheel/starters';
import { t } from 'i18next';

import { showFailure } from '~/hooks/kit/notices';
import { editWithUndo, removeWithUndo } from '~/hooks/kit/undo';
import { deleting, editRecords, saving, updating } from '~/hooks/records/edits';
import { saveForm } from '~/hooks/records/forms';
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

/** Changes an option as it is stored by then, unless it has gone. */
function changing(id: string, change: (option: WheelOption) => WheelOption): RecordEdit {
  return updating(wheelOptions, id, (current) => (current ? change(current) : undefined));
}

async function optionsOfEveryWheel(): Promise<ListedOption[]> {
  return listOptions(await replica.list(wheelOptions), dayOf(new Date()));
}

const isAside = ({ standing }: ListedOption): boolean => standing === 'notTonight';

export interface Addition extends AddPlan {
  /** Of the options that were made. */
  ids: string[];
}

/** A suggestion that is added on purpose becomes the person's own, and outlasts a refill. */
export function addOptions(wheelId: string, choices: readonly Choice[]): Promise<Addition> {
  return withOptions(wheelId, async (options) => {
    const isWanted = ({ stored }: ListedOption, { kind, refId }: Choice): boolean =>
      Boolean(stored.suggested && refId) && stored.kind === kind && stored.refId === refId;
    const adopted = options.filter((option) => choices.some((choice) => isWanted(option, choice)));
    const plan = planAdd(
      choicesOf(options),
      choices.filter((choice) => !adopted.some((option) => isWanted(option, choice)))
    );
    const now = Date.now();
    const made = plan.added.map((choice, nth) =>
      saving(wheelOptions, {
        ...choiceOf(choice),
        wheelId,
        position: positionAtEnd(options, nth, now),
      })
    );
    await editRecords([
      ...made,
      ...adopted.map(({ id }) => changing(id, (option) => ({ ...option, suggested: undefined }))),
    ]);
    const added = [...choicesOf(adopted), ...plan.added];
    return { ...plan, added, ids: made.map(({ id }) => id) };
  });
}

/** Takes back what was just added. */
export function withdrawOptions(ids: readonly string[]): Promise<void> {
  return editRecords(ids.map((id) => deleting(wheelOptions, id)));
}

/** Edits that put ideas in the place of suggestions, passing over what is set aside on any wheel. */
async function replacing(
  wheelId: string,
  options: ListedOption[],
  replaced: ListedOption[],
  ideas: readonly Choice[],
  count: number
): Promise<RecordEdit[]> {
  const kept = options.filter((option) => !replaced.includes(option));
  const taken = choicesOf([...kept, ...(await optionsOfEveryWheel()).filter(isAside)]);
  // A suggestion that is set aside stays only as a reminder, and takes no room.
  const held = kept.filter((option) => !(option.stored.suggested && isAside(option)));
  const { added } = planAdd(choicesOf(held), freshIdeas(ideas, taken, count));
  const now = Date.now();
  return [
    ...added.map((choice, nth) => {
      const position = positionAtEnd(kept, nth, now);
      const option = { ...choiceOf(choice), wheelId, position, suggested: true };
      return saving(wheelOptions, option, replaced[nth]?.id);
    }),
    ...replaced.slice(added.length).map(({ id }) => deleting(wheelOptions, id)),
  ];
}

/** Replaces a starter's suggestions with the first ideas that will do, and keeps the person's own. */
export function suggestOptions(wheelId: string, ideas: readonly Choice[]): Promise<void> {
  return withOptions(wheelId, async (options) => {
    const earlier = options.filter((option) => option.stored.suggested && !isAside(option));
    await editRecords(await replacing(wheelId, options, earlier, ideas, STARTER_SIZE));
  });
}

/** Replaces those of a starter's suggestions that are not among its ideas any more. */
export function replaceUnsuitable(wheelId: string, ideas: readonly Choice[]): Promise<void> {
  const suitable = new Set(ideas.map(({ refId }) => refId));
  return withOptions(wheelId, async (options) => {
    const unsuitable = options.filter(
      (option) => option.stored.suggested && !isAside(option) && !suitable.has(option.choice.refId)
    );
    if (unsuitable.length === 0) return;
    await editRecords(await replacing(wheelId, options, unsuitable, ideas, unsuitable.length));
  });
}

export function dropSurplus(wheelId: string): Promise<void> {
  return withOptions(wheelId, (options) =>
    withdrawOptions(surplusSuggestions(options).map(({ id }) => id))
  );
}

export function moveOption({ id, stored }: ListedOption, toIndex: number): Promise<void> {
  return withOptions(stored.wheelId, (options) =>
    editRecords(
      planMove(options, id, toIndex).map(({ id: moved, position }) =>
        changing(moved, (option) => ({ ...option, position }))
      )
    )
  );
}

export function relabelOption({ id, stored }: ListedOption, label: string): Promise<boolean> {
  return saveForm(wheelOptions, id, { opened: stored, edited: reworded(stored, label) });
}

/** Edits that put an option and its equals on every wheel aside, or back, as of a day. */
async function returningOn(asideUntil: Day, { choice }: ListedOption): Promise<RecordEdit[]> {
  const setsAside = asideUntil > dayOf(new Date());
  return (await optionsOfEveryWheel())
    .filter((other) => isAside(other) !== setsAside && sameChoice(other.choice, choice))
    .map(({ id }) => changing(id, (option) => ({ ...option, asideUntil })));
}

export async function bringBack(option: ListedOption): Promise<void> {
  await editRecords(await returningOn(dayOf(new Date()), option));
}

export async function setAside(option: ListedOption): Promise<void> {
  const edits = await returningOn(shiftDay(dayOf(new Date()), 1), option);
  await editWithUndo(t('wheel:setAside', { label: option.choice.label }), edits);
}

export async function deleteOption({ id, stored }: ListedOption): Promise<void> {
  // A wheel that is open only by default would give way to another once it is empty.
  await openWheel(stored.wheelId);
  await removeWithUndo(t('wheel:deleted', { name: stored.label }), [deleting(wheelOptions, id)]);
}
