import { QueryClient, type Query } from '@tanstack/react-query';

import { onStorageChange, type StorageChange } from '~/services/storage/changes';
import { perScope } from '~/store/scope';

export const QUEUE_KEY = '#queue';

function outdates(change: StorageChange, source: unknown): boolean {
  switch (change.type) {
    case 'records':
      return source === QUEUE_KEY
        ? change.queue
        : [source].flat().some((name) => change.collections.includes(String(name)));
    case 'value':
      return source === change.key;
    case 'unreadable':
    case 'erased':
    case 'everything':
      return true;
  }
}

async function reload(cache: QueryClient, change: StorageChange): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => outdates(change, queryKey[0]);
  // A screen that opens later must not flash what was true before.
  cache.removeQueries({ predicate: (query) => predicate(query) && !query.getObserversCount() });
  // Invalidating alone would let a first read that is under way finish, and count as current.
  await cache.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await cache.invalidateQueries({ predicate });
}

/**
 * What screens have read from the device. It is apart from the server's cache because it needs no
 * network and never goes stale by age. Keys start with the collections read, or a store's key.
 */
export const deviceCache = perScope((scope) => {
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
    },
  });
  onStorageChange((change) => scope.guard(reload(cache, change)));
  return cache;
});
