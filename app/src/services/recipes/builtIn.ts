import { cuisinesOf, searcherOf } from '@meal-decider/core/recipes/search';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';

export const builtInRecipes = {
  byId: new Map(SEED_RECIPES.map((recipe) => [recipe.id, recipe])),
  search: searcherOf(SEED_RECIPES),
  cuisines: cuisinesOf(SEED_RECIPES),
};
