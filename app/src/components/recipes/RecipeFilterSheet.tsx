import { tierAllows } from '@meal-decider/core/billing/tier';
import { cuisineName } from '@meal-decider/core/food/cuisines';
import {
  countFilters,
  fitFilter,
  NO_FILTER,
  type RecipeFilter,
} from '@meal-decider/core/recipes/search';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { Sheet } from '~/components/kit/Sheet';
import { useTier } from '~/hooks/billing/useTier';

import { describeMinutes } from './describe';
import { DietChips, toggled } from './DietChips';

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
    onChange(fitFilter({ ...filter, ...fields }, tier));
  const offerPremium = (): void => navigation.navigate('Paywall', { reason: 'filter' });

  return (
    <Sheet
      title={t('filters')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            className="flex-1"
            label={t('clearFilters')}
            disabled={countFilters(filter) === 0}
            onPress={() => onChange(NO_FILTER)}
          />
          <Button className="flex-1" label={t('showRecipes')} onPress={onClose} />
        </View>
      }>
      {!mayCombine && (
        <Button
          variant="text"
          icon={Crown}
          className="self-start"
          label={t('combineWithPremium')}
          onPress={offerPremium}
        />
      )}
      <View>
        <SectionTitle title={t('diet')} />
        <DietChips diets={filter.diets} onChange={(diets) => change({ diets })} />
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
              onPress={
                mayLimitTime
                  ? () => change({ maxMinutes: filter.maxMinutes === minutes ? null : minutes })
                  : offerPremium
              }
            />
          ))}
        </ChipRow>
      </View>
      <View>
        <SectionTitle title={t('cuisine')} />
        <ChipRow>
          {[...new Set([...cuisines, ...filter.cuisines])].map((key) => (
            <Chip
              key={key}
              label={cuisineName(key)}
              selected={filter.cuisines.includes(key)}
              onPress={() => change({ cuisines: toggled(filter.cuisines, key) })}
            />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}
