import { budgets, expenses } from '@meal-decider/core/budget/collections';
import { planSlots } from '@meal-decider/core/planner/collections';
import { settings } from '@meal-decider/core/settings/collections';
import { keepOnlyUnsent } from '@meal-decider/core/sync/ownership';
import { SYNC_LIMITS } from '@meal-decider/core/sync/protocol';
import { retryRefused } from '@meal-decider/core/sync/queue';
import { filling } from '@meal-decider/core/sync/replica';
import { wheels } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';

import { DAY } from '../../platform/durations';
import { PASSWORD, type Account } from '../../testing/client';
import { serverForFile } from '../../testing/fixtures';
import { expireMarkers } from './expiry';
import { renewEpoch } from './queries';
import { change } from './testing/changes';
import { newDevice } from './testing/device';

const server = await serverForFile();
const daysAgo = (days: number) => Date.now() - days * DAY;
const send = (account: Account, ...changes: unknown[]) => account.post('/sync', { changes });
const namesOn = async ({ replica }: ReturnType<typeof newDevice>) =>
  (await replica.list(wheels)).map(({ data }) => data.name).sort();

async function syncedDevice(account: Account) {
  const device = newDevice();
  await device.sync(account);
  return device;
}

async function erase(account: Account, part: string) {
  const { body } = await account.delete(`/account/data/${part}`, { password: PASSWORD });
  await vi.waitFor(async () => {
    expect((await server.get(`/deletions/${body.receiptId}`)).body.status).not.toBe('hidden');
  }, 10_000);
}

describe('a part that was erased', () => {
  it('leaves a device that was offline, which keeps what it made afterwards', async () => {
    const [ana, edited] = [await server.signUp(), randomUUID()];
    await send(ana, change(wheels, { name: 'Synced' }), change(wheels, { name: 'Old' }, edited));
    await send(ana, change(budgets, { month: '2026-03', limit: 300 }));
    const phone = await syncedDevice(ana);
    await phone.save(wheels, edited, { name: 'Edited before' });
    await phone.save(wheels, randomUUID(), { name: 'Made before' });
    phone.disk.values.set(`owner/${ana.id}/diners/`, 'Synced names');

    await erase(ana, 'wheels');
    await phone.save(wheels, randomUUID(), { name: 'Made after' });
    await phone.sync(ana);

    for (const device of [phone, await syncedDevice(ana)]) {
      expect(await namesOn(device)).toEqual(['Made after']);
      expect(await device.replica.list(budgets)).toHaveLength(1);
      expect([...device.disk.values.values()].join()).not.toMatch(/Synced|before|Old/);
    }
    expect(await phone.queue()).toMatchObject({ waiting: 0, refused: 0 });
  });

  it('takes in signed-out records, however long ago they were made', async () => {
    const [ana, phone] = [await server.signUp(), newDevice()];
    await phone.save(wheels, randomUUID(), { name: 'Signed out' });
    await erase(ana, 'wheels');
    await phone.sync(ana);
    expect(await namesOn(await syncedDevice(ana))).toEqual(['Signed out']);
  });

  it('spares a draft that was begun while signed out', async () => {
    const [ana, phone] = [await server.signUp(), newDevice()];
    await erase(ana, 'recipes');
    phone.disk.values.set('owner/nobody/recipeDrafts/new', 'Half a recipe');
    await phone.sync(ana);
    await phone.sync(ana);
    expect(phone.disk.values.get(`owner/${ana.id}/recipeDrafts/new`)).toBe('Half a recipe');
  });

  it('spares a later refused edit on a device that was signed out from elsewhere', async () => {
    const [ana, phone, id] = [await server.signUp(), newDevice(), randomUUID()];
    await erase(ana, 'wheels');
    await send(ana, change(wheels, { name: 'The account’s' }, id));
    await phone.save(wheels, id, { name: 'The phone’s' });
    await phone.sync(ana);

    await keepOnlyUnsent(phone.storage, ana.id);
    await phone.sync(ana);
    expect(await phone.refused()).toMatchObject([{ data: { name: 'The phone’s' } }]);
  });
});

