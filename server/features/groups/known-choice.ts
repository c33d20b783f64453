import { recipeChoice } from '@meal-decider/core/food/choice';
import { CUISINES } from '@meal-decider/core/food/cuisines';
import { DIETS, type Diet } from '@meal-decider/core/food/diets';
import type { KnownChoice } from '@meal-decider/core/groups/group';
import type { NamedChoice } from '@meal-decider/core/groups/requests';
import { clashesWithDiets } from '@meal-decider/core/recipes/pantry';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';

import type { Db } from '../../platform/database/tables';
import { findPlaceSnapshot } from '../places/queries';
import { findPublicRecipe } from '../recipes/queries';

function dietsLackedBy({ ingredients, dietTags }: Recipe): Diet[] {
  return clashesWithDiets(
    ingredients,
    DIETS.filter((diet) => !dietTags.includes(diet))
  );
}

/** What "Surprise me" draws from: the built-in recipes that are main dishes. */
export const surpriseDishes = (): (KnownChoice & { suits: Diet[] })[] =>
  SEED_RECIPES.filter(({ course }) => course === 'main').map((recipe) => ({
    choice: recipeChoice(recipe),
    get lacksDiets() {
      return dietsLackedBy(recipe);
    },
    suits: recipe.dietTags,
  }));

/**
 * Looks up what a pick points at. What the others could not open, such as a private recipe or a
 * place that has gone, becomes plain text: they see its label, and nothing is claimed about it.
 */
export async function knownChoice(db: Db, request: NamedChoice): Promise<KnownChoice> {
  const { label, placeId, recipeId, cuisine } = request;
  const place = placeId ? await findPlaceSnapshot(db, placeId) : undefined;
  if (place) {
    const choice = { kind: 'place', label, refId: place.id, place } as const;
    return { choice, lacksDiets: place.lacksDiets ?? [] };
  }
  const recipe = recipeId ? await findPublicRecipe(db, recipeId) : undefined;
  if (recipe) {
    const choice = { kind: 'recipe', label, refId: recipe.id } as const;
    return { choice, lacksDiets: dietsLackedBy(recipe) };
  }
  const refId = CUISINES.find((key) => key === cuisine) ?? null;
  return { choice: { kind: refId ? 'cuisine' : 'text', label, refId }, lacksDiets: [] };
}
