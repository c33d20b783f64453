import type { Day } from '../common/calendar';
import { groceryItems } from '../planner/collections';
import { aisleOf } from '../recipes/pantry';
import { deleting, updating, type RecordEdit } from '../sync/replica';
import { groceryItemId, mergeKey, unitOf, type GroceryItem, type ManualItem } from './item';
import type { GroceryLine } from './list';

/** The records that one action on the list writes and deletes. */
export interface ListChange {
  save: GroceryItem[];
  drop: GroceryItem[];
}

export function editsOf({ save, drop }: ListChange): RecordEdit[] {
  return [
    ...save.map((item) => updating(groceryItems, groceryItemId(item), () => item)),
    ...drop.map((item) => deleting(groceryItems, groceryItemId(item))),
  ];
}

function mark(weekStart: Day, line: GroceryLine, action: 'checked' | 'removed'): GroceryItem {
  const { name, quantity, unit, aisle } = line;
  return { weekStart, action, name, quantity, unit, aisle };
}

export function ticking(weekStart: Day, line: GroceryLine, checked: boolean): ListChange {
  const tick = [mark(weekStart, line, 'checked')];
  return checked ? { save: tick, drop: [] } : { save: [], drop: tick };
}

export function removing(weekStart: Day, line: GroceryLine): ListChange {
  return {
    save: line.planned ? [mark(weekStart, line, 'removed')] : [],
    drop: [mark(weekStart, line, 'checked'), ...line.added],
  };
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
  const item: GroceryItem = { weekStart, action: 'added', entryId, name, quantity, unit, aisle };
  const key = mergeKey(item);
  const ticked = lines.find((line) => line.checked && line.key === key);
  if (!ticked) return { save: [item], drop: [] };
  // The old tick must not swallow the new item: it shrinks to what was needed so far, or goes.
  const wasNeeded = ticked.planned || ticked.added.length > 0;
  const { save, drop } = ticking(weekStart, ticked, wasNeeded && quantity !== null);
  return { save: [item, ...save], drop };
}

/** The list already follows the plan, so all that is left to do is to bring back removed items. */
export function regenerating(items: readonly GroceryItem[]): ListChange {
  return { save: [], drop: items.filter(({ action }) => action === 'removed') };
}
