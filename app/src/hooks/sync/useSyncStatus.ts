import {
  countUnreadable,
  discardRefused,
  discardUnreadable,
  listRefused,
  retryRefused,
  summariseQueue,
  type QueueSummary,
  type RefusedEdit,
} from '@meal-decider/core/sync/queue';
import { useQuery } from '@tanstack/react-query';

import { replica } from '~/services/records/replica';
import { QUEUE_KEY, deviceCache } from '~/services/records/deviceCache';
import { useSyncState } from '~/services/sync/start';

export { sendUnsent, syncNow } from '~/services/sync/start';

export interface SyncStatus extends QueueSummary {
  refusedEdits: RefusedEdit[];
  unreadable: number;
  failure: unknown;
}

// A sync that brings nothing changes only its time, which no event announces.
const REFRESH_MS = 2000;

/** Null until it has been read. */
export function useSyncStatus(): SyncStatus | null {
  const failure = useSyncState((state) => state.failure);
  const { data } = useQuery(
    {
      queryKey: [QUEUE_KEY],
      queryFn: async () => ({
        ...(await summariseQueue(replica)),
        refusedEdits: await listRefused(replica),
        unreadable: await countUnreadable(replica),
      }),
      staleTime: 0,
      refetchInterval: REFRESH_MS,
    },
    deviceCache()
  );
  return data ? { ...data, failure } : null;
}

export const retryEdits = (edits: RefusedEdit[]): Promise<void> => retryRefused(replica, edits);
export const discardEdits = (edits: RefusedEdit[]): Promise<void> => discardRefused(replica, edits);

export async function discardSetAside(): Promise<void> {
  await discardUnreadable(replica);
  await deviceCache().invalidateQueries({ queryKey: [QUEUE_KEY] });
}
