import { Refusal } from '@meal-decider/core/common/refusal';
import type { Collection } from '@meal-decider/core/sync/collection';
import { SyncEngine, type Transport } from '@meal-decider/core/sync/engine';
import { migrateDevice } from '@meal-decider/core/sync/migrations';
import { handOver, NOBODY, storageOf } from '@meal-decider/core/sync/ownership';
import { pageSchema, pushAnswerSchema } from '@meal-decider/core/sync/protocol';
import { listRefused, summariseQueue } from '@meal-decider/core/sync/queue';
import { deleting, Replica, updating } from '@meal-decider/core/sync/replica';
import { memoryStorage } from '@meal-decider/core/sync/testing/memory-storage';

import type { Account, Answer, Client } from '../../../testing/client';

function bodyOf({ status, body }: Answer) {
  if (status !== 200) throw new Refusal(status, body.code, body.message);
  return body;
}

function transportOf(client: Client): Transport {
  return {
    pull: async (since) => pageSchema.parse(bodyOf(await client.get(`/sync?since=${since ?? ''}`))),
    push: async (changes) =>
      pushAnswerSchema.parse(bodyOf(await client.post('/sync', { changes }))),
    uploadPhotos: () => Promise.reject(new Error('This device has no photos')),
  };
}

/** The app's own replica and engine, on a disk in memory and a clock that can be wrong. */
export function newDevice(skewMs = 0) {
  const clock = { skewMs };
  const { storage, disk } = memoryStorage();
  let owner = NOBODY;
  const replica = new Replica({
    storage: { transact: (work) => storageOf(storage, owner).transact(work) },
    hasAccount: () => owner !== NOBODY,
    now: () => Date.now() + clock.skewMs,
  });
  async function signIn(accountId: string) {
    await migrateDevice(storage);
    if (owner !== accountId) await handOver(storage, NOBODY, accountId);
    owner = accountId;
  }
  return {
    ...{ replica, storage, disk, clock, signIn },
    save: <Data>(collection: Collection<Data>, id: string, data: Data) =>
      replica.edit([updating(collection, id, () => data)]),
    remove: <Data>(collection: Collection<Data>, id: string) =>
      replica.edit([deleting(collection, id)]),
    queue: () => summariseQueue(replica),
    refused: () => listRefused(replica),
    /** `meddle` replaces parts of the transport, to break or watch it. */
    async sync(account: Account, meddle?: (real: Transport) => Partial<Transport>) {
      const real = transportOf(account);
      await signIn(account.id);
      await new SyncEngine(replica, { ...real, ...meddle?.(real) }).sync();
    },
  };
}
