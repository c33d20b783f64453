import { Refusal } from '@meal-decider/core/common/refusal';
import { ownRecipes, savedRecipes, type OwnRecipe } from '@meal-decider/core/recipes/collections';
import { t } from 'i18next';

import { fetchPublicRecipes } from '~/api/recipes';
import { serverCache } from '~/api/serverCache';
import { ask } from '~/hooks/kit/questions';
import { shareText } from '~/hooks/kit/sharing';
import { deleting, patchRecord } from '~/hooks/records/edits';
import { removeRecipeWithUndo } from '~/hooks/sync/postponedRemovals';
import { publicRecipeQuery, recipeCopies } from '~/services/recipes/sources';
import { replica } from '~/services/records/replica';
import { syncNow } from '~/services/sync/start';
import { serverUrl } from '~/utils/serverUrl';

/**
 * Makes sure that other people can open a recipe, asking first if it is a private one of yours.
 * False if the person says no. It rejects if the server does not have the recipe yet.
 */
export async function shareRecipeFirst(id: string, no?: string): Promise<boolean> {
  const own = (await replica.list(ownRecipes)).find((record) => record.id === id)?.data;
  if (!own) return true;
  if (!own.isPublic) {
    const agrees = await ask({
      title: t('recipes:shareTitle', { title: own.title }),
      message: t('recipes:shareMessage'),
      yes: t('recipes:shareYes'),
      no,
    });
    if (!agrees) return false;
    await patchRecord(ownRecipes, id, { isPublic: true });
  }
  await syncNow();
  if ((await fetchPublicRecipes([id])).length > 0) return true;
  throw new Refusal(409, 'recipe_not_synced', t('recipes:notSynced'));
}

export async function shareRecipeLink({ id, title }: { id: string; title: string }): Promise<void> {
  if (await shareRecipeFirst(id)) await shareText(`${title}\n${serverUrl(`/recipes/${id}`)}`);
}

/** Asks first, and says whether it was deleted. */
export async function deleteOwnRecipe(
  id: string,
  { title }: Pick<OwnRecipe, 'title'>
): Promise<boolean> {
  const agrees = await ask({
    title: t('recipes:deleteTitle', { title }),
    message: t('recipes:deleteMessage'),
    yes: t('kit:delete'),
  });
  if (!agrees) return false;
  // The server may be out of reach, or not have heard yet, so the device answers for itself.
  serverCache().setQueryData(publicRecipeQuery(id).queryKey, null);
  const edits = [deleting(ownRecipes, id), deleting(savedRecipes, id)];
  await removeRecipeWithUndo(t('recipes:deletedNotice'), id, edits);
  await recipeCopies.set({ recipe: null }, id);
  return true;
}
