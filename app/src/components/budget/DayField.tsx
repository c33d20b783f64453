import { firstDayOf, monthOf } from '@meal-decider/core/budget/month';
import { daysOfWeek, mondayOf, shiftDay, type Day } from '@meal-decider/core/common/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/kit/ListRow';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { dayName, weekdayLetter } from '~/utils/budgetDates';

import { MonthStepper } from './MonthStepper';

interface DayFieldProps {
  day: Day;
  onChange: (day: Day) => void;
}

function Calendar({ day: chosen, onChange }: DayFieldProps): ReactElement {
  const [month, setMonth] = useState(monthOf(chosen));
  const firstMonday = mondayOf(firstDayOf(month));
  const mondays = Array.from({ length: 6 }, (_, week) => shiftDay(firstMonday, week * 7));
  return (
    <View className="-mx-3.5">
      <MonthStepper month={month} onChange={setMonth} />
      <View aria-hidden className="flex-row">
        {daysOfWeek(firstMonday).map((day) => (
          <Text key={day} variant="captionLabel" tone="muted" className="flex-1 text-center">
            {weekdayLetter(day)}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} className="flex-row">
          {daysOfWeek(monday).map((day) =>
            monthOf(day) === month ? (
              <Tappable
                key={day}
                aria-label={dayName(day)}
                onPress={() => onChange(day)}
                className={`flex-1 items-center justify-center rounded-full ${day === chosen ? 'bg-primary' : ''}`}>
                <Text variant="smallLabel" tone={day === chosen ? 'onDark' : 'ink'}>
                  {Number(day.slice(-2))}
                </Text>
              </Tappable>
            ) : (
              <View key={day} className="flex-1" />
            )
          )}
        </View>
      ))}
    </View>
  );
}

export function DayField({ day, onChange }: DayFieldProps): ReactElement {
  const { t } = useTranslation('budget');
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen: Day): void => {
    onChange(chosen);
    setOpen(false);
  };
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t('date')}
        detail={dayName(day)}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Calendar day={day} onChange={choose} />}
    </>
  );
}
