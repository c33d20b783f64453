import type { Point } from '@meal-decider/core/places/geometry';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';

/** A map fills its parent, and starts with every place in view. */
export interface PlaceMapProps {
  /** The most important first: where pins collide, the earlier one is drawn. */
  places: readonly PlaceSnapshot[];
  onPressPlace: (place: PlaceSnapshot) => void;
  /** The point that was searched from. */
  origin?: Point | null;
  selectedIds?: ReadonlySet<string>;
}
