import {
  pageSchema,
  pushAnswerSchema,
  type Change,
  type Page,
  type PushAnswer,
} from '@meal-decider/core/sync/protocol';

import { http } from './http';

export async function pullPage(since: string | null): Promise<Page> {
  return pageSchema.parse((await http.get('/sync', { params: { since } })).data);
}

export async function pushChanges(changes: Change[]): Promise<PushAnswer> {
  return pushAnswerSchema.parse((await http.post('/sync', { changes })).data);
}
