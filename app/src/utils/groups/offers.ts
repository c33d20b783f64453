import type { Choice } from '@meal-decider/core/food/choice';
import { distinctChoices } from '@meal-decider/core/food/suggestions';
import { sameChoice } from '@meal-decider/core/groups/sameness';
import type { UntimedState } from '@meal-decider/core/groups/state';

import { commonPicks } from '~/utils/picker/commonPicks';

export function unvetoed({ struck }: UntimedState, choices: readonly Choice[]): Choice[] {
  return choices.filter(
    (choice) => !struck.some(({ label }) => sameChoice(choice, { kind: 'text', label }))
  );
}

/** Someone's usuals, made up to `count` with what most people like. */
export function offered(state: UntimedState, usuals: readonly Choice[], count: number): Choice[] {
  return distinctChoices(unvetoed(state, [...usuals, ...commonPicks()]), count);
}
