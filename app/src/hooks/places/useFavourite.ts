import { tierAllows } from '@meal-decider/core/billing/tier';
import { Mutex } from 'async-mutex';
import { favourites } from '@meal-decider/core/places/collections';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTier } from '~/hooks/billing/useTier';
import { showFailure, showNotice } from '~/hooks/kit/notices';
import { deleteRecord, saveRecord } from '~/hooks/records/edits';
import { useRecord } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';

// Taps take turns, so that two quick ones cannot both take the last free place.
const lock = new Mutex();
const enqueue = (work: () => Promise<void>): void =>
  void lock.runExclusive(work).catch(showFailure);

/** Whether a place is a favourite, and the one tap that changes it or opens the paywall. */
export function useFavourite(place: PlaceSnapshot): { isFavourite: boolean; toggle: () => void } {
  const { t } = useTranslation(['places', 'kit']);
  const navigation = useNavigation();
  const tier = useTier();
  const { data: kept } = useRecord(favourites, place.id);

  async function add(createdAt = new Date().toISOString()): Promise<void> {
    const others = (await replica.list(favourites)).filter(({ id }) => id !== place.id);
    if (!tierAllows(tier, { to: 'addFavourite', held: others.length }))
      return navigation.navigate('Paywall', { reason: 'addFavourite' });
    await saveRecord(favourites, { placeId: place.id, placeSnapshot: place, createdAt });
  }

  async function remove(createdAt: string): Promise<void> {
    await deleteRecord(favourites, place.id);
    showNotice(t('favourites.removed', { name: place.name }), {
      label: t('kit:undo'),
      onPress: () => enqueue(() => add(createdAt)),
    });
  }

  return {
    isFavourite: kept !== null,
    toggle: () => enqueue(() => (kept ? remove(kept.createdAt) : add())),
  };
}
