import { ownRecipes, recipeOfRecord } from '@meal-decider/core/recipes/collections';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { searchEntryOf } from '@meal-decider/core/recipes/search';
import { SEED_RECIPES } from '@meal-decider/core/recipes/seed/index';

import type { Db, Trx } from '../../platform/database/tables';
import { findRecord } from '../sync/queries';

const SEED = new Map(SEED_RECIPES.map((recipe) => [recipe.id, recipe]));

async function findImported(db: Db, ids: string[]): Promise<Recipe[]> {
  const rows = await db
    .selectFrom('imported_recipes')
    .select('recipe')
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ recipe }) => JSON.parse(recipe) as Recipe);
}

async function findOwn(db: Db, authorId: string, id: string): Promise<Recipe | undefined> {
  // A record keeps fields that this release does not know, which nobody has checked or shared.
  const { data } = ownRecipes.schema.safeParse(await findRecord(db, authorId, ownRecipes, id));
  return data ? { ...recipeOfRecord({ id, data }), authorId } : undefined;
}

/** Read from their authors' records, so that an edit, unsharing or a deletion holds at once. */
async function findShared(db: Db, ids: string[]): Promise<Recipe[]> {
  const rows = await db
    .selectFrom('shared_recipes')
    .innerJoin('users', 'users.id', 'shared_recipes.author_id')
    .select(['shared_recipes.id', 'author_id'])
    .where('shared_recipes.id', 'in', ids)
    .where('users.deleting_at', 'is', null)
    .execute();
  const recipes = await Promise.all(rows.map(({ id, author_id }) => findOwn(db, author_id, id)));
  return recipes.filter((recipe): recipe is Recipe => recipe?.isPublic === true);
}

/** Those of `ids` that anyone may open, in the order asked: seed, imported and shared recipes. */
export async function findPublicRecipes(db: Db, ids: readonly string[]): Promise<Recipe[]> {
  const found = new Map<string, Recipe>();
  for (const find of [findImported, findShared]) {
    const missing = ids.filter((id) => !SEED.has(id) && !found.has(id));
    if (missing.length === 0) break;
    for (const recipe of await find(db, missing)) found.set(recipe.id, recipe);
  }
  return ids.flatMap((id) => SEED.get(id) ?? found.get(id) ?? []);
}

export async function findPublicRecipe(db: Db, id: string): Promise<Recipe | undefined> {
  return (await findPublicRecipes(db, [id]))[0];
}

/** A public recipe, or a private one of the viewer's own. */
export async function findRecipeFor(
  db: Db,
  viewerId: string | undefined,
  id: string
): Promise<Recipe | undefined> {
  const own = viewerId ? await findOwn(db, viewerId, id) : undefined;
  return own ?? findPublicRecipe(db, id);
}

/** Adds or replaces recipes, whose ids must differ, and says how many were new. */
export async function storeImported(trx: Trx, recipes: readonly Recipe[]): Promise<number> {
  await trx
    .updateTable('catalogue_state')
    .set((row) => ({ version: row('version', '+', 1) }))
    .execute();
  const ids = recipes.map(({ id }) => id);
  const { numDeletedRows } = await trx
    .deleteFrom('imported_recipes')
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  const rows = recipes.map((recipe) => ({
    id: recipe.id,
    entry: JSON.stringify(searchEntryOf(recipe)),
    recipe: JSON.stringify(recipe),
  }));
  await trx.insertInto('imported_recipes').values(rows).execute();
  return recipes.length - Number(numDeletedRows);
}
