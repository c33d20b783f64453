import { mondayOf } from '../common/calendar';
import { groceryItemId, groceryItemSchema } from '../grocery/item';
import { defineCollection, type AnyCollection } from '../sync/collection';
import { menuSchema, planSlotSchema, slotId } from './plan';

export const planSlots = defineCollection({
  name: 'planSlots',
  noun: ['Planned meal', 'Planned meals'],
  part: 'plans',
  schema: planSlotSchema,
  idOf: (slot) => slotId(slot),
  partitionOf: ({ date }) => mondayOf(date),
  describe: ({ label, meal, date }, { day }) => `${label} for ${meal} on ${day(date)}`,
});

export const menus = defineCollection({
  name: 'menus',
  noun: ['Saved menu', 'Saved menus'],
  part: 'plans',
  schema: menuSchema,
  describe: ({ name }) => name,
});

const GROCERY_ACTIONS = {
  added: 'added to the list',
  checked: 'ticked off',
  removed: 'taken off the list',
};

export const groceryItems = defineCollection({
  name: 'groceryItems',
  noun: ['Grocery item', 'Grocery items'],
  part: 'plans',
  schema: groceryItemSchema,
  idOf: groceryItemId,
  partitionOf: ({ weekStart }) => weekStart,
  describe: ({ name, action }) => `${name}, ${GROCERY_ACTIONS[action]}`,
});

export const PLANNER_COLLECTIONS: AnyCollection[] = [planSlots, menus, groceryItems];
