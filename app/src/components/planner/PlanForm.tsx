import type { Choice } from '@meal-decider/core/food/choice';
import {
  recipeIdOf,
  slotFor,
  USUAL_SERVINGS,
  type SlotTime,
} from '@meal-decider/core/planner/plan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ServingsStepper } from '~/components/recipes/ServingsStepper';
import { fillSlot } from '~/hooks/planner/slotEdits';
import { useRecipe } from '~/hooks/recipes/useRecipe';

interface PlanFormProps {
  choice: Choice;
  time: SlotTime;
  /** Where to start from; by default, as many as the recipe serves. */
  servings?: number;
  onPlanned: () => void;
}

/** The last step of planning a meal: how many a recipe is for, and the button. */
export function PlanForm({ choice, time, onPlanned, ...start }: PlanFormProps): ReactElement {
  const { t } = useTranslation('planner');
  const { status, recipe } = useRecipe(recipeIdOf(choice));
  const [chosen, setChosen] = useState(start.servings);
  const [isSaving, setSaving] = useState(false);
  const servings = chosen ?? recipe?.servings ?? USUAL_SERVINGS;

  async function plan(): Promise<void> {
    setSaving(true);
    const isFilled = await fillSlot(slotFor(choice, time, servings));
    setSaving(false);
    if (isFilled) onPlanned();
  }

  return (
    <>
      {status !== 'gone' && <ServingsStepper servings={servings} onChange={setChosen} />}
      <Button label={t('add')} busy={isSaving || status === 'loading'} onPress={plan} />
    </>
  );
}
