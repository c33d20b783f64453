import { daysOfWeek, type Day } from '@meal-decider/core/common/calendar';
import { MEALS, slotAt, type PlanSlot, type SlotTime } from '@meal-decider/core/planner/plan';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { useMealFace } from '~/hooks/planner/useMealFace';
import { useToday } from '~/hooks/wheel/useToday';
import { describeDay, describeSlot } from '~/utils/plannerWords';

const NARROWEST_SLOT = 68;

// Large text wraps the row: by the font scale on phones, and by the rem width on the web.
const useSlotWidth = (): number => NARROWEST_SLOT * useWindowDimensions().fontScale;

interface WeekGridProps {
  monday: Day;
  slots: readonly PlanSlot[];
  onOpen: (time: SlotTime) => void;
}

export function WeekGrid({ monday, slots, onOpen }: WeekGridProps): ReactElement {
  const today = useToday();
  return (
    <View className="gap-1.5">
      <MealHeadings />
      {daysOfWeek(monday).map((date, weekday) => (
        // By weekday, so that another week reuses these rows.
        <View key={weekday} className="flex-row gap-1.5">
          <DayMark date={date} isToday={date === today} />
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            {MEALS.map((meal) => {
              const time = { date, meal };
              return <Slot key={meal} time={time} slot={slotAt(slots, time)} onOpen={onOpen} />;
            })}
          </View>
        </View>
      ))}
    </View>
  );
}

/** Laid out as a day's slots are, so that the two wrap alike. Each slot also names its meal. */
function MealHeadings(): ReactElement {
  const { t } = useTranslation('planner');
  const flexBasis = useSlotWidth();
  return (
    <View aria-hidden className="ms-10 flex-row flex-wrap gap-x-1.5 ps-1.5">
      {MEALS.map((meal) => (
        <View key={meal} style={{ flexBasis }} className="grow items-center web:!min-w-[4.25rem]">
          <Text variant="captionLabel" tone="muted">
            {t(`meals.${meal}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DayMark({ date, isToday }: { date: Day; isToday: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`w-10 items-center justify-center rounded-field ${isToday ? 'bg-ink' : ''}`}>
      <Text variant="captionLabel" tone={isToday ? 'onDark' : 'muted'} maxFontSizeMultiplier={1.3}>
        {describeDay(date, { weekday: 'short' })}
      </Text>
      <Text variant="heading" tone={isToday ? 'onDark' : 'ink'} maxFontSizeMultiplier={1.3}>
        {describeDay(date, { day: 'numeric' })}
      </Text>
    </View>
  );
}

interface SlotProps extends Pick<WeekGridProps, 'onOpen'> {
  time: SlotTime;
  slot: PlanSlot | undefined;
}

function Slot({ time, slot, onOpen }: SlotProps): ReactElement {
  const { t } = useTranslation('planner');
  const flexBasis = useSlotWidth();
  const { label, picture } = useMealFace(slot ?? { kind: 'text', label: t(`meals.${time.meal}`) });
  const name = { slot: describeSlot(time) };
  const ground = slot ? 'border-primaryTint bg-primaryTint' : 'border-dashed border-line';
  return (
    <Tappable
      aria-label={slot ? t('filledSlot', { ...name, label }) : t('emptySlot', name)}
      onPress={() => onOpen(time)}
      style={{ flexBasis, minHeight: 60 }}
      className={`grow items-center justify-center gap-0.5 rounded-field border p-1 web:!min-w-[4.25rem] ${ground}`}>
      {slot ? (
        <FoodPicture picture={picture} size={26} />
      ) : (
        <Icon icon={Plus} size={18} tone="muted" />
      )}
      <Text
        variant="captionLabel"
        tone={slot ? 'ink' : 'muted'}
        numberOfLines={3}
        className="max-w-full text-center">
        {label}
      </Text>
    </Tappable>
  );
}
