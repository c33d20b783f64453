import type { Choice } from '@meal-decider/core/food/choice';
import { DIETS } from '@meal-decider/core/food/diets';
import { haversineKm } from '@meal-decider/core/places/geometry';
import { describeCategories } from '@meal-decider/core/places/place';
import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';
import { describeMinutes } from '~/components/recipes/describe';
import { useDistanceWords } from '~/hooks/places/useDistanceWords';
import { useOrigin } from '~/hooks/places/useOrigin';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { useRecipe } from '~/hooks/recipes/useRecipe';
import { useLivePlace } from '~/hooks/wheel/useLivePlace';
import { dotted } from '~/utils/dotted';

function Facts({ facts }: { facts: Parameters<typeof dotted> }): ReactElement {
  return (
    <Text variant="small" tone="muted" className="max-w-full">
      {dotted(...facts)}
    </Text>
  );
}

function AboutPlace({ snapshot }: { snapshot: PlaceSnapshot }): ReactElement | null {
  const { t } = useTranslation('places');
  const priceSigns = usePriceSigns();
  const place = useLivePlace(snapshot);
  const { device } = useOrigin();
  const distanceWords = useDistanceWords();
  if (!place) return null;
  const where = device ? distanceWords(haversineKm(device, place)) : place.address;
  return (
    <Facts
      facts={[
        describeCategories(place.categories),
        place.price && priceSigns(place.price),
        place.sample ? t('sample') : where,
      ]}
    />
  );
}

function AboutRecipe({ id }: { id: Choice['refId'] }): ReactElement | null {
  const { t } = useTranslation(['wheel', 'kit']);
  const lookup = useRecipe(id);
  if (lookup.status !== 'ready') return null;
  const { cookMinutes, dietTags, servings } = lookup.recipe;
  const diet = DIETS.find((each) => dietTags.includes(each));
  return (
    <Facts
      facts={[
        cookMinutes && describeMinutes(cookMinutes),
        diet && t(`kit:diets.${diet}`),
        t('serves', { count: servings }),
      ]}
    />
  );
}

/** One line about the recipe or place behind a result, as far as it is known. */
export function ResultFacts({ choice }: { choice: Choice }): ReactElement | null {
  if (choice.place) return <AboutPlace snapshot={choice.place} />;
  return choice.kind === 'recipe' ? <AboutRecipe id={choice.refId} /> : null;
}
