import type { Day } from '../common/calendar';
import { groceryItems } from '../planner/collections';
import { aisleOf } from '../recipes/pantry';
import { deleting, filling, updating, type RecordEdit } from '../sync/replica';
import {
  groceryItemId,
  unitOf,
  type AddedItem,
  type GroceryItem,
  type ManualItem,
  type Mark,
} from './item';
import { groceryLines, marked, mergeKey, settledOf, type GroceryLine } from './list';

/** The records that one action on the list writes and deletes. */
export interface ListChange {
  save: GroceryItem[];
  drop: GroceryItem[];
}

export function editsOf({ save, drop }: ListChange): RecordEdit[] {
  const saved = save.map(groceryItemId);
  const dropped = drop.map(groceryItemId).filter((id) => !saved.includes(id));
  return [
    ...save.map((item) => updating(groceryItems, groceryItemId(item), () => item)),
    ...dropped.map((id) => deleting(groceryItems, id)),
  ];
}

function markOn(weekStart: Day, line: GroceryLine, action: Mark['action']): Mark {
  const { name, quantity, unit, aisle } = line;
  return { weekStart, action, name, quantity, unit, aisle, ...(!quantity && { unmeasured: true }) };
}

const marksOf = ({ marks }: GroceryLine, action: Mark['action']): Mark[] =>
  marks.filter((mark) => mark.action === action);

const isNeeded = ({ planned, added }: GroceryLine): boolean => planned || added.length > 0;

export function ticking(weekStart: Day, line: GroceryLine): ListChange {
  const boughtBefore = marked(line, 'checked');
  const tick = { ...markOn(weekStart, line, 'checked'), boughtBefore };
  return { save: [tick], drop: marksOf(line, 'checked') };
}

/** Goes back one step: to what had been bought before, and never to a line that is gone. */
export function unticking(line: GroceryLine): ListChange {
  const ticks = marksOf(line, 'checked');
  const save = ticks.flatMap(({ boughtBefore, ...tick }): Mark[] => {
    if (!isNeeded(line)) return [{ ...tick, boughtBefore, unticked: true }];
    const isPartOf = boughtBefore && boughtBefore < (line.quantity ?? 0);
    return isPartOf ? [{ ...tick, quantity: boughtBefore }] : [];
  });
  return { save, drop: ticks };
}

/** A planned line is only hidden, with its manual items and its tick, so that all can come back. */
export function removing(weekStart: Day, line: GroceryLine): ListChange {
  return line.planned
    ? { save: [markOn(weekStart, line, 'removed')], drop: marksOf(line, 'removed') }
    : { save: [], drop: [...line.added, ...line.marks] };
}

export function adding(
  weekStart: Day,
  lines: readonly GroceryLine[],
  typed: ManualItem,
  entryId: string
): ListChange {
  const { name, quantity } = typed;
  const aisle = aisleOf(name);
  const unit = unitOf(typed);
  const item: AddedItem = { weekStart, action: 'added', entryId, name, quantity, unit, aisle };
  const line = lines.find(({ key }) => key === mergeKey(item));
  if (!line) return { save: [item], drop: [] };
  // An old mark must not swallow the new item: it shrinks to what was needed so far, or goes.
  const needed = (isNeeded(line) && line.quantity) || 0;
  const marks = line.marks
    .filter((mark) => needed > 0 && !mark.unticked)
    .map((mark) => ({ ...mark, quantity: Math.min(needed, mark.quantity ?? needed) }));
  const settledBefore = marks.length > 0 ? settledOf({ ...line, marks }) : undefined;
  return { save: [{ ...item, settledBefore }, ...marks], drop: line.marks };
}

function unboughtIn(items: readonly GroceryItem[]): AddedItem[] {
  return groceryLines([], items).flatMap((line) => {
    const isMarked = marked(line, 'checked') !== null || marked(line, 'removed') !== null;
    return line.added.filter(
      ({ settledBefore }) => !isMarked || (settledBefore ?? -1) >= settledOf(line)
    );
  });
}

/** Moves the unbought manual items of earlier weeks into this one, unless another device has. */
export function carryingOver(weekStart: Day, earlier: readonly GroceryItem[]): RecordEdit[] {
  const weeks = [...new Set(earlier.map((item) => item.weekStart))];
  const left = weeks.flatMap((week) =>
    unboughtIn(earlier.filter((item) => item.weekStart === week))
  );
  return left.flatMap((item) => {
    const moved = { ...item, weekStart, settledBefore: undefined };
    return [
      filling(groceryItems, groceryItemId(moved), moved),
      deleting(groceryItems, groceryItemId(item)),
    ];
  });
}

/** The list already follows the plan, so all that is left to do is to bring back removed items. */
export function regenerating(items: readonly GroceryItem[]): ListChange {
  return { save: [], drop: items.filter(({ action }) => action === 'removed') };
}
