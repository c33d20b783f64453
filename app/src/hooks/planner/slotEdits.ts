import { planSlots } from '@meal-decider/core/planner/collections';
import { slotId, type PlanSlot } from '@meal-decider/core/planner/plan';
import { t } from 'i18next';

import { ask } from '~/hooks/kit/questions';
import { removeWithUndo } from '~/hooks/kit/undo';
import { deleting, updating } from '~/hooks/records/edits';
import { replica } from '~/services/records/replica';
import { describeSlot } from '~/utils/plannerWords';

import { saveOrExplain } from './saving';

/** Asks first if the slot is taken, and resolves to whether it was filled. */
export async function fillSlot(slot: PlanSlot): Promise<boolean> {
  const id = slotId(slot);
  const taken = await replica.get(planSlots, id);
  const mayFill =
    !taken ||
    (await ask({
      title: t('planner:replaceTitle', { label: taken.label }),
      message: t('planner:replaceMessage', { slot: describeSlot(slot) }),
      yes: t('planner:replace'),
    }));
  return mayFill && saveOrExplain([updating(planSlots, id, () => slot)]);
}

export function changeServings(slot: PlanSlot, servings: number): Promise<boolean> {
  return saveOrExplain([
    updating(planSlots, slotId(slot), (held) =>
      // Another device may have planned something else there meanwhile.
      held && held.refId === slot.refId ? { ...held, servings } : undefined
    ),
  ]);
}

export function emptySlot(slot: PlanSlot): Promise<void> {
  const message = t('planner:removed', { label: slot.label });
  return removeWithUndo(message, [deleting(planSlots, slotId(slot))]);
}
