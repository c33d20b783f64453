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
  describe: ({ label, meal, date }) => `${label}, ${meal} on ${date}`,
});

export const menus = defineCollection({
  name: 'menus',
  noun: ['Saved menu', 'Saved menus'],
  part: 'plans',
  schema: menuSchema,
  describe: ({ name }) => name,
});

export const groceryItems = defineCollection({
  name: 'groceryItems',
  noun: ['Grocery item', 'Grocery items'],
  part: 'plans',
  schema: groceryItemSchema,
  idOf: groceryItemId,
  partitionOf: ({ weekStart }) => weekStart,
  describe: ({ name, action }) => `${name} (${action})`,
});

export const PLANNER_COLLECTIONS: AnyCollection[] = [planSlots, menus, groceryItems];
