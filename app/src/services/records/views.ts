import { QueryClient, type Query } from '@tanstack/react-query';

import { onStorageEvent, type StorageEvent } from '~/services/storage/device';

/**
 * What screens have read from the device. It is apart from the server's cache because it needs no
 * network and never goes stale by age. Keys start with the collections read, or a store's key.
 */
export const views = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
  },
});

export const QUEUE_VIEW = '#queue';

function outdates(event: StorageEvent, source: unknown): boolean {
  switch (event.type) {
    case 'records':
      return source === QUEUE_VIEW
        ? event.queue
        : [source].flat().some((name) => event.collections.includes(String(name)));
    case 'value':
      return source === event.key;
    case 'unreadable':
    case 'cleared':
      return true;
    case 'failed':
      return false;
  }
}

onStorageEvent(async (event) => {
  const predicate = ({ queryKey }: Query): boolean => outdates(event, queryKey[0]);
  // A screen that opens later must not flash what was true before.
  views.removeQueries({ predicate: (query) => predicate(query) && !query.getObserversCount() });
  // Invalidating alone would let a first read that is under way finish, and count as current.
  await views.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await views.invalidateQueries({ predicate });
});
