import { mondayOf, type Day } from '@meal-decider/core/common/calendar';
import { slotAt, type SlotTime } from '@meal-decider/core/planner/plan';
import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Chip, ChipRow } from '~/components/kit/Chip';
import { ApplyMenuSheet } from '~/components/planner/ApplyMenuSheet';
import { FillSlotSheet } from '~/components/planner/FillSlotSheet';
import { SaveMenuSheet } from '~/components/planner/SaveMenuSheet';
import { SlotSheet } from '~/components/planner/SlotSheet';
import { WeekGrid } from '~/components/planner/WeekGrid';
import { WeekSwitcher } from '~/components/planner/WeekSwitcher';
import { useToday } from '~/hooks/wheel/useToday';
import { useWeekPlan } from '~/hooks/planner/useWeekPlan';
import { TabFrame } from '~/layouts/TabFrame';

type OpenSheet = { for: 'saveMenu' | 'applyMenu' } | { for: 'fill' | 'slot'; time: SlotTime };

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const thisWeek = mondayOf(useToday());
  const [otherWeek, setOtherWeek] = useState<Day>();
  const monday = otherWeek ?? thisWeek;
  // The heading answers the tap, and the grid follows.
  const drawnWeek = useDeferredValue(monday);
  const { slots, loading: isReading } = useWeekPlan(drawnWeek);
  const loading = isReading || drawnWeek !== monday;
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const openSlot = sheet?.for === 'slot' ? slotAt(slots, sheet.time) : undefined;

  return (
    <TabFrame
      title={t('title')}
      action={
        <Button
          compact
          variant="light"
          icon={ShoppingBasket}
          label={t('grocery.title')}
          onPress={() => navigation.navigate('Grocery', { weekStart: monday })}
        />
      }>
      <View className="gap-1">
        <WeekSwitcher
          monday={monday}
          onChange={(week) => setOtherWeek(week === thisWeek ? undefined : week)}
        />
        <ChipRow className="justify-center">
          <Chip
            label={t('menus.save')}
            disabled={loading || slots.length === 0}
            onPress={() => setSheet({ for: 'saveMenu' })}
          />
          <Chip label={t('menus.apply')} onPress={() => setSheet({ for: 'applyMenu' })} />
        </ChipRow>
        {/* It stays while a week is read, but an empty-looking slot may yet turn out to be taken. */}
        <View aria-busy={loading} pointerEvents={loading ? 'none' : 'auto'}>
          <WeekGrid
            monday={drawnWeek}
            slots={slots}
            onOpen={(time) => setSheet({ for: slotAt(slots, time) ? 'slot' : 'fill', time })}
          />
        </View>
      </View>

      {openSlot && (
        <SlotSheet
          slot={openSlot}
          onChange={() => setSheet({ for: 'fill', time: openSlot })}
          onClose={close}
        />
      )}
      {sheet?.for === 'fill' && <FillSlotSheet time={sheet.time} onClose={close} />}
      {sheet?.for === 'saveMenu' && <SaveMenuSheet monday={monday} slots={slots} onClose={close} />}
      {sheet?.for === 'applyMenu' && (
        <ApplyMenuSheet monday={monday} slots={slots} onClose={close} />
      )}
    </TabFrame>
  );
}
