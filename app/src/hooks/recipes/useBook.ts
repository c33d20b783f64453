import { foldText } from '@meal-decider/core/common/text';
import { ownRecipes, recipeOfRecord, savedRecipes } from '@meal-decider/core/recipes/collections';
import { countFilters, type RecipeSearch } from '@meal-decider/core/recipes/filter';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { searcherOf } from '@meal-decider/core/recipes/search';
import { useMemo } from 'react';

import { useRecords } from '~/hooks/records/useRecords';

import { useRecipesById } from './useRecipesById';

/** A saved recipe of which only the title is at hand. */
export interface BareTitle {
  id: string;
  title: string;
  status: 'loading' | 'gone' | 'offline';
}

interface Book {
  /** The saved and own recipes that match. */
  recipes: Recipe[];
  bareTitles: BareTitle[];
  isEmpty: boolean;
  loading: boolean;
}

export function useBook(search: RecipeSearch): Book {
  const own = useRecords(ownRecipes);
  const saved = useRecords(savedRecipes);
  const lookups = useRecipesById(saved.records.map(({ id }) => id));

  const find = useMemo(() => {
    const ownIds = new Set(own.records.map(({ id }) => id));
    const others = [...lookups].flatMap(([id, { recipe }]) =>
      recipe && !ownIds.has(id) ? recipe : []
    );
    return searcherOf([...own.records.map(recipeOfRecord), ...others]);
  }, [own.records, lookups]);

  return useMemo(() => {
    const bareTitles = saved.records.flatMap(({ id, data: { title } }) => {
      const status = lookups.get(id)?.status ?? 'loading';
      const matches = countFilters(search) === 0 && foldText(title).includes(foldText(search.q));
      return status !== 'ready' && matches ? { id, title, status } : [];
    });
    return {
      recipes: find(search),
      bareTitles,
      isEmpty: own.records.length + saved.records.length === 0,
      loading: own.loading || saved.loading,
    };
  }, [find, search, lookups, own.records, own.loading, saved.records, saved.loading]);
}
