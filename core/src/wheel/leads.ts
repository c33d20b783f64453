// How a result in words becomes a search for recipes or for places.
import { foldText } from '../common/text';
import type { Choice } from '../food/choice';
import { CUISINES, type Cuisine } from '../food/cuisines';
import type { Diet } from '../food/diets';
import { NO_FILTER, type RecipeSearch } from '../recipes/filter';

/** Dishes that are best looked for by the kind of place that serves them. */
const SERVED_AT: Partial<Record<Cuisine, string[]>> = {
  burger: ['hamburger', 'cheeseburger'],
  chinese: ['dumpling', 'dim sum', 'chow mein'],
  coffee: ['cafe'],
  indian: ['curry', 'biryani', 'dal', 'dosa'],
  italian: ['pasta', 'spaghetti', 'lasagne', 'lasagna', 'risotto'],
  japanese: ['ramen', 'udon', 'katsu'],
  kebab: ['doner', 'shawarma'],
  mexican: ['taco', 'burrito', 'nacho', 'quesadilla'],
  'middle-eastern': ['falafel'],
  spanish: ['tapas', 'paella'],
  thai: ['pad thai'],
  vietnamese: ['pho', 'banh mi'],
};

const FILLER = /\b(?:food|night|takeaway|takeout|restaurant|place|some(?:thing)?)\b|['’]/g;
const DECORATION = /[\s!-/:-@[-`{-~\u2000-\u2bff\ufe0f\u{1f000}-\u{1faff}]+/gu;

/** What a label is about: "Thai food! 🌶️" gives "thai". */
function subjectOf(label: string): string {
  return foldText(label).replace(FILLER, '').replace(DECORATION, ' ').trim();
}

/** By cuisine where the catalogue has that one, and otherwise by words, as for "Pizza". */
export function recipeSearchFor(
  { kind, label, refId }: Choice,
  diets: Diet[],
  cuisinesWithRecipes: readonly string[]
): RecipeSearch | undefined {
  if (kind === 'cuisine' && refId && cuisinesWithRecipes.includes(refId)) {
    return { ...NO_FILTER, diets, cuisines: [refId], q: '' };
  }
  // A search for no words would find every recipe.
  const q = subjectOf(label);
  return q ? { ...NO_FILTER, diets, q } : undefined;
}

/** A cuisine where the label is one or a dish of one; otherwise it may be a place's name. */
export function placeSearchFor({
  kind,
  label,
  refId,
}: Choice): { cuisine: string } | { name: string } {
  if (kind === 'cuisine' && refId) return { cuisine: refId };
  const subject = subjectOf(label);
  const cuisine = CUISINES.find((key) =>
    [key.replace('-', ' '), ...(SERVED_AT[key] ?? [])].some(
      (word) => subject === word || subject === `${word}s`
    )
  );
  return cuisine ? { cuisine } : { name: label };
}
