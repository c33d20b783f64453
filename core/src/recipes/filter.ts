import { tierAllows, type Tier, type TierWish } from '../billing/tier';
import type { Diet } from '../food/diets';
import { dietsTypedIn, dietWord, plainWords, searchWords } from './search-words';

export interface RecipeFilter {
  /** Any one of these cuisines. */
  cuisines: string[];
  /** All of these diets. */
  diets: Diet[];
  maxMinutes: number | null;
}

export interface RecipeSearch extends RecipeFilter {
  q: string;
}

export const NO_FILTER: RecipeFilter = { cuisines: [], diets: [], maxMinutes: null };
export const MAX_SEARCH_LENGTH = 100;

/** A diet that is typed counts as one that is chosen. */
export function filterWish({ cuisines, diets, maxMinutes, q }: RecipeSearch): TierWish {
  return {
    to: 'filter',
    cuisines: new Set(cuisines).size,
    diets: new Set([...diets, ...dietsTypedIn(q)]).size,
    maxCookTime: maxMinutes !== null,
  };
}

export function countFilters({ cuisines, diets, maxMinutes }: RecipeFilter): number {
  return cuisines.length + diets.length + (maxMinutes === null ? 0 : 1);
}

/** As much of a search as the tier allows (when free, the latest cuisine and diet), and the rest. */
export function fitSearch(
  wanted: RecipeSearch,
  tier: Tier
): { search: RecipeSearch; leftOut: RecipeFilter } {
  if (tierAllows(tier, filterWish(wanted))) return { search: wanted, leftOut: NO_FILTER };
  const diets = [...new Set([...dietsTypedIn(wanted.q), ...wanted.diets])].slice(0, -1);
  const words = searchWords(plainWords(wanted.q));
  return {
    search: {
      q: words.filter((word) => !diets.map(dietWord).includes(word)).join(' '),
      cuisines: wanted.cuisines.slice(-1),
      diets: wanted.diets.filter((diet) => !diets.includes(diet)),
      maxMinutes: null,
    },
    leftOut: { cuisines: wanted.cuisines.slice(0, -1), diets, maxMinutes: wanted.maxMinutes },
  };
}
