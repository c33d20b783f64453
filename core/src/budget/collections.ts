import { daySchema, instantSchema } from '../common/calendar';
import { typedText } from '../common/text';
import { placeIdSchema } from '../places/snapshot';
import { defineCollection, type AnyCollection, type DataOf } from '../sync/collection';
import * as z from '../z';
import { isExact } from './money';
import { monthOf, monthSchema } from './month';

export const CATEGORIES = ['dining_out', 'groceries', 'coffee', 'delivery', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
const MAX_NOTE_LENGTH = 140;

function moneySchema(max: number, tooMuch: string): z.ZodMiniType<number, number> {
  return z
    .number('Enter an amount.')
    .check(z.gt(0, 'Enter an amount above 0.'), z.lte(max, tooMuch))
    .check(z.refine(isExact, 'An amount has at most three decimals.'));
}

export const limitSchema = moneySchema(1_000_000, 'The limit can be at most 1,000,000.');
const monthLimitSchema = z.object({ month: monthSchema, limit: limitSchema });

export const expenseSchema = z.object({
  amount: moneySchema(100_000_000, 'An entry can be at most 100,000,000.'),
  category: z.enum(CATEGORIES, 'Choose a category.'),
  /** The day on the person's own calendar, so no time zone can move it to another month. */
  date: daySchema,
  placeId: z.nullish(placeIdSchema),
  placeName: z.nullish(typedText({ what: 'a place name', max: 200 })),
  note: z._default(typedText({ what: 'a note', max: MAX_NOTE_LENGTH, mayBeEmpty: true }), ''),
  /** Orders the entries of one day. */
  createdAt: z.optional(instantSchema),
});

export const budgets = defineCollection({
  name: 'budgets',
  noun: ['Monthly budget', 'Monthly budgets'],
  part: 'budget',
  schema: monthLimitSchema,
  idOf: ({ month }) => month,
  partitionOf: ({ month }) => month,
  describe: ({ month, limit }, words) => `${words.money(limit)} for ${words.month(month)}`,
});

export const expenses = defineCollection({
  name: 'expenses',
  noun: ['Expense', 'Expenses'],
  part: 'budget',
  schema: expenseSchema,
  partitionOf: ({ date }) => monthOf(date),
  describe: ({ amount, date, note }, { money, day }) =>
    [`${money(amount)} on ${day(date)}`, note].filter(Boolean).join(', '),
});

export const headsUpId = ({ month, limit }: { month: string; limit: number }): string =>
  `${month}:${limit}`;

/** That the 80% heads-up came. Kept in the budget, it could overwrite a limit set elsewhere. */
export const budgetHeadsUps = defineCollection({
  name: 'budgetHeadsUps',
  noun: ['Budget heads-up', 'Budget heads-ups'],
  part: 'budget',
  schema: monthLimitSchema,
  idOf: headsUpId,
  partitionOf: ({ month }) => month,
  describe: ({ month }, words) => words.month(month),
});

export type Expense = DataOf<typeof expenses>;

export const BUDGET_COLLECTIONS: AnyCollection[] = [budgets, expenses, budgetHeadsUps];
