import { formatMoney } from '@meal-decider/core/budget/money';
import type { MonthSpending } from '@meal-decider/core/budget/spending';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';

import { Bar } from './Bar';

export function CategoryChart({ spending }: { spending: MonthSpending }): ReactElement {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  const used = spending.byCategory
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
  return (
    <Card title={t('breakdown')} className="gap-3">
      {used.map(({ category, total }) => (
        <View key={category} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="smallLabel">{t(`categories.${category}`)}</Text>
            <Text variant="small" tone="muted">
              {formatMoney(total, style)} · {Math.round((total / spending.total) * 100)}%
            </Text>
          </View>
          <Bar share={total / spending.total} tone="ink" />
        </View>
      ))}
    </Card>
  );
}
