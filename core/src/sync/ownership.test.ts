import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { localPhotoOf } from '../media/photo';
import { ownRecipes } from '../recipes/collections';
import { sampleRecipe } from '../recipes/testing/sample-recipe';
import { wheels } from '../wheel/collections';
import { withSaved } from './entry';
import { migrateDevice } from './migrations';
import {
  accountsOn,
  handOver,
  keepOnlyUnsent,
  NOBODY,
  photosOn,
  removeShare,
  replicaOf,
} from './ownership';
import { summariseQueue } from './queue';
import { Replica, updating } from './replica';
import { memoryStorage } from './testing/memory-storage';

const PHOTO = localPhotoOf('a'.repeat(32));

function newDisk() {
  const { storage, disk } = memoryStorage();
  const make = (replica: Replica, name: string) =>
    replica.edit([updating(wheels, randomUUID(), () => ({ name }))]);
  return {
    ...{ storage, disk },
    make: (owner: string, name: string) => make(replicaOf(storage, owner), name),
    names: async (owner: string) =>
      (await replicaOf(storage, owner).list(wheels)).map(({ data }) => data.name).sort(),
    /** Writes as release 0.1.0 did. */
    makeAsReleased: (name: string, hasAccount = true) =>
      make(new Replica({ storage, hasAccount: () => hasAccount, now: Date.now }), name),
    put: (key: string, value: unknown) =>
      disk.values.set(key, JSON.stringify({ format: 1, value })),
  };
}

describe('a shared device', () => {
  it('shows each owner only their own, and hands over only what was made signed out', async () => {
    const { storage, make, names } = newDisk();
    await make('ana', 'Ana’s');
    await make(NOBODY, 'Guest’s');
    expect([await names('ana'), await names(NOBODY)]).toEqual([['Ana’s'], ['Guest’s']]);

    await handOver(storage, NOBODY, 'ben');
    await removeShare(storage, 'ana');
    expect([await names('ana'), await names(NOBODY)]).toEqual([[], []]);
    expect(await names('ben')).toEqual(['Guest’s']);
    expect(await accountsOn(storage)).toEqual(['ben']);
  });

  it('hands over all or nothing', async () => {
    const { storage, disk, make, names } = newDisk();
    await make(NOBODY, 'Guest’s');
    disk.full = true;
    await expect(handOver(storage, NOBODY, 'ben')).rejects.toThrow('full');
    expect([await names(NOBODY), await names('ben')]).toEqual([['Guest’s'], []]);
  });

  it('keeps of a revoked account only its unsent edits and their photos', async () => {
    const { storage, disk, put } = newDisk();
    const [replica, id] = [replicaOf(storage, 'ana'), randomUUID()];
    const fetched = (collection, id: string, data: unknown) =>
      replica.transact(({ store }) =>
        store.update([{ collection, id }], (entry) => withSaved(entry, { updatedAt: 1, data }))
      );
    await fetched(wheels, randomUUID(), { name: 'Synced wheel' });
    await fetched(ownRecipes, id, sampleRecipe({ title: 'Synced title' }));
    const edited = sampleRecipe({ title: 'Unsent', photoUrls: [PHOTO] });
    await replica.edit([updating(ownRecipes, id, () => edited)]);
    for (const name of [`photos/${PHOTO}`, 'photos/unused', 'lastWheel/', 'postponedRemovals/']) {
      put(`owner/ana/${name}`, name.startsWith('last') ? 'Synced' : 'bytes');
    }

    await keepOnlyUnsent(storage, 'ana');

    expect([...disk.values.values()].join()).not.toContain('Synced');
    expect(await replica.list(ownRecipes)).toMatchObject([{ data: { title: 'Unsent' } }]);
    expect(await photosOn(storage)).toEqual([PHOTO]);
    expect(disk.values.has('owner/ana/postponedRemovals/')).toBe(true);
  });
});

describe('what release 0.1.0 stored', () => {
  const STATE = 'signOut/records/state';
  const stateOf = (owner) => ({ owner, sealedId: 'signed', cursor: 'at', syncedAt: 1 });

  it.each([
    ['its named owner', stateOf('ana'), null, true, 'ana'],
    ['nobody, if it was made signed out', null, null, false, NOBODY],
    ['nobody, if that is who it names, whatever it holds', stateOf(null), null, true, NOBODY],
    ['whoever is signed in, if its owner is unreadable', 'junk', { id: 'ben' }, true, 'ben'],
    ['no one who could sign in, if its owner is lost', 'junk', null, true, 'unknown'],
  ])('goes to %s', async (_, state, account, hasAccount, owner) => {
    const { storage, disk, put, makeAsReleased, names } = newDisk();
    await makeAsReleased('Lunch', hasAccount);
    if (state) put(STATE, state);
    if (account) put('wipe/account/', account);
    await migrateDevice(storage);
    expect(await names(owner)).toEqual(['Lunch']);
    expect([...disk.values.keys()].filter((key) => key.startsWith('signOut/'))).toEqual([]);
  });

  it('includes what was parked for an earlier account', async () => {
    const { storage, disk, put, names } = newDisk();
    const [id, edit] = [randomUUID(), { data: { name: 'Parked' }, madeAt: 1, after: 0 }];
    put(`wipe/parked/ana/edits/wheels/${id}`, { collection: 'wheels', id, entry: { edit } });
    put(`wipe/parked/ana/photos/${PHOTO}`, { kept: 'bytes' });
    put('wipe/parked/ana/sealedId/', 'signed');
    await migrateDevice(storage);

    const replica = replicaOf(storage, 'ana');
    expect(await names('ana')).toEqual(['Parked']);
    expect(await summariseQueue(replica)).toMatchObject({ waiting: 1 });
    expect(await replica.transact(async ({ state }) => state.signedId)).toBe('signed');
    expect(await photosOn(storage)).toEqual([PHOTO]);
    expect([...disk.values.keys()].join()).not.toContain('parked');
  });

  it('and what a tab that still runs it writes later, without loss on either side', async () => {
    const { storage, put, make, makeAsReleased, names } = newDisk();
    await make('ana', 'New tab');
    await makeAsReleased('Old tab');
    put(STATE, stateOf('ana'));
    await migrateDevice(storage);
    expect(await names('ana')).toEqual(['New tab', 'Old tab']);
  });
});
