import { recipeChoice } from '@meal-decider/core/food/choice';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { AddToPlannerSheet } from '~/components/planner/AddToPlannerSheet';
import { useAddToWheel } from '~/hooks/wheel/useAddToWheel';

export function RecipeActions({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const addToWheel = useAddToWheel();
  const [isPlanning, setPlanning] = useState(false);
  const choice = recipeChoice(recipe);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="secondary"
        className="max-w-full grow"
        icon={CalendarPlus}
        label={t('addToPlanner')}
        onPress={() => setPlanning(true)}
      />
      <Button
        compact
        variant="outline"
        className="max-w-full grow"
        icon={FerrisWheel}
        label={t('addToWheel')}
        onPress={() => void addToWheel([choice])}
      />
      {isPlanning && (
        <AddToPlannerSheet choice={choice} servings={servings} onClose={() => setPlanning(false)} />
      )}
    </View>
  );
}
