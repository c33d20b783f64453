import { tierAllows } from '@meal-decider/core/billing/tier';
import { CUISINES } from '@meal-decider/core/food/cuisines';
import { radiusSteps } from '@meal-decider/core/places/distance';
import { PRICE_LEVELS } from '@meal-decider/core/places/place';
import type { PlaceFilters } from '@meal-decider/core/places/search';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterFrame } from '~/components/filters/FilterFrame';
import { PremiumHint } from '~/components/filters/PremiumHint';
import { CuisineChips } from '~/components/food/CuisineChips';
import { SectionTitle } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Tick } from '~/components/kit/Tick';
import { useTier } from '~/hooks/billing/useTier';
import { useDistanceWords } from '~/hooks/places/useDistanceWords';
import { NO_FILTERS } from '~/hooks/places/useNearbyFilters';
import { usePriceSigns } from '~/hooks/places/usePriceSigns';
import { useSettings } from '~/hooks/settings/useSettings';
import { toggled } from '~/utils/toggled';

import { StepSlider } from './StepSlider';

const RATINGS = [0, 5, 6, 7, 7.5, 8, 8.5, 9, 9.5];

interface FilterSheetProps {
  filters: PlaceFilters;
  onApply: (filters: PlaceFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('places');
  const priceSigns = usePriceSigns();
  const navigation = useNavigation();
  const distanceWords = useDistanceWords();
  const tier = useTier();
  const { units } = useSettings();
  const [draft, setDraft] = useState(filters);
  const { cuisine = [], price = [], minRating = 0, openNow = false } = draft;
  const change = (part: Partial<PlaceFilters>): void => setDraft((last) => ({ ...last, ...part }));
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'filter' });
  const hasSeveralCuisines = tierAllows(tier, { to: 'filter', cuisines: 2 });
  const hasOpenNow = tierAllows(tier, { to: 'filter', openNow: true });

  function toggleCuisine(key: string): void {
    const next = toggled(cuisine, key);
    change({ cuisine: hasSeveralCuisines ? next : next.slice(-1) });
  }

  function apply(chosen: PlaceFilters): void {
    onApply(chosen);
    onClose();
  }

  return (
    <FilterFrame
      title={t('filters.title')}
      clear={{ label: t('filters.clear'), onPress: () => apply(NO_FILTERS) }}
      show={{ label: t('filters.apply'), onPress: () => apply(draft) }}
      onClose={onClose}>
      <StepSlider
        title={t('filters.distance')}
        steps={radiusSteps(units)}
        value={draft.radius}
        describe={distanceWords}
        onChange={(radius) => change({ radius })}
      />
      <StepSlider
        title={t('filters.rating')}
        steps={RATINGS}
        value={minRating}
        describe={(rating) => (rating === 0 ? t('filters.anyRating') : t('outOfTen', { rating }))}
        onChange={(rating) => change({ minRating: rating })}
      />
      <View>
        <SectionTitle title={t('filters.price')} />
        <ChipRow>
          {PRICE_LEVELS.map((level) => (
            <Chip
              key={level}
              label={priceSigns(level)}
              selected={price.includes(level)}
              onPress={() => change({ price: toggled(price, level) })}
            />
          ))}
        </ChipRow>
      </View>
      <Tick
        label={t('filters.openNow')}
        detail={hasOpenNow ? undefined : t('filters.premium')}
        checked={openNow && hasOpenNow}
        onChange={(checked) => {
          // It is chosen on the free tier too, so that it applies once Premium is bought.
          change({ openNow: checked });
          if (!hasOpenNow) openPaywall();
        }}
      />
      <View>
        <SectionTitle title={t('filters.cuisine')} />
        <CuisineChips offered={CUISINES} chosen={cuisine} onToggle={toggleCuisine} />
        {!hasSeveralCuisines && (
          <PremiumHint label={t('filters.severalCuisines')} onPress={openPaywall} />
        )}
      </View>
    </FilterFrame>
  );
}
