import type { Choice } from '@meal-decider/core/food/choice';
import type { Diet } from '@meal-decider/core/food/diets';
import { MIN_SLICES } from '@meal-decider/core/wheel/spin';
import { cuisineIdeas, quickIdeas } from '@meal-decider/core/wheel/starters';
import { BUILT_IN_WHEELS, type Starter } from '@meal-decider/core/wheel/wheel-list';
import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showFailure, showNotice } from '~/hooks/kit/notices';
import { useSettings } from '~/hooks/settings/useSettings';
import { seedQuery } from '~/services/recipes/sources';
import { NoConnectionError } from '~/utils/failure';
import { fillSecurely } from '~/utils/secureRandom';

import { suggestOptions } from './optionEdits';
import { openWheel } from './useWheels';

/** Null means that the person has already been told why there is nothing. */
type Source = (signal: AbortSignal) => Promise<Choice[] | null>;

export async function recipeIdeas(diets: readonly Diet[]): Promise<Choice[]> {
  const { byId } = await seedQuery.queryFn();
  return quickIdeas([...byId.values()], diets, fillSecurely);
}

const loadNearMe = () =>
  import('~/hooks/places/nearMe').catch(() => Promise.reject(new NoConnectionError()));

export interface Starters {
  /** Whether the open wheel is about to be replaced, or the diets are not known yet. */
  isFilling: boolean;
  /** Near me may take long, so the wheel stays in use meanwhile. */
  isLocating: boolean;
  foundNoPlaces: boolean;
  /** Fills the starter's own wheel afresh and opens it. */
  fill: (starter: Starter) => void;
  fillWithSample: () => void;
  /** Gives up on Near me. */
  cancel: () => void;
}

export function useStarters(): Starters {
  const { diets, loading } = useSettings();
  const [stage, setStage] = useState<'filling' | 'locating' | 'noPlaces'>();
  const search = useRef<AbortController>(undefined);

  const cancel = useCallback(() => {
    if (!search.current) return;
    search.current.abort();
    search.current = undefined;
    setStage(undefined);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function refill(starter: Starter, source: Source, signal: AbortSignal): Promise<void> {
    const ideas = await source(signal);
    if (signal.aborted) return;
    if (ideas?.length === 0 && starter === 'nearMe') return setStage('noPlaces');
    search.current = undefined;
    setStage('filling');
    if (ideas && ideas.length >= MIN_SLICES) {
      await suggestOptions(BUILT_IN_WHEELS[starter], ideas);
      await openWheel(BUILT_IN_WHEELS[starter]);
      const wheel = t(`wheel:origins.${starter}`);
      AccessibilityInfo.announceForAccessibility(t('wheel:starterFilled', { wheel }));
    } else if (ideas) showNotice(t(`wheel:starterShort.${starter}`));
    setStage(undefined);
  }

  function run(starter: Starter, source: Source): void {
    cancel();
    const controller = new AbortController();
    if (starter === 'nearMe') search.current = controller;
    setStage(starter === 'nearMe' ? 'locating' : 'filling');
    refill(starter, source, controller.signal).catch((error: unknown) => {
      if (controller.signal.aborted) return;
      showFailure(error);
      setStage(undefined);
    });
  }

  const sources: Record<Starter, Source> = {
    quickIdea: () => recipeIdeas(diets),
    cuisines: async () => cuisineIdeas(fillSecurely),
    nearMe: async (signal) => (await loadNearMe()).placesNearMe(signal),
  };

  return {
    isFilling: loading || stage === 'filling',
    isLocating: stage === 'locating',
    foundNoPlaces: stage === 'noPlaces',
    fill: (starter) => run(starter, sources[starter]),
    fillWithSample: () => run('nearMe', async () => (await loadNearMe()).samplePlaces()),
    cancel,
  };
}
