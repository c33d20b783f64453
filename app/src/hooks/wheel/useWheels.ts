import { wheelOptions, wheels } from '@meal-decider/core/wheel/collections';
import {
  arrangeWheels,
  type WheelList,
  type ListedWheel,
} from '@meal-decider/core/wheel/wheel-list';
import { t } from 'i18next';

import { usePartitions, useRecords } from '~/hooks/records/useRecords';
import { useStored } from '~/hooks/records/useStored';
import { replica } from '~/services/records/replica';
import { lastWheel } from '~/store/wheel/lastWheel';

export function wheelName({ name, origin }: ListedWheel): string {
  return name ?? t(`wheel:origins.${origin}`);
}

/** Every wheel, and the one that is open. */
export function useWheels(): WheelList & { loading: boolean } {
  const named = useRecords(wheels);
  const filled = usePartitions(wheelOptions);
  const last = useStored(lastWheel);
  return {
    ...arrangeWheels(named.records, filled.partitions, last.value),
    loading: named.loading || filled.loading || last.loading,
  };
}

/** The open wheel, for an edit made from a screen that does not show it. */
export async function readActiveWheel(): Promise<ListedWheel> {
  const [named, filled, lastId] = await Promise.all([
    replica.list(wheels),
    replica.partitions(wheelOptions),
    lastWheel.get(),
  ]);
  return arrangeWheels(named, filled, lastId).active;
}

export function closeWheel(): Promise<void> {
  return lastWheel.remove();
}

export function openWheel(id: string): Promise<void> {
  return lastWheel.set(id);
}
