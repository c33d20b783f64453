import { RECIPES_PER_PAGE, type RecipePage } from '@meal-decider/core/recipes/api';
import type { RecipeSearch } from '@meal-decider/core/recipes/filter';
import {
  cuisinesOf,
  entrySearcherOf,
  searchEntryOf,
  type SearchEntry,
} from '@meal-decider/core/recipes/search';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';

import type { Db } from '../../platform/database/tables';
import { findPublicRecipes } from './queries';

interface SearchIndex {
  find(search: RecipeSearch): SearchEntry[];
  cuisines: string[];
}

async function readIndex(db: Db): Promise<SearchIndex> {
  const rows = await db.selectFrom('imported_recipes').select('entry').execute();
  const imported = rows.map(({ entry }) => JSON.parse(entry) as SearchEntry);
  const entries = [...SEED_RECIPES.map(searchEntryOf), ...imported];
  return { find: entrySearcherOf(entries), cuisines: cuisinesOf(entries) };
}

/** The seed and the imported recipes, searched in memory by the rule that the app uses offline. */
export class Catalogue {
  private held?: { version: number; index: Promise<SearchIndex> };

  constructor(private readonly db: Db) {}

  async search(search: RecipeSearch, offset: number): Promise<RecipePage> {
    const { find, cuisines } = await this.index();
    const found = find(search);
    const end = offset + RECIPES_PER_PAGE;
    const ids = found.slice(offset, end).map(({ id }) => id);
    return {
      recipes: await findPublicRecipes(this.db, ids),
      total: found.length,
      cursor: end < found.length ? String(end) : null,
      cuisines,
    };
  }

  private async index(): Promise<SearchIndex> {
    const { version } = await this.db
      .selectFrom('catalogue_state')
      .select('version')
      .executeTakeFirstOrThrow();
    if (this.held?.version !== version) this.held = { version, index: readIndex(this.db) };
    try {
      return await this.held.index;
    } catch (error) {
      this.held = undefined;
      throw error;
    }
  }
}
