import { formatDistance } from '@meal-decider/core/places/distance';

import { useSettings } from '~/hooks/settings/useSettings';

/** Puts kilometres into words, in the person's units. */
export function useDistanceWords(): (km: number) => string {
  const { units } = useSettings();
  return (km) => formatDistance(km, units);
}
