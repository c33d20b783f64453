import type { Day } from '../common/calendar';
import { foldText } from '../common/text';
import type { Choice } from '../food/choice';
import type { StoredRecord } from '../sync/replica';
import type { WheelOption } from './collections';
import { inOrder } from './order';
import { MAX_SLICES } from './spin';

/** `overflow` is an option past the 20th, which only a merge between devices can produce. */
export type Standing = 'on' | 'notTonight' | 'overflow';

export interface ListedOption {
  id: string;
  position: number;
  choice: Choice;
  standing: Standing;
  stored: WheelOption;
}

const UNLINKED = { kind: 'text', refId: undefined, place: undefined } as const;

export function choiceOf({ kind, label, refId, place }: Choice): Choice {
  return { kind, label, ...(refId && { refId }), ...(place && { place }) };
}

/** What a choice becomes once the recipe or place behind it is gone. */
export function asPlainText({ label }: Choice): Choice {
  return { kind: 'text', label };
}

/** An option with other words. They are the person's own, and no longer lead where the old ones did. */
export function reworded(option: WheelOption, label: string): WheelOption {
  const link = foldText(label) !== foldText(option.label) && UNLINKED;
  return { ...option, ...link, label, suggested: undefined };
}

/** A wheel's options in order, each with where it stands today. Nothing here is ever stored. */
export function listOptions(
  records: readonly StoredRecord<WheelOption>[],
  today: Day
): ListedOption[] {
  const placed = records.map(({ id, data }) => ({ id, position: data.position, stored: data }));
  let slices = 0;
  return inOrder(placed).map((option) => {
    const isAside = today < (option.stored.asideUntil ?? today);
    if (!isAside) slices += 1;
    const standing = isAside ? 'notTonight' : slices > MAX_SLICES ? 'overflow' : 'on';
    return { ...option, choice: choiceOf(option.stored), standing };
  });
}

export interface AddPlan {
  added: Choice[];
  /** Cuisines, recipes and places that the wheel already holds. Typed labels may repeat. */
  alreadyThere: Choice[];
  noRoom: Choice[];
}

export function planAdd(held: readonly Choice[], offered: readonly Choice[]): AddPlan {
  const plan: AddPlan = { added: [], alreadyThere: [], noRoom: [] };
  for (const choice of offered) {
    const all = [...held, ...plan.added];
    const isTwin = ({ kind, refId }: Choice): boolean =>
      kind === choice.kind && refId === choice.refId;
    if (choice.refId && all.some(isTwin)) plan.alreadyThere.push(choice);
    else if (all.length >= MAX_SLICES) plan.noRoom.push(choice);
    else plan.added.push(choice);
  }
  return plan;
}
