import * as z from '../z';
import { expenseSchema, limitSchema, type Expense } from './collections';
import { readAmount, type MoneyStyle } from './money';

export type ExpenseFields = Omit<Expense, 'amount'> & { amount: string };
/** What a new entry starts with. */
export type ExpenseDraft = Pick<Expense, 'date' | 'category' | 'placeId' | 'placeName'>;

function typedAmount(
  style: MoneyStyle,
  stored: z.ZodMiniType<number, number>
): z.ZodMiniType<number, string> {
  const read = z.transform((text: string, payload) => {
    const { amount = 0, problem } = readAmount(text, style);
    if (problem) payload.issues.push({ code: 'custom', message: problem, input: text });
    return amount;
  });
  return z.pipe(z.pipe(z.string(), read), stored);
}

export function limitFormSchema(
  style: MoneyStyle
): z.ZodMiniType<{ limit: number }, { limit: string }> {
  return z.object({ limit: typedAmount(style, limitSchema) });
}

export function expenseFormSchema(style: MoneyStyle): z.ZodMiniType<Expense, ExpenseFields> {
  const amount = typedAmount(style, expenseSchema.shape.amount);
  return z.extend(expenseSchema, { amount }) as z.ZodMiniType<Expense, ExpenseFields>;
}
