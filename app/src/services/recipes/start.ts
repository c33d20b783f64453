import { dayOf, mondayOf, shiftDay } from '@meal-decider/core/common/calendar';
import { Mutex } from 'async-mutex';
import { photoIdOf } from '@meal-decider/core/media/photo';
import { planSlots } from '@meal-decider/core/planner/collections';
import { ownRecipes, savedRecipes } from '@meal-decider/core/recipes/collections';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { photosOf } from '@meal-decider/core/sync/collection';

import { serverCache } from '~/api/serverCache';
import { onReturn } from '~/services/connectivity';
import { replica } from '~/services/records/replica';
import { onStorageChange } from '~/services/storage';
import { currentScope } from '~/store/scope';
import { logged } from '~/utils/log';

import { offlinePhotos } from './offlinePhotos';
import { publicRecipeQuery, recipeCopies, seedQuery } from './sources';

const WATCHED = [savedRecipes.name, planSlots.name, ownRecipes.name];

/** What is saved, or planned from last week on, and is not on the device anyway. */
async function idsToCopy(): Promise<Set<string>> {
  const lastWeek = shiftDay(mondayOf(dayOf(new Date())), -7);
  const weeks = (await replica.partitions(planSlots)).filter((week) => week >= lastWeek);
  const planned = (await replica.list(planSlots, weeks)).flatMap(({ data }) =>
    data.kind === 'recipe' && data.refId ? data.refId : []
  );
  const ids = [...(await replica.list(savedRecipes)).map(({ id }) => id), ...planned];
  if (ids.length === 0) return new Set();
  const seed = await currentScope().guard(serverCache().fetchQuery(seedQuery));
  const own = new Set((await replica.list(ownRecipes)).map(({ id }) => id));
  return new Set(ids.filter((id) => !seed.byId.has(id) && !own.has(id)));
}

async function copy(id: string): Promise<void> {
  const query = publicRecipeQuery(id);
  // Offline, a recipe that was just on the screen is still in memory.
  const recipe = await serverCache()
    .fetchQuery(query)
    .catch(() => serverCache().getQueryData<Recipe | null>(query.queryKey));
  if (recipe === undefined) return;
  await recipeCopies.update(
    (held) => (held && JSON.stringify(held.recipe) === JSON.stringify(recipe) ? held : { recipe }),
    id
  );
}

async function refreshCopies(which: 'all' | 'missing'): Promise<void> {
  const [wanted, held] = await Promise.all([idsToCopy(), recipeCopies.keys()]);
  for (const id of held) if (!wanted.has(id)) await recipeCopies.remove(id);
  const fresh = new Set(which === 'all' ? [] : held);
  await Promise.all([...wanted].filter((id) => !fresh.has(id)).map(copy));
}

async function copyOwnPhotos(): Promise<void> {
  const urls = (await replica.list(ownRecipes)).flatMap(({ data }) => photosOf(ownRecipes, data));
  await offlinePhotos.keepOnly(urls.filter(photoIdOf));
}

/** Keeps saved and planned recipes on the device, and drops those that their authors took back. */
export function keepRecipesOffline(): void {
  const lock = new Mutex();
  function refresh(which: 'all' | 'missing'): void {
    // The next occasion tries again.
    lock.runExclusive(() => refreshCopies(which)).catch(logged('copy recipes'));
    lock.runExclusive(copyOwnPhotos).catch(logged('copy the photos of recipes'));
  }
  onStorageChange((change) => {
    const isWatched =
      change.type === 'records' && change.collections.some((name) => WATCHED.includes(name));
    if (isWatched || change.type === 'erased' || change.type === 'everything') refresh('missing');
  });
  onReturn(() => refresh('all'));
  refresh('all');
}
