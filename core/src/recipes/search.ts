import { tierAllows, type Tier, type TierWish } from '../billing/tier';
import { foldText } from '../common/text';
import { cuisineKey } from '../food/cuisines';
import { suitsDiets, type Diet } from '../food/diets';
import type { Recipe } from './recipe';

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

/** What searching needs of a recipe, with its text folded ahead of time. */
export interface SearchEntry extends Pick<Recipe, 'id' | 'cuisine' | 'dietTags' | 'cookMinutes'> {
  titleWords: string;
  otherWords: string;
}

export function filterWish({ cuisines, diets, maxMinutes }: RecipeFilter): TierWish {
  return {
    to: 'filter',
    cuisines: new Set(cuisines).size,
    diets: new Set(diets).size,
    maxCookTime: maxMinutes !== null,
  };
}

export function countFilters({ cuisines, diets, maxMinutes }: RecipeFilter): number {
  return cuisines.length + diets.length + (maxMinutes === null ? 0 : 1);
}

/** Folded words, each after a space, so that " egg" finds the start of a word. */
function wordsOf(text: string): string {
  const words = foldText(text)
    .replace(/'/g, '')
    .split(/[\s!-/:-@[-`{-~–—“”]+/);
  return [...new Set(words)].map((word) => (word ? ` ${word}` : '')).join('');
}

export function searchEntryOf(recipe: Recipe): SearchEntry {
  const { id, title, cuisine, dietTags, cookMinutes, course, ingredients } = recipe;
  const names = ingredients.map(({ name }) => name);
  const meal = course === 'breakfast' ? course : '';
  return {
    id,
    cuisine: cuisineKey(cuisine),
    dietTags,
    cookMinutes,
    titleWords: wordsOf(title),
    otherWords: wordsOf([cuisine, meal, ...names].join(' ')),
  };
}

/** The order of results. It avoids the locale, so that a device and the server agree. */
export function inTitleOrder(entries: readonly SearchEntry[]): SearchEntry[] {
  const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
  return [...entries].sort((a, b) => compare(a.titleWords, b.titleWords) || compare(a.id, b.id));
}

/** Drops a plural ending, so that "tomatoes" finds "tomato" and "berries" finds "berry". */
function stemOf(word: string): string {
  return /^(.{4,}?)i?es$/.exec(word)?.[1] ?? /^(.{3,})s$/.exec(word)?.[1] ?? word;
}

function passes(entry: SearchEntry, { cuisines, diets, maxMinutes }: RecipeFilter): boolean {
  return (
    (cuisines.length === 0 || cuisines.includes(entry.cuisine)) &&
    suitsDiets(entry.dietTags, diets) &&
    (maxMinutes === null || (entry.cookMinutes !== null && entry.cookMinutes <= maxMinutes))
  );
}

/**
 * The entries that pass the filter and hold every searched word. Those with all the words in
 * their title come first; otherwise the given order is kept.
 */
export function searchRecipes(
  entries: readonly SearchEntry[],
  search: RecipeSearch
): SearchEntry[] {
  const filter = { ...search, cuisines: search.cuisines.map(cuisineKey) };
  const terms = wordsOf(search.q)
    .split(' ')
    .filter(Boolean)
    .map(stemOf)
    .map((stem) => ({ stem, start: ` ${stem}` }));
  const byTitle: SearchEntry[] = [];
  const byOtherWords: SearchEntry[] = [];
  for (const entry of entries) {
    if (!passes(entry, filter)) continue;
    const { titleWords, otherWords } = entry;
    if (terms.every(({ start }) => titleWords.includes(start))) {
      byTitle.push(entry);
    } else if (
      terms.every(({ stem, start }) => titleWords.includes(stem) || otherWords.includes(start))
    ) {
      byOtherWords.push(entry);
    }
  }
  return byTitle.concat(byOtherWords);
}

/** Prepares a list that is already in memory, such as the seed or a person's book. */
export function searcherOf(recipes: readonly Recipe[]): (search: RecipeSearch) => Recipe[] {
  const byId = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const entries = inTitleOrder(recipes.map(searchEntryOf));
  return (search) => searchRecipes(entries, search).flatMap(({ id }) => byId.get(id) ?? []);
}

export function cuisinesOf(recipes: readonly { cuisine: string }[]): string[] {
  return [...new Set(recipes.map(({ cuisine }) => cuisine))].filter(Boolean).sort();
}

/** As much of a filter as the tier allows; on the free tier, the latest cuisine and diet. */
export function fitFilter(filter: RecipeFilter, tier: Tier): RecipeFilter {
  if (tierAllows(tier, filterWish(filter))) return filter;
  return { ...NO_FILTER, cuisines: filter.cuisines.slice(-1), diets: filter.diets.slice(-1) };
}
