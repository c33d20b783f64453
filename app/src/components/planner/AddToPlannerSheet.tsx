import { daysOfWeek, mondayOf, shiftDay } from '@meal-decider/core/common/calendar';
import type { Choice } from '@meal-decider/core/food/choice';
import { MEALS, recipeIdOf, slotAt, type Meal } from '@meal-decider/core/planner/plan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '~/components/kit/Callout';
import { SectionTitle } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Sheet } from '~/components/kit/Sheet';
import { showNotice } from '~/hooks/kit/notices';
import { useToday } from '~/hooks/wheel/useToday';
import { useWeekPlan } from '~/hooks/planner/useWeekPlan';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { describeDay, describeSlot } from '~/utils/plannerWords';

import { MealHeading } from './MealHeading';
import { PlanForm } from './PlanForm';
import { WeekSwitcher } from './WeekSwitcher';

interface AddToPlannerSheetProps {
  choice: Choice;
  servings?: number;
  onClose: () => void;
}

export function AddToPlannerSheet({
  choice,
  servings,
  onClose,
}: AddToPlannerSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const { recipe } = useRecipe(recipeIdOf(choice));
  const [date, setDate] = useState(useToday());
  const [chosenMeal, setMeal] = useState<Meal>();
  const meal = chosenMeal ?? (recipe?.course === 'breakfast' ? 'breakfast' : 'dinner');
  const time = { date, meal };
  const monday = mondayOf(date);
  const days = daysOfWeek(monday);
  const taken = slotAt(useWeekPlan(monday).slots, time);

  function finish(): void {
    onClose();
    showNotice(t('added', { slot: describeSlot(time) }));
  }

  return (
    <Sheet title={t('add')} onClose={onClose}>
      <MealHeading choice={choice} />
      <WeekSwitcher
        monday={monday}
        onChange={(week) => setDate(shiftDay(week, days.indexOf(date)))}
      />
      <ChipRow>
        {days.map((day) => (
          <Chip
            key={day}
            label={`${describeDay(day, { weekday: 'short' })} ${describeDay(day, { day: 'numeric' })}`}
            selected={day === date}
            onPress={() => setDate(day)}
          />
        ))}
      </ChipRow>
      <SectionTitle title={t('meal')} />
      <ChipRow>
        {MEALS.map((each) => (
          <Chip
            key={each}
            label={t(`meals.${each}`)}
            selected={each === meal}
            onPress={() => setMeal(each)}
          />
        ))}
      </ChipRow>
      {taken && <Callout message={t('taken', { label: taken.label })} />}
      <PlanForm choice={choice} time={time} servings={servings} onPlanned={finish} />
    </Sheet>
  );
}
