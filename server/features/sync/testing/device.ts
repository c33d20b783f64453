import { Refusal } from '@meal-decider/core/common/refusal';
import type { Collection } from '@meal-decider/core/sync/collection';
import { SyncEngine, type Transport } from '@meal-decider/core/sync/engine';
import { claimFor } from '@meal-decider/core/sync/ownership';
import { pageSchema, pushAnswerSchema } from '@meal-decider/core/sync/protocol';
import { listRefused, summariseQueue } from '@meal-decider/core/sync/queue';
import { deleting, updating } from '@meal-decider/core/sync/replica';
import { memoryReplica } from '@meal-decider/core/sync/testing/replica';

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
  const { replica, disk } = memoryReplica(() => Date.now() + clock.skewMs);
  return {
    ...{ replica, disk, clock },
    save: <Data>(collection: Collection<Data>, id: string, data: Data) =>
      replica.edit([updating(collection, id, () => data)]),
    remove: <Data>(collection: Collection<Data>, id: string) =>
      replica.edit([deleting(collection, id)]),
    queue: () => summariseQueue(replica),
    refused: () => listRefused(replica),
    /** `meddle` replaces parts of the transport, to break or watch it. */
    async sync(account: Account, meddle?: (real: Transport) => Partial<Transport>) {
      const real = transportOf(account);
      await claimFor(replica, account.id);
      await new SyncEngine(replica, { ...real, ...meddle?.(real) }, account.id).sync();
    },
  };
}
