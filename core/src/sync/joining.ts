import { budgets, expenses } from '../budget/collections';
import { settings, settledBy, type Setting } from '../settings/collections';
import { withRefusal } from './entry';
import type { EntryStore } from './entry-store';

const CURRENCY_KEYS = ['currency', 'amountsIn'];
const WOULD_RELABEL =
  'Your account already has amounts in its own currency, which was kept. Retry to use this one.';

async function accountHasAmounts(store: EntryStore): Promise<boolean> {
  const held = [...(await store.entries(expenses)), ...(await store.entries(budgets))];
  return held.some(({ entry }) => entry.saved?.data);
}

/** A currency that was picked while signed out must not relabel the amounts of the account it joins. */
export async function keepAccountCurrency(store: EntryStore): Promise<void> {
  const joining = (await store.queued('edit')).filter(
    ({ collection, id, entry }) =>
      collection === settings && CURRENCY_KEYS.includes(id) && entry.edit?.signedOut
  );
  if (joining.length === 0 || !(await accountHasAmounts(store))) return;
  const saved = (await store.entries(settings)).flatMap(({ entry }) => entry.saved?.data ?? []);
  const { currency } = settledBy(saved as Setting[]);
  await store.update(joining, (entry) =>
    (entry.edit?.data as Setting).value === currency
      ? entry
      : withRefusal(entry, 'account_has_it', WOULD_RELABEL)
  );
}
