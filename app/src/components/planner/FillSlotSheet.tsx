import type { Choice } from '@meal-decider/core/food/choice';
import { slotFor, USUAL_SERVINGS, type SlotTime } from '@meal-decider/core/planner/plan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Sheet } from '~/components/kit/Sheet';
import { ChoicePicker } from '~/components/wheel/ChoicePicker';
import { fillSlot } from '~/hooks/planner/slotEdits';
import { describeSlot } from '~/utils/plannerWords';

import { MealHeading } from './MealHeading';
import { PlanForm } from './PlanForm';

const KINDS = ['recipe', 'text', 'place'] as const;

export function FillSlotSheet({
  time,
  onClose,
}: {
  time: SlotTime;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('planner');
  const [recipe, setRecipe] = useState<Choice>();
  const [typed, setTyped] = useState('');

  async function pick(choice: Choice): Promise<void> {
    if (choice.kind === 'recipe') {
      setTyped('');
      setRecipe(choice);
    } else if (await fillSlot(slotFor(choice, time, USUAL_SERVINGS))) onClose();
  }

  return (
    <Sheet
      title={describeSlot(time)}
      hasDraft={typed.trim() !== ''}
      onClose={onClose}
      tall={!recipe}
      scroll={Boolean(recipe)}>
      {recipe ? (
        <>
          <MealHeading choice={recipe} />
          <PlanForm choice={recipe} time={time} onPlanned={onClose} />
          <Button variant="text" label={t('chooseAnother')} onPress={() => setRecipe(undefined)} />
        </>
      ) : (
        <ChoicePicker kinds={KINDS} onPick={pick} onType={setTyped} />
      )}
    </Sheet>
  );
}
