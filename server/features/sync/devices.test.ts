import { TIER_REFUSALS } from '@meal-decider/core/billing/tier';
import { budgets, expenses } from '@meal-decider/core/budget/collections';
import { saveExpense } from '@meal-decider/core/budget/spending';
import { Refusal } from '@meal-decider/core/common/refusal';
import { localPhotoOf } from '@meal-decider/core/media/photo';
import { favourites } from '@meal-decider/core/places/collections';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { removeShare } from '@meal-decider/core/sync/ownership';
import { discardRefused, retryRefused } from '@meal-decider/core/sync/queue';
import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { listOptions } from '@meal-decider/core/wheel/options';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import type { Account } from '../../testing/client';
import { serverForFile } from '../../testing/fixtures';
import { uploadPhoto } from '../media/testing/pictures';
import { findRecord, renewEpoch } from './queries';
import { change } from './testing/changes';
import { newDevice } from './testing/device';
import { favourite, ownRecipe } from './testing/records';

const server = await serverForFile();
const march = (limit: number) => ({ month: '2026-03', limit });
const pause = () => new Promise((resolve) => setTimeout(resolve, 100));

async function wheelNames(account: Account) {
  const device = newDevice();
  await device.sync(account);
  return (await device.replica.list(wheels)).map(({ data }) => data.name).sort();
}

async function syncedDevice(account: Account) {
  const device = newDevice();
  await device.sync(account);
  return device;
}

describe('signing in', () => {
  it('joins signed-out records to the account’s, and offers back those that it already has', async () => {
    const ana = await server.signUp();
    const [shared, deleted, unseen] = [randomUUID(), randomUUID(), randomUUID()];
    const phone = newDevice();
    await phone.save(wheels, deleted, { name: 'Made before the account deleted its own' });
    await phone.save(wheels, unseen, { name: 'Tried and removed' });
    await phone.remove(wheels, unseen);
    await ana.post('/sync', {
      changes: [
        change(wheels, { name: 'Account’s' }, shared),
        change(wheels, { name: 'Unseen' }, unseen),
        change(wheels, null, deleted),
        change(budgets, march(300)),
      ],
    });
    await phone.save(wheels, shared, { name: 'Phone’s' });
    await phone.save(budgets, '2026-03', march(300));
    await phone.sync(ana);

    expect(await wheelNames(ana)).toEqual([
      'Account’s',
      'Made before the account deleted its own',
      'Unseen',
    ]);
    expect(await phone.replica.get(wheels, shared)).toEqual({ name: 'Account’s' });
    const refused = await phone.refused();
    expect(refused).toMatchObject([{ id: shared, data: { name: 'Phone’s' } }]);

    await retryRefused(phone.replica, refused);
    await phone.sync(ana);
    expect(await wheelNames(ana)).toContain('Phone’s');
  });

  it('sets aside, and keeps, the options past the 20th of a wheel that both had filled', async () => {
    const [ana, wheelId] = [await server.signUp(), randomUUID()];
    const [laptop, phone] = [newDevice(), newDevice()];
    for (const device of [laptop, phone]) {
      for (let position = 0; position < 12; position += 1) {
        const option = { kind: 'text', label: `Dish ${position}`, wheelId, position };
        await device.save(wheelOptions, randomUUID(), option);
      }
      await device.sync(ana);
    }
    await laptop.sync(ana);

    const optionsOn = async ({ replica }) =>
      listOptions(await replica.list(wheelOptions, [wheelId]), '2026-03-02');
    const options = await optionsOn(phone);
    expect(options.map(({ standing }) => standing)).toEqual([
      ...Array(20).fill('on'),
      ...Array(4).fill('overflow'),
    ]);
    expect(await optionsOn(laptop)).toEqual(options);
    expect(await phone.refused()).toEqual([]);
  });

  it('sends nothing from a fresh install', async () => {
    const ana = await server.signUp();
    await ana.post('/sync', { changes: [change(budgets, march(300))] });
    const pushes: unknown[] = [];
    await newDevice().sync(ana, (real) => ({
      push: (sent) => (pushes.push(sent), real.push(sent)),
    }));
    expect(pushes).toEqual([]);
  });

  it('hides an expired account’s queue from the next account, and sends it when its own returns', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const phone = await syncedDevice(ana);
    await phone.save(wheels, randomUUID(), { name: 'Ana’s' });

    await phone.sync(ben);
    expect(await phone.replica.list(wheels)).toEqual([]);
    expect(await wheelNames(ben)).toEqual([]);
    await removeShare(phone.storage, ben.id);

    await phone.sync(ana);
    expect(await wheelNames(ana)).toEqual(['Ana’s']);
    await removeShare(phone.storage, ana.id);
    expect(phone.disk.values.size).toBe(0);
  });

  it('keeps the queue when the token is dead', async () => {
    const ana = await server.signUp();
    const phone = await syncedDevice(ana);
    await phone.save(wheels, randomUUID(), { name: 'Kept' });
    const signedOutMeanwhile = phone.sync(ana, (real) => ({
      push: (sent) => ana.post('/auth/logout').then(() => real.push(sent)),
    }));
    await expect(signedOutMeanwhile).rejects.toMatchObject({ status: 401 });
    expect(await phone.queue()).toMatchObject({ waiting: 1, refused: 0 });
  });
});

