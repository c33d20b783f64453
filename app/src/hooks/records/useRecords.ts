import type { Collection } from '@meal-decider/core/sync/collection';
import type { StoredRecord } from '@meal-decider/core/sync/replica';
import { useQuery } from '@tanstack/react-query';

import { replica } from '~/services/records/replica';
import { deviceCache } from '~/services/records/deviceCache';

const NONE: never[] = [];

/** A collection's records in id order, kept current: all, or those of one or more partitions. */
export function useRecords<Data>(
  collection: Collection<Data>,
  partition?: string | readonly string[]
): { records: StoredRecord<Data>[]; loading: boolean } {
  const partitions = typeof partition === 'string' ? [partition] : partition;
  const { data, isPending } = useQuery(
    {
      queryKey: [collection.name, 'list', partitions],
      queryFn: () => replica.list(collection, partitions),
    },
    deviceCache()
  );
  return { records: data ?? NONE, loading: isPending };
}

/** One record's data, kept current; null if there is none. */
export function useRecord<Data>(
  collection: Collection<Data>,
  id: string | null | undefined
): { data: Data | null; loading: boolean } {
  const { data, isPending } = useQuery(
    {
      queryKey: [collection.name, 'one', id],
      queryFn: () => (id ? replica.get(collection, id) : null),
    },
    deviceCache()
  );
  return { data: data ?? null, loading: isPending && Boolean(id) };
}

/** The names of the partitions that hold records, in order. */
export function usePartitions<Data>(collection: Collection<Data>): {
  partitions: string[];
  loading: boolean;
} {
  const { data, isPending } = useQuery(
    { queryKey: [collection.name, 'partitions'], queryFn: () => replica.partitions(collection) },
    deviceCache()
  );
  return { partitions: data ?? NONE, loading: isPending };
}
