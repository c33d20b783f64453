import { surplusSuggestions } from '@meal-decider/core/wheel/starters';
import { BUILT_IN_WHEELS, type Starter } from '@meal-decider/core/wheel/wheel-list';
import { useEffect } from 'react';

import { useSettings } from '~/hooks/settings/useSettings';
import { logged } from '~/utils/log';

import { dropSurplus, replaceUnsuitable } from './optionEdits';
import { recipeIdeas } from './useStarters';
import { useWheelOptions } from './useWheelOptions';

function useNoSurplus(starter: Starter): void {
  const wheelId = BUILT_IN_WHEELS[starter];
  const hasSurplus = surplusSuggestions(useWheelOptions(wheelId).options).length > 0;
  useEffect(() => {
    if (hasSurplus) dropSurplus(wheelId).catch(logged('drop surplus suggestions'));
  }, [hasSurplus, wheelId]);
}

/** Keeps the starters' wheels true when a diet changes or another device's suggestions arrive. */
export function useFreshSuggestions(): void {
  useNoSurplus('quickIdea');
  useNoSurplus('cuisines');
  useNoSurplus('nearMe');

  const { diets } = useSettings();
  const { slices } = useWheelOptions(BUILT_IN_WHEELS.quickIdea);
  useEffect(() => {
    if (diets.length === 0 || slices.length === 0) return;
    let isCurrent = true;
    recipeIdeas(diets)
      .then((ideas) =>
        isCurrent ? replaceUnsuitable(BUILT_IN_WHEELS.quickIdea, ideas) : undefined
      )
      .catch(logged('replace unsuitable suggestions'));
    return () => {
      isCurrent = false;
    };
  }, [diets, slices]);
}
