import { favourites } from '@meal-decider/core/places/collections';
import { savedRecipes } from '@meal-decider/core/recipes/collections';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showFailure, showNotice } from '~/hooks/kit/notices';
import { saveRecord } from '~/hooks/records/edits';
import type { WantedRecord } from '~/navigation/routes/billing';

import { useTier } from './useTier';

async function save(wanted: WantedRecord): Promise<void> {
  if ('recipe' in wanted) await saveRecord(savedRecipes, wanted.recipe);
  else await saveRecord(favourites, wanted.favourite);
  const name = 'recipe' in wanted ? wanted.recipe.title : wanted.favourite.placeSnapshot.name;
  showNotice(t('billing:kept', { name }));
}

/** Completes the save or the heart that opened the paywall. */
export function useSaveOnUpgrade(wanted: WantedRecord | undefined): void {
  const isPremium = useTier() === 'premium';
  useEffect(() => {
    if (isPremium && wanted) save(wanted).catch(showFailure);
  }, [isPremium, wanted]);
}
