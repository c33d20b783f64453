import type { Choice } from '@meal-decider/core/food/choice';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { asPlainText } from '@meal-decider/core/wheel/options';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { deferred } from '~/components/kit/deferred';
import { openDirections } from '~/hooks/places/mapsApp';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { useLivePlace } from '~/hooks/wheel/useLivePlace';
import { openTab } from '~/navigation/openTab';

import { ButtonRow } from './ButtonRow';

export { ResultFacts } from './ResultFacts';

const AddToPlannerSheet = deferred(
  async () => (await import('~/components/planner/AddToPlannerSheet')).AddToPlannerSheet,
  null
);

interface ActionProps {
  choice: Choice;
}

function PlanAction({ choice }: ActionProps): ReactElement {
  const { t } = useTranslation('wheel');
  const [isPlanning, setPlanning] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('addToPlanner')}
        onPress={() => setPlanning(true)}
      />
      {isPlanning && <AddToPlannerSheet choice={choice} onClose={() => setPlanning(false)} />}
    </>
  );
}

function ForPlace({ choice, snapshot }: ActionProps & { snapshot: PlaceSnapshot }): ReactElement {
  const { t } = useTranslation('wheel');
  const place = useLivePlace(snapshot);
  return (
    <>
      {place && (
        <Button icon={Navigation} label={t('directions')} onPress={() => openDirections(place)} />
      )}
      <PlanAction choice={place ? choice : asPlainText(choice)} />
    </>
  );
}

function ForRecipe({ choice, id }: ActionProps & { id: string }): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const isGone = useRecipe(id).status === 'gone';
  return (
    <>
      {!isGone && (
        <Button
          icon={ChefHat}
          label={t('viewRecipe')}
          onPress={() => navigation.navigate('RecipeDetail', { id })}
        />
      )}
      <PlanAction choice={isGone ? asPlainText(choice) : choice} />
    </>
  );
}

function ForCuisine({ choice, cuisine }: ActionProps & { cuisine: string }): ReactElement {
  const { t } = useTranslation('wheel');
  return (
    <>
      <ButtonRow>
        <Button
          icon={MapPin}
          label={t('placesNearby')}
          onPress={() => openTab('Nearby', { cuisine })}
        />
        <Button
          icon={ChefHat}
          label={t('findRecipes')}
          onPress={() => openTab('Recipes', { cuisine })}
        />
      </ButtonRow>
      <PlanAction choice={choice} />
    </>
  );
}

export function ResultLeads({ choice }: ActionProps): ReactElement {
  const { kind, refId, place } = choice;
  if (place) return <ForPlace choice={choice} snapshot={place} />;
  if (kind === 'recipe' && refId) return <ForRecipe choice={choice} id={refId} />;
  if (kind === 'cuisine' && refId) return <ForCuisine choice={choice} cuisine={refId} />;
  return <PlanAction choice={choice} />;
}
