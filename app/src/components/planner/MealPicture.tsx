import type { Choice } from '@meal-decider/core/food/choice';
import { recipeIdOf } from '@meal-decider/core/planner/plan';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import type { ReactElement } from 'react';

import { FoodPicture } from '~/components/food/FoodPicture';
import { useRecipe } from '~/hooks/recipes/useRecipe';

export function MealPicture({ choice, size }: { choice: Choice; size: number }): ReactElement {
  const { recipe } = useRecipe(recipeIdOf(choice));
  return <FoodPicture picture={recipe?.pictures?.[0] ?? pictureFor(choice)} size={size} />;
}
