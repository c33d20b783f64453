import { tierAllows } from '@meal-decider/core/billing/tier';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import {
  countFilters,
  fitSearch,
  NO_FILTER,
  type RecipeFilter,
} from '@meal-decider/core/recipes/filter';
import { cuisinesOf } from '@meal-decider/core/recipes/search';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterFrame } from '~/components/filters/FilterFrame';
import { PremiumHint } from '~/components/filters/PremiumHint';
import { CuisineChips } from '~/components/food/CuisineChips';
import { DietChips } from '~/components/food/DietChips';
import { SectionTitle } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Text } from '~/components/kit/Text';
import { useTier } from '~/hooks/billing/useTier';
import { useRecords } from '~/hooks/records/useRecords';
import { toggled } from '~/utils/toggled';

import { describeMinutes } from './describe';

const TIME_LIMITS = [15, 30, 45, 60];

interface RecipeFilterSheetProps {
  filter: RecipeFilter;
  cuisines: string[];
  onChange: (filter: RecipeFilter) => void;
  onClose: () => void;
}

/** On the free tier a second cuisine or diet takes the place of the first. */
export function RecipeFilterSheet({
  filter,
  cuisines,
  onChange,
  onClose,
}: RecipeFilterSheetProps): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const tier = useTier();
  const mayLimitTime = tierAllows(tier, { to: 'filter', maxCookTime: true });
  const mayCombine = tierAllows(tier, { to: 'filter', cuisines: 2, diets: 2 });
  const change = (fields: Partial<RecipeFilter>): void =>
    onChange(fitSearch({ ...filter, ...fields, q: '' }, tier).search);
  const offerPremium = (): void => navigation.navigate('Paywall', { reason: 'filter' });
  const own = useRecords(ownRecipes).records.map(({ data }) => data);

  /** It is chosen on the free tier too, so that it applies once Premium is bought. */
  function limitTime(minutes: number): void {
    onChange({ ...filter, maxMinutes: filter.maxMinutes === minutes ? null : minutes });
    if (!mayLimitTime) offerPremium();
  }

  return (
    <FilterFrame
      title={t('filters')}
      onClose={onClose}
      clear={{
        label: t('clearFilters'),
        disabled: countFilters(filter) === 0,
        onPress: () => onChange(NO_FILTER),
      }}
      show={{ label: t('showRecipes'), onPress: onClose }}>
      {!mayCombine && (
        <View>
          <Text tone="muted">{t('oneOfEachIsFree')}</Text>
          <PremiumHint label={t('combineWithPremium')} onPress={offerPremium} />
        </View>
      )}
      <View>
        <SectionTitle title={t('diet')} />
        <DietChips
          chosen={filter.diets}
          onToggle={(diet) => change({ diets: toggled(filter.diets, diet) })}
        />
      </View>
      <View>
        <SectionTitle title={t('maxTime')} />
        <ChipRow>
          {TIME_LIMITS.map((minutes) => (
            <Chip
              key={minutes}
              label={describeMinutes(minutes)}
              icon={mayLimitTime ? undefined : Crown}
              selected={filter.maxMinutes === minutes}
              onPress={() => limitTime(minutes)}
            />
          ))}
        </ChipRow>
      </View>
      <View>
        <SectionTitle title={t('cuisine')} />
        <CuisineChips
          offered={cuisinesOf([...cuisines.map((cuisine) => ({ cuisine })), ...own])}
          chosen={filter.cuisines}
          onToggle={(key) => change({ cuisines: toggled(filter.cuisines, key) })}
        />
      </View>
    </FilterFrame>
  );
}
