import type { Choice } from '@meal-decider/core/food/choice';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { asPlainText } from '@meal-decider/core/wheel/options';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { deferred } from '~/components/kit/deferred';
import { openDirections } from '~/hooks/places/mapsApp';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { useLivePlace } from '~/hooks/wheel/useLivePlace';
import { noteOuting } from '~/hooks/wheel/useOutings';

import { MealTiles, type OnOuting } from './MealTiles';

export { ResultFacts } from './ResultFacts';

const AddToPlannerSheet = deferred(
  async () => (await import('~/components/planner/AddToPlannerSheet')).AddToPlannerSheet,
  null
);

interface ActionProps {
  choice: Choice;
}

function PlanAction({ choice, isMain }: ActionProps & { isMain: boolean }): ReactElement {
  const { t } = useTranslation('wheel');
  const [isPlanning, setPlanning] = useState(false);
  return (
    <>
      <Button
        variant={isMain ? 'primary' : 'secondary'}
        icon={CalendarPlus}
        label={t('addToPlanner')}
        onPress={() => setPlanning(true)}
      />
      {isPlanning && <AddToPlannerSheet choice={choice} onClose={() => setPlanning(false)} />}
    </>
  );
}

function ForPlace({
  choice,
  snapshot,
  onOuting,
}: ActionProps & { snapshot: PlaceSnapshot; onOuting: OnOuting }): ReactElement {
  const { t } = useTranslation('wheel');
  const place = useLivePlace(snapshot);
  return (
    <>
      {place && (
        <Button
          icon={Navigation}
          label={t('directions')}
          onPress={() => {
            openDirections(place);
            return onOuting('dining_out');
          }}
        />
      )}
      <PlanAction choice={place ? choice : asPlainText(choice)} isMain={!place} />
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
      <PlanAction choice={isGone ? asPlainText(choice) : choice} isMain={isGone} />
    </>
  );
}

function OwnLeads({ choice, onOuting }: ActionProps & { onOuting: OnOuting }): ReactElement {
  const { kind, refId, place } = choice;
  if (place) return <ForPlace choice={choice} snapshot={place} onOuting={onOuting} />;
  if (kind === 'recipe' && refId) return <ForRecipe choice={choice} id={refId} />;
  return (
    <>
      <MealTiles choice={choice} onOuting={onOuting} />
      <PlanAction choice={choice} isMain />
    </>
  );
}

/** The ways from a result to a meal. */
export function ResultLeads({
  choice,
  resultId,
}: ActionProps & { resultId?: string }): ReactElement {
  const onOuting: OnOuting = (category) => (resultId ? noteOuting(resultId, category) : undefined);
  return <OwnLeads choice={choice} onOuting={onOuting} />;
}