describe('sending', () => {
  it('corrects and resends a time that the server turns back', async () => {
    const ana = await server.signUp();
    const phone = await syncedDevice(ana);
    const codes: unknown[] = [];
    phone.clock.skewMs = 3_600_000;
    await phone.save(wheels, randomUUID(), { name: 'Fast' });
    await phone.sync(ana, (real) => ({
      // A wrong reading of the server's clock, as when the device's own jumps during a sync.
      pull: async (since) => ({
        ...(await real.pull(since)),
        serverTime: new Date(Date.now() + 3_600_000).toISOString(),
      }),
      async push(sent) {
        const answer = await real.push(sent);
        codes.push(answer.results[0]!.code ?? answer.results[0]!.status);
        return answer;
      },
    }));
    expect(codes).toEqual(['future_time', 'applied']);
    expect(Date.parse((await ana.get('/sync')).body.changes[0].updatedAt)).toBeLessThanOrEqual(
      Date.now()
    );
  });

  it('keeps an edit made while the one before it is on its way', async () => {
    const ana = await server.signUp();
    const [phone, id] = [await syncedDevice(ana), randomUUID()];
    await phone.save(wheels, id, { name: 'First' });
    const later = ['Second'];
    await phone.sync(ana, (real) => ({
      async push(sent) {
        for (const name of later.splice(0)) await phone.save(wheels, id, { name });
        return real.push(sent);
      },
    }));
    expect(await wheelNames(ana)).toEqual(['Second']);
  });

  it('keeps a refused edit with the server’s message, and lets the others through', async () => {
    const ana = await server.signUp();
    const phone = await syncedDevice(ana);
    for (let n = 0; n < 26; n += 1) await phone.save(favourites, `n${n}`, favourite(`n${n}`));
    await phone.save(wheels, randomUUID(), { name: 'Fine' });
    await phone.sync(ana);

    expect(await wheelNames(ana)).toEqual(['Fine']);
    const refused = await phone.refused();
    expect(refused).toMatchObject([{ message: TIER_REFUSALS.addFavourite }]);
    await discardRefused(phone.replica, refused);
    expect(await phone.queue()).toMatchObject({ waiting: 0, refused: 0 });
  });

  it('lets a later edit win without the photos that another device removed', async () => {
    const [ana, id] = [await server.signUp(), randomUUID()];
    const [removed, kept] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    const changes = [change(ownRecipes, ownRecipe('Pie', [removed, kept]), id)];
    await ana.post('/sync', { changes });
    const [phone, tablet] = [await syncedDevice(ana), await syncedDevice(ana)];
    await tablet.save(ownRecipes, id, ownRecipe('Pie', [kept]));
    await tablet.sync(ana);
    await pause();

    const added = await uploadPhoto(ana);
    const steps = [{ order: 1, text: 'Bake', photoUrl: removed }];
    await phone.save(ownRecipes, id, { ...ownRecipe('Tart', [removed, kept, added]), steps });
    for (const device of [phone, tablet]) {
      await device.sync(ana);
      expect(await device.queue()).toMatchObject({ waiting: 0, refused: 0 });
      expect(await device.replica.get(ownRecipes, id)).toMatchObject({
        title: 'Tart',
        photoUrls: [kept, added],
        steps: [{ text: 'Bake', photoUrl: null }],
      });
    }
  });

  it('refuses a record that points at someone else’s photo', async () => {
    const [ana, borrowed] = [await server.signUp(), await uploadPhoto(await server.signUp())];
    const changes = [change(ownRecipes, ownRecipe('Pie', [borrowed]))];
    expect((await ana.post('/sync', { changes })).body.results).toMatchObject([
      { status: 'refused', code: 'photo_not_yours', missingPhotos: [borrowed] },
    ]);
  });

  it('finds the one change for which a proxy refuses the whole request', async () => {
    const ana = await server.signUp();
    const phone = await syncedDevice(ana);
    for (const name of ['A', 'B', 'Huge', 'C']) await phone.save(wheels, randomUUID(), { name });
    await phone.sync(ana, (real) => ({
      push: (sent) =>
        JSON.stringify(sent).includes('Huge')
          ? Promise.reject(new Refusal(413, 'too_large', 'Too large.'))
          : real.push(sent),
    }));
    expect(await wheelNames(ana)).toEqual(['A', 'B', 'C']);
    expect(await phone.refused()).toMatchObject([
      { data: { name: 'Huge' }, message: 'Too large.' },
    ]);
  });

  it('uploads a photo that was picked offline, without holding up other edits', async () => {
    const ana = await server.signUp();
    const [phone, id] = [await syncedDevice(ana), randomUUID()];
    await phone.save(ownRecipes, id, ownRecipe('Pie', [localPhotoOf('a'.repeat(32))]));
    await phone.save(wheels, randomUUID(), { name: 'Fine' });
    await expect(phone.sync(ana)).rejects.toThrow('no photos');
    expect(await wheelNames(ana)).toEqual(['Fine']);

    const uploaded = ownRecipe('Pie', [await uploadPhoto(ana)]);
    await phone.sync(ana, () => ({ uploadPhotos: async () => uploaded }));
    expect(await findRecord(server.db, ana.id, ownRecipes, id)).toMatchObject(uploaded);
  });

  it('never lets a heads-up overwrite a limit that was edited elsewhere', async () => {
    const ana = await server.signUp();
    await ana.post('/sync', { changes: [change(budgets, march(300))] });
    const [phone, tablet] = [await syncedDevice(ana), await syncedDevice(ana)];
    await tablet.save(budgets, '2026-03', march(500));
    await tablet.sync(ana);
    await pause();
    const data = { amount: 250, category: 'coffee', date: '2026-03-05', note: '' } as const;
    expect(await saveExpense(phone.replica, { id: randomUUID(), data })).not.toBeNull();
    await phone.sync(ana);
    expect(await phone.replica.get(budgets, '2026-03')).toEqual(march(500));
  });
});

