import { drawSample, type FillRandom } from '../common/random';
import { cuisineChoice, recipeChoice, type Choice } from '../food/choice';
import { CUISINES } from '../food/cuisines';
import { suitsDiets, type Diet } from '../food/diets';
import { sameChoice } from '../groups/sameness';
import type { Recipe } from '../recipes/recipe';
import type { ListedOption } from './options';

export const STARTER_SIZE = 8;
/** What an empty wheel shows faintly, and fills with when it is tapped. */
export const FIRST_FOODS = ['Tacos', 'Sushi', 'Pizza', 'Ramen', 'Salad', 'Burgers'];

const QUICK_MINUTES = 45;

type Idea = Pick<Recipe, 'id' | 'title' | 'dietTags' | 'course' | 'cookMinutes'>;

/**
 * The recipes that suit every one of the diets, best first: quick mains in a fresh order, then
 * slower mains from the quickest, then breakfasts.
 */
export function quickIdeas(
  recipes: readonly Idea[],
  diets: readonly Diet[],
  fill: FillRandom
): Choice[] {
  const suitable = recipes.filter(({ dietTags }) => suitsDiets(dietTags, diets));
  const isLate = ({ course }: Idea): number => Number(course === 'breakfast');
  const minutes = ({ cookMinutes }: Idea): number =>
    Math.max(cookMinutes ?? Number.MAX_SAFE_INTEGER, QUICK_MINUTES);
  return drawSample(suitable, suitable.length, fill)
    .sort((a, b) => isLate(a) - isLate(b) || minutes(a) - minutes(b))
    .map(recipeChoice);
}

export function cuisineIdeas(fill: FillRandom): Choice[] {
  const meals = CUISINES.filter((cuisine) => cuisine !== 'coffee');
  return drawSample(meals, meals.length, fill).map(cuisineChoice);
}

/** The first `count` of the ideas that equal nothing which is taken. */
export function freshIdeas(
  ideas: readonly Choice[],
  taken: readonly Choice[],
  count: number
): Choice[] {
  const fresh: Choice[] = [];
  for (const idea of ideas) {
    if (fresh.length >= count) break;
    if (!taken.some((other) => sameChoice(other, idea))) fresh.push(idea);
  }
  return fresh;
}

/**
 * Suggestions beyond the newest eight, as when two devices' wheels join. One that was ever set
 * aside is left for the next refill, since it may just have been brought back.
 */
export function surplusSuggestions(options: readonly ListedOption[]): ListedOption[] {
  return options
    .filter(({ stored }) => stored.suggested && !stored.asideUntil)
    .slice(0, -STARTER_SIZE);
}
