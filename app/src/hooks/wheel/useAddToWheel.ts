import type { Choice } from '@meal-decider/core/food/choice';
import type { AddPlan } from '@meal-decider/core/wheel/options';
import { MAX_SLICES } from '@meal-decider/core/wheel/spin';
import { t } from 'i18next';

import { showFailure, showNotice } from '~/hooks/kit/notices';
import { openTab } from '~/navigation/openTab';

import { addOptions } from './optionEdits';
import { readActiveWheel, wheelName } from './useWheels';

/** What became of the choices, in words for a person. */
export function describeAdding({ added, alreadyThere, noRoom }: AddPlan, wheel: string): string {
  const about = (choices: Choice[]) => ({
    count: choices.length,
    label: choices[0]?.label ?? '',
    wheel,
    max: MAX_SLICES,
  });
  return [
    added.length > 0 && t('wheel:added', about(added)),
    alreadyThere.length > 0 && t('wheel:alreadyThere', about(alreadyThere)),
    noRoom.length > 0 && t('wheel:noRoom', about(noRoom)),
  ]
    .filter(Boolean)
    .join(' ');
}

async function addToWheel(choices: readonly Choice[]): Promise<number> {
  try {
    const wheel = await readActiveWheel();
    const plan = await addOptions(wheel.id, choices);
    showNotice(describeAdding(plan, wheelName(wheel)), {
      label: t('wheel:showWheel'),
      onPress: () => openTab('Wheel'),
    });
    return plan.added.length;
  } catch (error) {
    showFailure(error);
    return 0;
  }
}

/** Adds to the open wheel and says what happened. It resolves to how many were added. */
export function useAddToWheel(): (choices: readonly Choice[]) => Promise<number> {
  return addToWheel;
}
