import { tierAllows } from '@meal-decider/core/billing/tier';
import { Mutex } from 'async-mutex';
import { favourites, type Favourite } from '@meal-decider/core/places/collections';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTier } from '~/hooks/billing/useTier';
import { removeWithUndo } from '~/hooks/kit/undo';
import { deleting, saveRecord } from '~/hooks/records/edits';
import { useRecord } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';
import { perScope } from '~/store/scope';

// Taps take turns, so that two quick ones cannot both take the last free place.
const lock = perScope(() => new Mutex());

/** Whether a place is a favourite, and the one tap that changes it or opens the paywall. */
export function useFavourite(place: PlaceSnapshot): {
  isFavourite: boolean;
  toggle(): Promise<void>;
} {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const tier = useTier();
  const { data: kept } = useRecord(favourites, place.id);

  const favourite = (): Favourite => ({
    placeId: place.id,
    placeSnapshot: place,
    createdAt: new Date().toISOString(),
  });

  async function hasRoom(): Promise<boolean> {
    const others = (await replica.list(favourites)).filter(({ id }) => id !== place.id);
    const isAllowed = tierAllows(tier, { to: 'addFavourite', held: others.length });
    if (!isAllowed)
      navigation.navigate('Paywall', {
        reason: 'addFavourite',
        wanted: { favourite: favourite() },
      });
    return isAllowed;
  }

  async function add(): Promise<void> {
    if (await hasRoom()) await saveRecord(favourites, favourite());
  }

  const remove = (): Promise<void> =>
    removeWithUndo(
      t('favourites.removed', { name: place.name }),
      [deleting(favourites, place.id)],
      { mayUndo: hasRoom }
    );

  return { isFavourite: kept !== null, toggle: () => lock().runExclusive(kept ? remove : add) };
}
