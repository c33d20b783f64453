import { recipeIdOf, type PlanSlot } from '@meal-decider/core/planner/plan';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Sheet } from '~/components/kit/Sheet';
import { ServingsStepper } from '~/components/recipes/ServingsStepper';
import { openDirections } from '~/hooks/places/mapsApp';
import { changeServings, emptySlot } from '~/hooks/planner/slotEdits';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { describeSlot } from '~/utils/plannerWords';

import { MealHeading } from './MealHeading';

interface SlotSheetProps {
  slot: PlanSlot;
  onChange: () => void;
  onClose: () => void;
}

/** A planned meal and what can be done with it. */
export function SlotSheet({ slot, onChange, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const { place } = slot;
  // Ahead of the stored value, so that each of several quick taps counts.
  const [stepped, setStepped] = useState<Pick<PlanSlot, 'refId' | 'servings'>>();
  const { servings } = stepped && stepped.refId === slot.refId ? stepped : slot;
  const id = recipeIdOf(slot);
  const isGone = useRecipe(id).status === 'gone';

  function step(next: number): void {
    setStepped({ refId: slot.refId, servings: next });
    void changeServings(slot, next);
  }

  function remove(): Promise<void> {
    onClose();
    return emptySlot(slot);
  }

  return (
    <Sheet title={describeSlot(slot)} onClose={onClose}>
      <MealHeading choice={slot} />
      {id && isGone && <Callout message={t('recipeGone')} />}
      {id && !isGone && (
        <>
          <ServingsStepper servings={servings} onChange={step} />
          <Button
            icon={ChefHat}
            label={t('viewRecipe')}
            onPress={() => navigation.navigate('RecipeDetail', { id, servings })}
          />
        </>
      )}
      {place && (
        <Button icon={Navigation} label={t('directions')} onPress={() => openDirections(place)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" className="grow" label={t('change')} onPress={onChange} />
        <Button variant="outline" className="grow" label={t('remove')} onPress={remove} />
      </View>
    </Sheet>
  );
}
