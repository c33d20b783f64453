import { daySchema, mondayOf } from '@meal-decider/core/common/calendar';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekList } from '~/components/grocery/WeekList';
import { EmptyState } from '~/components/kit/EmptyState';
import { InnerFrame } from '~/layouts/InnerFrame';
import { openTab } from '~/navigation/openTab';
import type { ScreenProps } from '~/navigation/screenTable';

export function GroceryScreen({ route }: ScreenProps<'Grocery'>): ReactElement {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  // On the web the week comes from the address, so it can be any text.
  const { data: day } = daySchema.safeParse(route.params.weekStart);
  if (day)
    return (
      <WeekList
        monday={mondayOf(day)}
        onWeek={(weekStart) => navigation.dispatch(CommonActions.setParams({ weekStart }))}
      />
    );
  return (
    <InnerFrame title={t('grocery.title')}>
      <EmptyState
        title={t('grocery.noSuchWeek')}
        action={{ label: t('grocery.openPlanner'), onPress: () => openTab('Planner') }}
      />
    </InnerFrame>
  );
}
