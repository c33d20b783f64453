import type { Transport } from '@meal-decider/core/sync/engine';
import { pageSchema, pushAnswerSchema } from '@meal-decider/core/sync/protocol';

import { http } from './http';

/** Bound to one token, so that a sync under way cannot go on as whoever signs in next. */
export function syncCalls(token: string): Pick<Transport, 'pull' | 'push'> {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    pull: async (since) =>
      pageSchema.parse((await http.get('/sync', { headers, params: { since } })).data),
    push: async (changes) =>
      pushAnswerSchema.parse((await http.post('/sync', { changes }, { headers })).data),
  };
}
