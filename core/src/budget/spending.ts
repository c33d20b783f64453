import { updating, type Replica, type StoredRecord } from '../sync/replica';
import {
  budgetHeadsUps,
  budgets,
  CATEGORIES,
  expenses,
  headsUpId,
  type Category,
  type Expense,
} from './collections';
import { sumOf, thousandths } from './money';
import { monthOf, type Month } from './month';

export const HEADS_UP_PERCENT = 80;

export interface MonthSpending {
  month: Month;
  /** The month's own limit, or else the last one before it. */
  limit: number | null;
  /** The month that the limit was set for. */
  limitSetFor: Month | null;
  total: number;
  byCategory: { category: Category; total: number }[];
  /** Newest first. */
  entries: StoredRecord<Expense>[];
}

/** A month's total against its limit. */
export interface Standing {
  month: Month;
  limit: number;
  total: number;
}

export const remainingOf = ({ limit, total }: Standing): number => sumOf([limit, -total]);

export function levelOf({ limit, total }: Standing): 'under' | 'near' | 'over' {
  if (total > limit) return 'over';
  return thousandths(total) * 100 >= thousandths(limit) * HEADS_UP_PERCENT ? 'near' : 'under';
}

const totalOf = (entries: StoredRecord<Expense>[]): number =>
  sumOf(entries.map(({ data }) => data.amount));
const orderOf = ({ data }: StoredRecord<Expense>): string => data.date + (data.createdAt ?? '');

/** Reads one month's entries and one limit, however many years are stored. */
export async function readMonth(replica: Replica, month: Month): Promise<MonthSpending> {
  const entries = await replica.list(expenses, [month]);
  const setFor = (await replica.partitions(budgets)).filter((other) => other <= month).at(-1);
  const budget = setFor ? await replica.get(budgets, setFor) : null;
  return {
    month,
    limit: budget?.limit ?? null,
    limitSetFor: budget?.month ?? null,
    total: totalOf(entries),
    byCategory: CATEGORIES.map((category) => ({
      category,
      total: totalOf(entries.filter(({ data }) => data.category === category)),
    })),
    entries: entries.sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1)),
  };
}

/** Where saving would leave the entry's month; null if it has no limit or would not go up. */
async function raisedStanding(
  replica: Replica,
  { id, data }: StoredRecord<Expense>
): Promise<Standing | null> {
  const { month, limit, total: before, entries } = await readMonth(replica, monthOf(data.date));
  const total = totalOf([...entries.filter((entry) => entry.id !== id), { id, data }]);
  return limit !== null && total > before ? { month, limit, total } : null;
}

/** What to ask the person about before saving a new or edited entry, if anything. */
export async function overspendBy(
  replica: Replica,
  entry: StoredRecord<Expense>
): Promise<Standing | null> {
  const standing = await raisedStanding(replica, entry);
  return standing && levelOf(standing) === 'over' ? standing : null;
}

/** Saves the entry, and gives the heads-up that it calls for: one for each month and limit. */
export async function saveExpense(
  replica: Replica,
  entry: StoredRecord<Expense>
): Promise<Standing | null> {
  const standing = await raisedStanding(replica, entry);
  const edits = [updating(expenses, entry.id, () => entry.data)];
  let headsUp: Standing | null = null;
  if (standing && levelOf(standing) !== 'under') {
    edits.push(
      updating(budgetHeadsUps, headsUpId(standing), (came) => {
        if (came) return undefined;
        headsUp = standing;
        return { month: standing.month, limit: standing.limit };
      })
    );
  }
  await replica.edit(edits);
  return headsUp;
}