describe('recovering', () => {
  it('sends a restored server what it lacks, deletions included', async () => {
    const ana = await server.signUp();
    const [phone, doomed] = [await syncedDevice(ana), randomUUID()];
    await phone.save(wheels, randomUUID(), { name: 'Old' });
    await phone.save(wheels, doomed, { name: 'Deleted later' });
    await phone.sync(ana);
    const backup = await server.db
      .selectFrom('sync_records')
      .selectAll()
      .where('user_id', '=', ana.id)
      .execute();
    await phone.save(wheels, randomUUID(), { name: 'New' });
    await phone.remove(wheels, doomed);
    await phone.sync(ana);

    await server.db.deleteFrom('sync_records').where('user_id', '=', ana.id).execute();
    await server.db.insertInto('sync_records').values(backup).execute();
    await server.db
      .updateTable('sync_totals')
      .set({ seq: 2 })
      .where('user_id', '=', ana.id)
      .execute();
    await renewEpoch(server.db);

    const sent: unknown[] = [];
    await phone.sync(ana, (real) => ({
      push: (changes) => (sent.push(...changes), real.push(changes)),
    }));
    expect(sent).toHaveLength(2);
    expect(await wheelNames(ana)).toEqual(['New', 'Old']);
  });

  it('fetches again what was on an unreadable bucket', async () => {
    const ana = await server.signUp();
    const data = { amount: 5, category: 'coffee', date: '2026-03-05', note: '' } as const;
    await ana.post('/sync', { changes: [change(expenses, data)] });
    const phone = await syncedDevice(ana);
    phone.disk.values.set(`owner/${ana.id}/records/expenses/@2026-03`, 'junk');
    expect(await phone.replica.list(expenses)).toEqual([]);
    await phone.sync(ana);
    expect(await phone.replica.list(expenses)).toMatchObject([{ data }]);
  });
});
