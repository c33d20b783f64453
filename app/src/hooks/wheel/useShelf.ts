import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import { arrangeShelf, type Shelf, type ShelvedWheel } from '@meal-decider/core/wheel/shelf';
import { t } from 'i18next';

import { usePartitions, useRecords } from '~/hooks/records/useRecords';
import { useStored } from '~/hooks/records/useStored';
import { replica } from '~/services/records/replica';
import { lastWheel } from '~/store/wheel/lastWheel';

export function wheelName({ name, origin }: ShelvedWheel): string {
  return name ?? t(`wheel:origins.${origin}`);
}

/** Every wheel, and the one that is open. */
export function useShelf(): Shelf & { loading: boolean } {
  const named = useRecords(wheels);
  const filled = usePartitions(wheelOptions);
  const last = useStored(lastWheel);
  return {
    ...arrangeShelf(named.records, filled.partitions, last.value),
    loading: named.loading || filled.loading || last.loading,
  };
}

/** The open wheel, for an edit made from a screen that does not show it. */
export async function readActiveWheel(): Promise<ShelvedWheel> {
  const [named, filled, lastId] = await Promise.all([
    replica.list(wheels),
    replica.partitions(wheelOptions),
    lastWheel.get(),
  ]);
  return arrangeShelf(named, filled, lastId).active;
}

export function closeWheel(): Promise<void> {
  return lastWheel.remove();
}

export function openWheel(id: string): Promise<void> {
  return lastWheel.set(id);
}