describe('a device that has been away for longer than deletion markers last', () => {
  /** Two of its wheels were deleted elsewhere 91 days ago, and it has edited one of them. */
  async function awayDevice(others = 0) {
    const [ana, deleted, edited] = [await server.signUp(), randomUUID(), randomUUID()];
    const old = (name: string, id?: string) => change(wheels, { name }, id, daysAgo(200));
    for (let sent = 0; sent < others; sent += 500) {
      await send(ana, ...Array.from({ length: 500 }, () => old('Other')));
    }
    await send(ana, old('Kept'), old('Deleted', deleted), old('Deleted too', edited));
    const phone = await syncedDevice(ana);
    await phone.save(wheels, randomUUID(), { name: 'Unsent' });
    await phone.save(wheels, edited, { name: 'Edited' });

    const recent = change(wheels, null, randomUUID(), daysAgo(SYNC_LIMITS.markerDays - 1));
    await send(
      ana,
      recent,
      ...[deleted, edited].map((id) => change(wheels, null, id, daysAgo(91)))
    );
    await expireMarkers.run(server.platform, null);
    return { ana, phone, recent };
  }

  it('fetches afresh, keeps its unsent edits and revives nothing unasked', async () => {
    const { ana, phone, recent } = await awayDevice();
    const { changes } = (await ana.get('/sync')).body;
    expect(changes.filter(({ data }) => data === null)).toEqual([recent]);

    await phone.sync(ana);
    expect(await namesOn(phone)).toEqual(['Kept', 'Unsent']);
    expect(await namesOn(await syncedDevice(ana))).toEqual(['Kept', 'Unsent']);
    const refused = await phone.refused();
    expect(refused).toMatchObject([{ data: { name: 'Edited' } }]);

    await retryRefused(phone.replica, refused);
    await phone.sync(ana);
    expect(await namesOn(await syncedDevice(ana))).toEqual(['Edited', 'Kept', 'Unsent']);
  });

  it('goes on over several pages and an interruption, and then only follows', async () => {
    const { ana, phone } = await awayDevice(1500);
    const pages: unknown[] = [];
    const watched = (cutAfter = Infinity) =>
      phone.sync(ana, (real) => ({
        async pull(since) {
          if (pages.length === cutAfter) throw new Error('Offline');
          const page = await real.pull(since);
          pages.push(Boolean(page.cursorExpired));
          return page;
        },
      }));
    await expect(watched(1)).rejects.toThrow('Offline');
    expect(await namesOn(phone)).toContain('Kept');
    await watched();
    await watched();
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.lastIndexOf(true)).toBe(0);
    expect(new Set(await namesOn(phone))).toEqual(new Set(['Kept', 'Other', 'Unsent']));
  });

  it.each([
    ['the server was restored', () => renewEpoch(server.db)],
    ['it was signed out from elsewhere', keepOnlyUnsent],
  ])('revives nothing when %s as well', async (_, happen) => {
    const { ana, phone } = await awayDevice();
    await happen(phone.storage, ana.id);
    await phone.sync(ana);
    expect(await namesOn(await syncedDevice(ana))).toEqual(['Kept', 'Unsent']);
  });
});

it('sends back what a restore lost, though it came while fetching afresh was cut off', async () => {
  const [ana, id] = [await server.signUp(), randomUUID()];
  await send(ana, change(wheels, { name: 'Since the backup' }, id));
  const phone = await syncedDevice(ana);
  await phone.replica.transact(async ({ setState }) => setState({ refetch: true }));
  const cutOff = phone.sync(ana, (real) => ({
    pull: (since) => (since ? real.pull(since) : Promise.reject(new Error('Offline'))),
  }));
  await expect(cutOff).rejects.toThrow('Offline');

  await server.db.deleteFrom('sync_records').where('id', '=', id).execute();
  await renewEpoch(server.db);
  await phone.sync(ana);
  expect(await namesOn(await syncedDevice(ana))).toEqual(['Since the backup']);
});

it('fills a gap made offline only where no other device has planned a meal', async () => {
  const ana = await server.signUp();
  await erase(ana, 'plans');
  const meal = (date: string, label: string) =>
    ({ kind: 'text', label, date, meal: 'dinner', servings: 2 }) as const;
  const [phone, tablet] = [await syncedDevice(ana), await syncedDevice(ana)];
  const [monday, tuesday, wednesday] = ['2026-03-02', '2026-03-03', '2026-03-04'];
  const idOn = (date: string) => planSlots.idOf!(meal(date, ''));
  await send(ana, change(planSlots, meal(monday, 'Planned')));
  await tablet.save(planSlots, idOn(tuesday), meal(tuesday, 'Planned offline'));

  await phone.replica.edit(
    [monday, tuesday, wednesday].map((date) => filling(planSlots, idOn(date), meal(date, 'Fill')))
  );
  for (const device of [phone, tablet, phone]) await device.sync(ana);

  for (const { replica } of [phone, tablet]) {
    const labels = (await replica.list(planSlots)).map(({ data }) => data.label);
    expect(labels).toEqual(['Planned', 'Planned offline', 'Fill']);
  }
});

it.each([
  ['noted its currency', [change(settings, { key: 'amountsIn', value: 'GBP' })]],
  ['not noted it', []],
])('a signed-out currency relabels no amounts of an account that has %s', async (_, noted) => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const coffee = { amount: 12.4, category: 'coffee', date: '2026-03-05', note: '' } as const;
  await send(ana, change(expenses, coffee), ...noted);
  const currencyAfterJoining = async (account: Account) => {
    const phone = newDevice();
    await phone.save(settings, 'currency', { key: 'currency', value: 'JPY' });
    await phone.sync(account);
    return (await (await syncedDevice(account)).replica.get(settings, 'currency'))?.value;
  };
  expect(await currencyAfterJoining(ana)).toBeUndefined();
  expect(await currencyAfterJoining(ben)).toBe('JPY');
});

it('keeps a later app’s fields through the server and an edit on this one', async () => {
  const [ana, id] = [await server.signUp(), randomUUID()];
  await send(ana, change(wheels, { name: ' Lunch', icon: { star: 2 } } as never, id));
  const phone = await syncedDevice(ana);
  await phone.save(wheels, id, { name: 'Dinner' });
  await phone.sync(ana);
  expect((await ana.get('/sync')).body.changes[0].data).toEqual({
    name: 'Dinner',
    icon: { star: 2 },
  });

  const deep = JSON.parse('['.repeat(50) + ']'.repeat(50));
  const tooMuch = [deep, 'x'.repeat(300_000)].map((icon) =>
    change(wheels, { name: 'A', icon } as never)
  );
  expect((await send(ana, ...tooMuch)).body.results).toMatchObject([
    { status: 'refused', message: 'A record nests at most 20 deep.' },
    { status: 'refused', message: expect.stringContaining('256 kB') },
  ]);
});
