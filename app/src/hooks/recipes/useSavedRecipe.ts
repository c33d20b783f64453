import { tierAllows } from '@meal-decider/core/billing/tier';
import { savedRecipes, type SavedRecipe } from '@meal-decider/core/recipes/collections';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { useTier } from '~/hooks/billing/useTier';
import { showNotice } from '~/hooks/kit/notices';
import { removeWithUndo } from '~/hooks/kit/undo';
import { deleting, saveRecord } from '~/hooks/records/edits';
import { useRecord } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';

interface Saving {
  /** The title in the book, if the recipe is saved. */
  savedTitle: string | undefined;
  /** Opens the paywall instead when the free tier's book is full. */
  save(title: string): Promise<void>;
  remove(): Promise<void>;
}

export function useSavedRecipe(recipeId: string): Saving {
  const navigation = useNavigation();
  const tier = useTier();
  const { data } = useRecord(savedRecipes, recipeId);

  async function hasRoom(recipe: SavedRecipe | null): Promise<boolean> {
    const others = (await replica.list(savedRecipes)).filter(({ id }) => id !== recipeId);
    const isAllowed = tierAllows(tier, { to: 'saveRecipe', held: others.length });
    if (!isAllowed)
      navigation.navigate('Paywall', {
        reason: 'saveRecipe',
        wanted: recipe ? { recipe } : undefined,
      });
    return isAllowed;
  }

  return {
    savedTitle: data?.title,
    async save(title) {
      const recipe = { recipeId, title, savedAt: new Date().toISOString() };
      if (!(await hasRoom(recipe))) return;
      await saveRecord(savedRecipes, recipe);
      showNotice(t('recipes:savedNotice'));
    },
    remove: () =>
      removeWithUndo(t('recipes:removedNotice'), [deleting(savedRecipes, recipeId)], {
        mayUndo: () => hasRoom(data),
      }),
  };
}
