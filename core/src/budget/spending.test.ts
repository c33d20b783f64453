import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { dayOf } from '../common/calendar';
import { updating } from '../sync/replica';
import { memoryReplica } from '../sync/testing/replica';
import { budgets, type Expense } from './collections';
import { shiftMonth } from './month';
import { overspendBy, percentOf, readMonth, saveExpense } from './spending';

const entry = (amount: number, more: Partial<Expense> = {}, id: string = randomUUID()) => ({
  id,
  data: { amount, category: 'groceries' as const, date: '2026-03-10', note: '', ...more },
});

async function budgetOf(limit: number, ...spent: number[]) {
  const { replica } = memoryReplica();
  const setLimit = (limit: number, month = '2026-03') =>
    replica.edit([updating(budgets, month, () => ({ month, limit }))]);
  await setLimit(limit);
  for (const amount of spent) await saveExpense(replica, entry(amount));
  return { replica, setLimit };
}

afterEach(() => vi.unstubAllEnvs());

describe('a month’s spending', () => {
  it('adds up by category, newest entry first', async () => {
    const { replica } = await budgetOf(300, 0.1);
    await saveExpense(replica, entry(0.2, { category: 'coffee', date: '2026-03-31' }));
    await saveExpense(replica, entry(50, { date: '2026-04-01' }));
    const march = await readMonth(replica, '2026-03');
    expect(march.total).toBe(0.3);
    expect(march.entries.map(({ data }) => data.amount)).toEqual([0.2, 0.1]);
    expect(march.byCategory.map(({ total }) => total)).toEqual([0, 0.1, 0.2, 0, 0]);
  });

  it('counts coffee at 18:00 on 31 March in Los Angeles in March', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const { replica } = await budgetOf(300);
    await saveExpense(replica, entry(4.5, { date: dayOf(new Date('2026-04-01T01:00:00Z')) }));
    expect((await readMonth(replica, '2026-03')).total).toBe(4.5);
    expect((await readMonth(replica, '2026-04')).total).toBe(0);
  });

  it('shows the last limit in a month without one, and writes nothing for it', async () => {
    const { replica, setLimit } = await budgetOf(300);
    await setLimit(500, '2026-08');
    const limits = ['2026-02', '2026-03', '2026-07', '2027-01'].map((m) => readMonth(replica, m));
    expect((await Promise.all(limits)).map(({ limit }) => limit)).toEqual([null, 300, 300, 500]);
    expect(await replica.list(budgets)).toHaveLength(2);
  });

  it('steps over the end of a year', () => {
    expect([shiftMonth('2026-12', 1), shiftMonth('2026-01', -1)]).toEqual(['2027-01', '2025-12']);
  });
});

describe('the heads-up', () => {
  it('comes at exactly 80%, once', async () => {
    const { replica } = await budgetOf(300.1);
    expect(await saveExpense(replica, entry(240.07))).toBeNull();
    expect(await saveExpense(replica, entry(0.01))).toMatchObject({ total: 240.08 });
    expect(await saveExpense(replica, entry(1))).toBeNull();
  });

  it('comes when the month really gets there, after a mistyped entry was corrected', async () => {
    const { replica } = await budgetOf(300, 100);
    const mistyped = entry(416);
    expect(percentOf(await saveExpense(replica, mistyped))).toBe(172);
    expect(await saveExpense(replica, entry(41.6, {}, mistyped.id))).toBeNull();
    expect(percentOf(await saveExpense(replica, entry(100)))).toBe(80);
    expect(await saveExpense(replica, entry(1))).toBeNull();
  });

  it('comes again for a new limit and in a new month', async () => {
    const { replica, setLimit } = await budgetOf(300, 250);
    await setLimit(400);
    expect(await saveExpense(replica, entry(70))).toMatchObject({ limit: 400, total: 320 });
    const april = entry(330, { date: '2026-04-02' });
    expect(await saveExpense(replica, april)).toMatchObject({ month: '2026-04' });
  });

  it('leaves the budget record alone', async () => {
    const { replica } = await budgetOf(300);
    const held = () =>
      replica.transact((t) => t.store.entry({ collection: budgets, id: '2026-03' }));
    const before = await held();
    await saveExpense(replica, entry(250));
    expect(await held()).toEqual(before);
  });
});

describe('going over the limit', () => {
  it('does not ask at exactly the limit', async () => {
    const { replica } = await budgetOf(0.3, 0.1);
    expect(await overspendBy(replica, entry(0.2))).toBeNull();
    expect(await overspendBy(replica, entry(0.21))).toMatchObject({ limit: 0.3, total: 0.31 });
  });

  it('asks, then gives one heads-up, for an entry that crosses 80% and 100%', async () => {
    const { replica } = await budgetOf(300, 100);
    const feast = entry(250);
    expect(await overspendBy(replica, feast)).toMatchObject({ total: 350 });
    expect(await saveExpense(replica, feast)).toMatchObject({ total: 350 });
    expect(await saveExpense(replica, entry(5))).toBeNull();
  });

  it('asks for an edit that raises the total or moves into a full month, and for no other', async () => {
    const { replica } = await budgetOf(300, 200);
    const dinner = entry(90);
    await saveExpense(replica, dinner);
    expect(await overspendBy(replica, entry(100, {}, dinner.id))).toBeNull();
    expect(await overspendBy(replica, entry(120, {}, dinner.id))).toMatchObject({ total: 320 });

    await saveExpense(replica, entry(120, {}, dinner.id));
    expect(await overspendBy(replica, entry(120, { note: 'Tip' }, dinner.id))).toBeNull();

    const april = entry(10, { date: '2026-04-01' });
    await saveExpense(replica, april);
    expect(await overspendBy(replica, entry(10, {}, april.id))).toMatchObject({ total: 330 });
  });
});
