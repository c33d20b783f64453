import { CUISINES } from '@meal-decider/core/food/cuisines';
import { DIETS } from '@meal-decider/core/food/diets';
import type { KnownChoice } from '@meal-decider/core/groups/picking';
import type { PickRequest } from '@meal-decider/core/groups/requests';
import { clashesWithDiets } from '@meal-decider/core/recipes/pantry';

import type { Db } from '../../platform/database/tables';
import { findPlaceSnapshot } from '../places/queries';
import { findPublicRecipe } from '../recipes/queries';

/**
 * Looks up what a pick points at. What the others could not open, such as a private recipe or a
 * place that has gone, becomes plain text: they see its label, and nothing is claimed about it.
 */
export async function knownChoice(db: Db, request: PickRequest): Promise<KnownChoice> {
  const { label, placeId, recipeId, cuisine } = request;
  const place = placeId ? await findPlaceSnapshot(db, placeId) : undefined;
  if (place) {
    const choice = { kind: 'place', label, refId: place.id, place } as const;
    return { choice, lacksDiets: place.lacksDiets ?? [] };
  }
  const recipe = recipeId ? await findPublicRecipe(db, recipeId) : undefined;
  if (recipe) {
    const unclaimed = DIETS.filter((diet) => !recipe.dietTags.includes(diet));
    const choice = { kind: 'recipe', label, refId: recipe.id } as const;
    return { choice, lacksDiets: clashesWithDiets(recipe.ingredients, unclaimed) };
  }
  const refId = CUISINES.find((key) => key === cuisine) ?? null;
  return { choice: { kind: refId ? 'cuisine' : 'text', label, refId }, lacksDiets: [] };
}
