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

/** The whole percent of the limit that is spent. */
export const percentOf = ({ limit, total }: Standing): number =>
  Math.floor((thousandths(total) * 100) / thousandths(limit));

/** The entry's month before and after saving it; null if it has no limit or would not go up. */
async function riseBy(
  replica: Replica,
  { id, data }: StoredRecord<Expense>
): Promise<{ before: Standing; after: Standing } | null> {
  const { month, limit, total, entries } = await readMonth(replica, monthOf(data.date));
  const raised = totalOf([...entries.filter((entry) => entry.id !== id), { id, data }]);
  if (limit === null || raised <= total) return null;
  return { before: { month, limit, total }, after: { month, limit, total: raised } };
}

/** What to ask the person about before saving a new or edited entry, if anything. */
export async function overspendBy(
  replica: Replica,
  entry: StoredRecord<Expense>
): Promise<Standing | null> {
  const rise = await riseBy(replica, entry);
  return rise && levelOf(rise.after) === 'over' ? rise.after : null;
}

/** Saves the entry, and gives a heads-up if it takes the month to 80%, or finds it there unsaid. */
export async function saveExpense(
  replica: Replica,
  entry: StoredRecord<Expense>
): Promise<Standing | null> {
  const rise = await riseBy(replica, entry);
  const edits = [updating(expenses, entry.id, () => entry.data)];
  let headsUp: Standing | null = null;
  if (rise) {
    const { before, after } = rise;
    edits.push(
      updating(budgetHeadsUps, headsUpId(after), (came) => {
        // One that came for an entry since corrected or deleted no longer counts.
        if (levelOf(after) === 'under') return came ? null : undefined;
        if (came && levelOf(before) !== 'under') return undefined;
        headsUp = after;
        return { month: after.month, limit: after.limit };
      })
    );
  }
  await replica.edit(edits);
  return headsUp;
}
