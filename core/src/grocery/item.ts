import { daySchema, mondayOf } from '../common/calendar';
import { cleanLine, typedText } from '../common/text';
import { typedAmountSchema } from '../recipes/amounts';
import { aisleSchema, type Ingredient } from '../recipes/recipe';
import { normaliseUnit } from '../recipes/units';
import * as z from '../z';

const nameSchema = typedText({ what: 'an item', max: 200 });

const sharedFields = z.object({
  weekStart: daySchema.check(
    z.refine(
      (day) => !daySchema.safeParse(day).success || mondayOf(day) === day,
      'A week starts on a Monday.'
    )
  ),
  name: nameSchema,
  /** For a tick or a removal, how much was on the list then. */
  quantity: z.nullable(z.number().check(z.gt(0, 'An amount must be above 0.'))),
  unit: z.nullable(typedText({ what: 'a unit', max: 30 })),
  aisle: aisleSchema,
});

/**
 * One thing that a person did to a week's list; the list itself is never stored. Ticks and
 * removals are separate records, so that regenerating on one phone cannot untick on another.
 */
export const groceryItemSchema = z.discriminatedUnion(
  'action',
  [
    z.extend(sharedFields, {
      action: z.enum(['checked', 'removed']),
      /** Gives a mark on "egg" another id than one on "egg 2". */
      unmeasured: z.optional(z.literal(true)),
      /** What was bought before this tick, which unticking goes back to. */
      boughtBefore: z.nullish(z.number()),
      /** Keeps an unticked line whose meal has left the plan. */
      unticked: z.optional(z.literal(true)),
    }),
    z.extend(sharedFields, {
      action: z.literal('added'),
      entryId: z.uuid(),
      /** How much of its line had been ticked or removed when it was added. */
      settledBefore: z.optional(z.number()),
    }),
  ],
  'An item is added, checked or removed.'
);

export type GroceryItem = z.infer<typeof groceryItemSchema>;
export type AddedItem = Extract<GroceryItem, { action: 'added' }>;
export type Mark = Exclude<GroceryItem, AddedItem>;

/** The amount has a field of its own, so that "5 spice powder" stays a name. */
export const manualItemSchema = z
  .object({
    name: nameSchema,
    quantity: typedAmountSchema,
    unit: typedText({ what: 'a unit', max: 30, mayBeEmpty: true }),
  })
  .check(
    z.refine(({ quantity, unit }) => quantity !== null || unit === '', {
      path: ['quantity'],
      error: 'Enter an amount, or leave the unit empty.',
    })
  );

export type ManualItem = z.output<typeof manualItemSchema>;

export type Measured = Pick<Ingredient, 'name' | 'quantity' | 'unit'>;

/** Without an amount a unit says nothing, so "salt" and "a pinch of salt" are one line. */
export function unitOf({ quantity, unit }: Measured): string | null {
  return quantity ? normaliseUnit(unit) : null;
}

/** 64-bit FNV-1a: ids are short and ASCII, and names are neither. */
function fingerprint(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index++) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n);
  }
  return hash.toString(36);
}

export function groceryItemId(item: GroceryItem): string {
  const start = `${item.weekStart}:${item.action}`;
  if (item.action === 'added') return `${start}:${item.entryId}`;
  const subject = fingerprint(`${cleanLine(item.name).toLowerCase()}\n${unitOf(item) ?? ''}`);
  return `${start}:${subject}${item.unmeasured ? ':unmeasured' : ''}`;
}
