import { useQuery } from '@tanstack/react-query';

import { deviceCache } from '~/services/records/deviceCache';
import type { Store } from '~/services/storage';

/** A value of a device-only store, kept current; null if there is none. */
export function useStored<T>(store: Store<T>, key?: string): { value: T | null; loading: boolean } {
  const { data, isPending } = useQuery(
    { queryKey: [store.storageKey(key)], queryFn: () => store.get(key) },
    deviceCache()
  );
  return { value: data ?? null, loading: isPending };
}
