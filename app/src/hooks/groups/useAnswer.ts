import type { Picker } from '@meal-decider/core/circles/state';
import type { Choice } from '@meal-decider/core/food/choice';
import { pickRequestFor, type OnBehalf } from '@meal-decider/core/groups/requests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { fetchPicker } from '~/api/groups';
import { shareRecipeFirst } from '~/hooks/recipes/ownRecipeActions';

import { useMove } from './useMove';

interface Answers {
  pick: (choice: Choice) => Promise<unknown>;
  pass: () => Promise<unknown>;
  surprise: () => Promise<unknown>;
  isBusy: boolean;
}

/** Others can open only a shared recipe, so a private one is shared first, or goes by its name. */
async function openToOthers(choice: Choice): Promise<Choice> {
  const { kind, refId, label } = choice;
  if (kind !== 'recipe' || !refId) return choice;
  return (await shareRecipeFirst(refId, t('groups:nameOnly'))) ? choice : { kind: 'text', label };
}

/** The ways to answer a spin, for yourself or for someone at your phone. */
export function useAnswer(code: string, behalf: OnBehalf = {}): Answers {
  const pick = useMove(code, 'pick');
  const pass = useMove(code, 'pass');
  const surprise = useMove(code, 'surprise');
  return {
    pick: async (choice) =>
      pick.submit({ ...pickRequestFor(await openToOthers(choice)), ...behalf }),
    pass: () => pass.submit(behalf),
    surprise: () => surprise.submit(behalf),
    isBusy: pick.isBusy || pass.isBusy || surprise.isBusy,
  };
}

/** Read once on opening, so that no chip moves under a thumb. */
export function usePicker(code: string): UseQueryResult<Picker> {
  return useQuery({ queryKey: ['picker', code], queryFn: () => fetchPicker(code) });
}
