import { tierAllows } from '@meal-decider/core/billing/tier';
import { cleanLine } from '@meal-decider/core/common/text';
import { cuisineName } from '@meal-decider/core/food/cuisines';
import { nearestRadiusStep } from '@meal-decider/core/places/distance';
import { cuisinesIn } from '@meal-decider/core/places/place';
import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  type PlaceFilters,
} from '@meal-decider/core/places/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTier } from '~/hooks/billing/useTier';
import { useSettledValue } from '~/hooks/kit/useSettledValue';
import { useSettings } from '~/hooks/settings/useSettings';
import type { TabParams } from '~/navigation/params';

export const NO_FILTERS: PlaceFilters = { radius: DEFAULT_RADIUS_KM };

export interface NearbyFilters {
  /** What the filter sheet holds, less what the tier no longer has. */
  chosen: PlaceFilters;
  choose: (filters: PlaceFilters) => void;
  /** The names of those that the tier does not apply. */
  leftOut: string[];
  count: number;
  isRadiusSet: boolean;
  typedName: string;
  typeName: (name: string) => void;
  /** What is searched for. A name is looked for far and wide, unless a distance is set. */
  applied: PlaceFilters;
}

/** A link's cuisine or name replaces the filters. */
export function useNearbyFilters(link: TabParams['Nearby']): NearbyFilters {
  const { t } = useTranslation('places');
  const tier = useTier();
  const { units } = useSettings();
  const [filters, choose] = useState(NO_FILTERS);
  const [typedName, typeName] = useState('');
  const [followed, setFollowed] = useState<typeof link>();
  if (link !== followed) {
    setFollowed(link);
    if (link?.cuisine || link?.name) {
      choose({ radius: filters.radius, cuisine: cuisinesIn(link.cuisine ?? '') });
      typeName(link.name ?? '');
    }
  }
  const name = useSettledValue(cleanLine(typedName));
  const radius = nearestRadiusStep(filters.radius, units);
  const isRadiusSet = radius !== nearestRadiusStep(NO_FILTERS.radius, units);
  const isAllowed = tierAllows(tier, {
    to: 'filter',
    cuisines: filters.cuisine?.length,
    openNow: filters.openNow,
  });
  const chosen = {
    ...filters,
    radius,
    ...(!isAllowed && { cuisine: filters.cuisine?.slice(0, 1), openNow: undefined }),
  };
  const { cuisine, price, minRating, openNow } = chosen;
  const widest = nearestRadiusStep(MAX_RADIUS_KM, units);
  return {
    ...{ chosen, choose, isRadiusSet, typedName, typeName },
    leftOut: isAllowed
      ? []
      : [
          ...(filters.cuisine?.slice(1).map(cuisineName) ?? []),
          ...(filters.openNow ? [t('filters.openNow')] : []),
        ],
    count: [isRadiusSet, cuisine?.length, price?.length, minRating, openNow].filter(Boolean).length,
    applied: name ? { ...chosen, name, radius: isRadiusSet ? radius : widest } : chosen,
  };
}
