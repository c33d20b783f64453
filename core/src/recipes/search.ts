import MiniSearch from 'minisearch';

import { cuisineKey } from '../food/cuisines';
import { dietsSuited, suitsDiets } from '../food/diets';
import type { RecipeFilter, RecipeSearch } from './filter';
import type { Recipe } from './recipe';
import { dietWord, endsOf, plainWords, searchWords, stemOf } from './search-words';

const SHORTEST_MISSPELLING = 4;

/** What searching needs of a recipe, with its text folded ahead of time. */
export interface SearchEntry extends Pick<Recipe, 'id' | 'cuisine' | 'dietTags' | 'cookMinutes'> {
  titleWords: string;
  otherWords: string;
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
    titleWords: plainWords(title),
    otherWords: plainWords([cuisine, meal, ...names].join(' ')),
  };
}

/** The order of results. It avoids the locale, so that a device and the server agree. */
function inTitleOrder(entries: readonly SearchEntry[]): SearchEntry[] {
  const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
  return [...entries].sort((a, b) => compare(a.titleWords, b.titleWords) || compare(a.id, b.id));
}

function passes(entry: SearchEntry, { cuisines, diets, maxMinutes }: RecipeFilter): boolean {
  return (
    (cuisines.length === 0 || cuisines.includes(entry.cuisine)) &&
    suitsDiets(entry.dietTags, diets) &&
    (maxMinutes === null || (entry.cookMinutes !== null && entry.cookMinutes <= maxMinutes))
  );
}

function indexOf(entries: readonly SearchEntry[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['title', 'other'],
    tokenize: (text) => [...new Set(text.split(' '))],
    processTerm: (term) => term,
  });
  entries.forEach(({ titleWords, otherWords, dietTags }, id) => {
    const title = searchWords(titleWords);
    const other = [
      ...searchWords(otherWords),
      ...title.flatMap(endsOf),
      ...dietsSuited(dietTags).map(dietWord),
    ];
    // The words as written too, so that half of one finds it.
    index.add({ id, title: title.join(' ') + titleWords, other: other.join(' ') + otherWords });
  });
  return index;
}

/**
 * Prepares a search of these entries. It finds those that pass the filter and hold every word, by
 * title, but first those with all the words in their title.
 */
export function entrySearcherOf(
  unordered: readonly SearchEntry[]
): (search: RecipeSearch) => SearchEntry[] {
  const entries = inTitleOrder(unordered);
  let index: MiniSearch | undefined;

  /**
   * The entries, by position, with a word that starts so, or failing any, that differs by a letter.
   * Each says whether that word is in its title.
   */
  function matchesOf(word: string): Map<number, boolean> {
    index ??= indexOf(entries);
    const stem = stemOf(word);
    let found = index.search(stem, { prefix: true });
    if (found.length === 0 && word.length >= SHORTEST_MISSPELLING) {
      found = index.search(`${word} ${stem}`, { fuzzy: 1 });
    }
    return new Map(
      found.map(({ id, match }) => [id as number, Object.values(match).flat().includes('title')])
    );
  }

  return (search) => {
    const filter = { ...search, cuisines: search.cuisines.map(cuisineKey) };
    const matches = [...new Set(searchWords(plainWords(search.q)))].map(matchesOf);
    const byTitle: SearchEntry[] = [];
    const byOtherWords: SearchEntry[] = [];
    entries.forEach((entry, id) => {
      if (!matches.every((match) => match.has(id)) || !passes(entry, filter)) return;
      (matches.every((match) => match.get(id)) ? byTitle : byOtherWords).push(entry);
    });
    return byTitle.concat(byOtherWords);
  };
}

/** Prepares a list that is already in memory, such as the seed or a person's book. */
export function searcherOf(recipes: readonly Recipe[]): (search: RecipeSearch) => Recipe[] {
  const byId = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const find = entrySearcherOf(recipes.map(searchEntryOf));
  return (search) => find(search).flatMap(({ id }) => byId.get(id) ?? []);
}

/** Each cuisine once, however it was spelt. */
export function cuisinesOf(recipes: readonly { cuisine: string }[]): string[] {
  const byKey = new Map(recipes.map(({ cuisine }) => [cuisineKey(cuisine), cuisine]));
  return [...byKey.keys()].sort().flatMap((key) => byKey.get(key) || []);
}
