import { recipeChoice, type Choice } from '@meal-decider/core/food/choice';
import type { Picture } from '@meal-decider/core/food/pictures';
import { recipeIdOf } from '@meal-decider/core/planner/plan';
import { pictureFor } from '@meal-decider/core/wheel/picture';

import { useRecipe } from '~/hooks/recipes/useRecipe';

/** How a meal is shown: as its recipe is now, which may have been renamed, or else as planned. */
export function useMealFace(planned: Choice): { label: string; picture: Picture } {
  const { recipe } = useRecipe(recipeIdOf(planned));
  const meal = recipe ? recipeChoice(recipe) : planned;
  return { label: meal.label, picture: recipe?.pictures?.[0] ?? pictureFor(meal) };
}
