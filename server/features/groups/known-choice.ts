import { CUISINES } from '@meal-decider/core/food/cuisines';
import type { KnownChoice } from '@meal-decider/core/groups/picking';
import type { PickRequest } from '@meal-decider/core/groups/requests';

import type { Db } from '../../platform/database/tables';
import { findPlaceSnapshot } from '../places/queries';

/**
 * Looks up what a pick points at. What the others could not open, such as a private recipe or a
 * place that has gone, becomes plain text: they see its label, and nothing is claimed about it.
 */
export async function knownChoice(db: Db, request: PickRequest): Promise<KnownChoice> {
  const { label, placeId, cuisine } = request;
  const place = placeId ? await findPlaceSnapshot(db, placeId) : undefined;
  if (place) {
    const choice = { kind: 'place', label, refId: place.id, place } as const;
    return { choice, lacksDiets: place.lacksDiets ?? [] };
  }
  const refId = CUISINES.find((key) => key === cuisine) ?? null;
  return { choice: { kind: refId ? 'cuisine' : 'text', label, refId }, lacksDiets: [] };
}
