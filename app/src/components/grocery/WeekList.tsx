import type { Day } from '@meal-decider/core/common/calendar';
import { byAisle, isChecked } from '@meal-decider/core/grocery/list';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { Card } from '~/components/kit/Card';
import { Chip } from '~/components/kit/Chip';
import { EmptyState } from '~/components/kit/EmptyState';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { WeekSwitcher } from '~/components/planner/WeekSwitcher';
import { useGroceryList } from '~/hooks/grocery/useGroceryList';
import { retryRecipes } from '~/hooks/recipes/useRecipesById';
import { InnerFrame } from '~/layouts/InnerFrame';

import { AddItemSheet } from './AddItemSheet';
import { GroceryRow } from './GroceryRow';

export function WeekList({
  monday,
  onWeek,
}: {
  monday: Day;
  onWeek: (monday: Day) => void;
}): ReactElement {
  const { t } = useTranslation(['planner', 'kit']);
  const { lines, loading, missing, tick, remove, add, regenerate } = useGroceryList(monday);
  const [isAdding, setAdding] = useState(false);
  const checked = lines.filter(isChecked).length;

  return (
    <InnerFrame
      title={t('grocery.title')}
      footer={<Button icon={Plus} label={t('grocery.add')} onPress={() => setAdding(true)} />}>
      <WeekSwitcher monday={monday} onChange={onWeek} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          {lines.length > 0 && (
            <Text variant="small" tone="muted">
              {t('grocery.progress', { checked, total: lines.length })}
            </Text>
          )}
        </View>
        <Chip icon={RefreshCw} label={t('grocery.regenerate')} onPress={regenerate} />
      </View>

      {missing.offline.length > 0 && (
        <Callout
          kind="warning"
          message={t('grocery.unreachable', { labels: missing.offline.join(', ') })}>
          <Button compact variant="outline" label={t('kit:retry')} onPress={retryRecipes} />
        </Callout>
      )}
      {missing.gone.length > 0 && (
        <Callout message={t('grocery.gone', { labels: missing.gone.join(', ') })} />
      )}

      {loading && <Skeleton rows={lines.length > 0 ? 1 : 5} />}
      {!loading && lines.length === 0 && (
        <EmptyState
          icon={ShoppingBasket}
          title={t('grocery.empty')}
          message={t('grocery.emptyAdvice')}
        />
      )}
      {byAisle(lines).map((section) => (
        <Card key={section.aisle} title={t(`grocery.aisles.${section.aisle}`)}>
          {section.lines.map((line) => (
            <GroceryRow key={line.key} line={line} onTick={tick} onRemove={remove} />
          ))}
        </Card>
      ))}

      {isAdding && <AddItemSheet onAdd={add} onClose={() => setAdding(false)} />}
    </InnerFrame>
  );
}
