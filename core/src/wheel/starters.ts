import { drawSample, type FillRandom } from '../common/random';
import { cuisineChoice, recipeChoice, type Choice } from '../food/choice';
import { CUISINES } from '../food/cuisines';
import { suitsDiets, type Diet } from '../food/diets';
import type { Recipe } from '../recipes/recipe';

export const STARTER_SIZE = 8;
/** What an empty wheel shows faintly, and fills with when it is tapped. */
export const FIRST_FOODS = ['Tacos', 'Sushi', 'Pizza', 'Ramen', 'Salad', 'Burgers'];

type Idea = Pick<Recipe, 'id' | 'title' | 'dietTags' | 'course'>;

/** Recipes that suit every one of the diets. Breakfasts fill in only when mains run short. */
export function quickIdeas(
  recipes: readonly Idea[],
  diets: readonly Diet[],
  fill: FillRandom
): Choice[] {
  const suitable = recipes.filter(({ dietTags }) => suitsDiets(dietTags, diets));
  const mains = suitable.filter(({ course }) => course !== 'breakfast');
  return drawSample(mains.length >= STARTER_SIZE ? mains : suitable, STARTER_SIZE, fill).map(
    recipeChoice
  );
}

export function cuisineIdeas(fill: FillRandom): Choice[] {
  const meals = CUISINES.filter((cuisine) => cuisine !== 'coffee');
  return drawSample(meals, STARTER_SIZE, fill).map(cuisineChoice);
}
