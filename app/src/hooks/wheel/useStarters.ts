import type { Choice } from '@meal-decider/core/food/choice';
import type { Diet } from '@meal-decider/core/food/diets';
import { BUILT_IN_WHEELS, type Starter } from '@meal-decider/core/wheel/wheel-list';
import { MIN_SLICES } from '@meal-decider/core/wheel/spin';
import { cuisineIdeas, quickIdeas, STARTER_SIZE } from '@meal-decider/core/wheel/starters';
import { t } from 'i18next';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';
import { useNearMe } from '~/hooks/places/useNearMe';
import { useSettings } from '~/hooks/settings/useSettings';
import { seedQuery } from '~/services/recipes/sources';
import { fillSecurely } from '~/utils/secureRandom';

import { attempt, suggestOptions } from './optionEdits';
import { openWheel } from './useWheels';

async function recipeIdeas(diets: readonly Diet[]): Promise<Choice[]> {
  const { byId } = await seedQuery.queryFn();
  return quickIdeas([...byId.values()], diets, fillSecurely);
}

export interface Starters {
  /** The starter that is being filled, if any. */
  filling: Starter | undefined;
  /** True until the diets are known. */
  loading: boolean;
  /** Fills the starter's own wheel afresh and opens it. */
  fill: (starter: Starter) => void;
}

export function useStarters(): Starters {
  const { diets, loading } = useSettings();
  const findNearMe = useNearMe();
  const [filling, setFilling] = useState<Starter>();

  // Null means that the person has already been told why there is nothing.
  const sources: Record<Starter, () => Promise<Choice[] | null>> = {
    quickIdea: () => recipeIdeas(diets),
    cuisines: async () => cuisineIdeas(fillSecurely),
    nearMe: findNearMe,
  };

  async function refill(starter: Starter): Promise<void> {
    const choices = (await sources[starter]())?.slice(0, STARTER_SIZE);
    if (!choices) return;
    if (choices.length < MIN_SLICES) return showNotice(t(`wheel:starterShort.${starter}`));
    await suggestOptions(BUILT_IN_WHEELS[starter], choices);
    await openWheel(BUILT_IN_WHEELS[starter]);
    const labels = choices.map(({ label }) => label).join(', ');
    AccessibilityInfo.announceForAccessibility(
      t('wheel:starterFilled', { wheel: t(`wheel:origins.${starter}`), labels })
    );
  }

  return {
    filling,
    loading,
    fill(starter) {
      setFilling(starter);
      attempt(refill(starter).finally(() => setFilling(undefined)));
    },
  };
}
