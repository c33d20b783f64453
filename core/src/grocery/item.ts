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
  /** For a tick, how much was on the list when it was ticked. */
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
    z.extend(sharedFields, { action: z.enum(['checked', 'removed']) }),
    z.extend(sharedFields, { action: z.literal('added'), entryId: z.uuid() }),
  ],
  'An item is added, checked or removed.'
);

export type GroceryItem = z.infer<typeof groceryItemSchema>;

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

type Measured = Pick<Ingredient, 'name' | 'quantity' | 'unit'>;

/** Without an amount a unit says nothing, so "salt" and "a pinch of salt" are one line. */
export function unitOf({ quantity, unit }: Measured): string | null {
  return quantity ? normaliseUnit(unit) : null;
}

/** Equal for items that merge: the same lower-cased name and the same unit. */
export function mergeKey(item: Measured): string {
  return `${cleanLine(item.name).toLowerCase()}\n${unitOf(item) ?? ''}`;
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
  const subject = item.action === 'added' ? item.entryId : fingerprint(mergeKey(item));
  return `${item.weekStart}:${item.action}:${subject}`;
}
