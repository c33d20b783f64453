import {
  pageSchema,
  pushAnswerSchema,
  type Change,
  type Page,
  type PushAnswer,
} from '@meal-decider/core/sync/protocol';

import { http, OUTLASTING_THE_PAGE } from './http';

export async function pullPage(since: string | null): Promise<Page> {
  return pageSchema.parse((await http.get('/sync', { params: { since } })).data);
}

export async function pushChanges(changes: Change[]): Promise<PushAnswer> {
  return pushAnswerSchema.parse((await http.post('/sync', { changes })).data);
}

/** Dated by the device's clock, so the server may turn it back. The next sync then puts that right. */
export async function pushDeletion(collection: string, id: string): Promise<void> {
  const change: Change = { collection, id, updatedAt: new Date().toISOString(), data: null };
  await http.post('/sync', { changes: [change] }, OUTLASTING_THE_PAGE);
}
