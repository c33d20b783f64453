import { tierAllows } from '@meal-decider/core/billing/tier';
import { savedRecipes } from '@meal-decider/core/recipes/collections';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { useTier } from '~/hooks/billing/useTier';
import { showFailure, showNotice } from '~/hooks/kit/notices';
import { deleteRecord, saveRecord } from '~/hooks/records/edits';
import { useRecord } from '~/hooks/records/useRecords';
import { replica } from '~/services/records/replica';

interface Saving {
  /** The title in the book, if the recipe is saved. */
  savedTitle: string | undefined;
  /** Opens the paywall instead when the free tier's book is full. */
  save(title: string): void;
  remove(): void;
}

export function useSavedRecipe(recipeId: string): Saving {
  const navigation = useNavigation();
  const tier = useTier();
  const { data } = useRecord(savedRecipes, recipeId);

  async function save(title: string): Promise<void> {
    const others = (await replica.list(savedRecipes)).filter(({ id }) => id !== recipeId);
    if (!tierAllows(tier, { to: 'saveRecipe', held: others.length })) {
      navigation.navigate('Paywall', { reason: 'saveRecipe' });
      return;
    }
    await saveRecord(savedRecipes, { recipeId, title, savedAt: new Date().toISOString() });
    showNotice(t('recipes:savedNotice'));
  }

  return {
    savedTitle: data?.title,
    save: (title) => void save(title).catch(showFailure),
    remove: () =>
      void deleteRecord(savedRecipes, recipeId).then(
        () => showNotice(t('recipes:removedNotice')),
        showFailure
      ),
  };
}
