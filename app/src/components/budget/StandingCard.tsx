import { formatMoney } from '@meal-decider/core/budget/money';
import { levelOf, remainingOf, type Standing } from '@meal-decider/core/budget/spending';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { Text } from '~/components/kit/Text';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';

import { Bar } from './Bar';

const BAR_TONES = { under: 'success', near: 'accent', over: 'primary' } as const;

interface StandingCardProps {
  standing: Standing;
  onEditLimit: () => void;
}

export function StandingCard({ standing, onEditLimit }: StandingCardProps): ReactElement {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  const { total, limit } = standing;
  const level = levelOf(standing);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-start justify-between">
        <View className="max-w-full">
          <Text variant="small" tone="muted">
            {t(level === 'over' ? 'overBy' : 'remaining')}
          </Text>
          <Text
            variant="display"
            tone={level === 'over' ? 'primary' : 'ink'}
            testID="budget-remaining">
            {formatMoney(Math.abs(remainingOf(standing)), style)}
          </Text>
        </View>
        <Button variant="text" icon={Pencil} label={t('editLimit')} onPress={onEditLimit} />
      </View>
      <Bar share={total / limit} tone={BAR_TONES[level]} />
      <Text variant="small" tone="muted">
        {t('spentOf', { total: formatMoney(total, style), limit: formatMoney(limit, style) })}
      </Text>
    </Card>
  );
}

/** For a month that has entries and no limit. */
export function TotalCard({
  total,
  onSetLimit,
}: {
  total: number;
  onSetLimit: () => void;
}): ReactElement {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  return (
    <Card className="gap-2">
      <View>
        <Text variant="small" tone="muted">
          {t('spent')}
        </Text>
        <Text variant="display" testID="budget-total">
          {formatMoney(total, style)}
        </Text>
      </View>
      <Button variant="outline" label={t('empty.title')} onPress={onSetLimit} />
    </Card>
  );
}
