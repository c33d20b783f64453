import { placeChoice } from '@meal-decider/core/food/choice';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useState } from 'react';

import { useAddToWheel } from '~/hooks/wheel/useAddToWheel';

export interface Selection {
  /** Undefined while nothing is being selected. */
  ids: ReadonlySet<string> | undefined;
  toggleMode: () => void;
  toggle: (place: PlaceSnapshot) => void;
  selectAll: (places: readonly PlaceSnapshot[]) => void;
  addToWheel: () => Promise<void>;
}

/** Places picked for the wheel. They are kept across searches, so that one wheel can mix cuisines. */
export function useSelection(): Selection {
  const addToWheel = useAddToWheel();
  const [picked, setPicked] = useState<PlaceSnapshot[] | null>(null);
  const ids = picked ? new Set(picked.map(({ id }) => id)) : undefined;
  const current = picked ?? [];

  return {
    ids,
    toggleMode: () => setPicked(picked ? null : []),
    toggle: (place) =>
      setPicked(
        ids?.has(place.id) ? current.filter(({ id }) => id !== place.id) : [...current, place]
      ),
    selectAll: (places) => setPicked([...current, ...places.filter(({ id }) => !ids?.has(id))]),
    async addToWheel() {
      if ((await addToWheel(current.map(placeChoice))) > 0) setPicked(null);
    },
  };
}
