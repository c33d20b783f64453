import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { chosenState } from '~/components/picker/PickChips';
import { weekdayName, WEEKDAYS } from '~/utils/groups/schedules';

interface WeekdayTogglesProps {
  chosen: readonly number[];
  onToggle: (day: number) => void;
}

export function WeekdayToggles({ chosen, onToggle }: WeekdayTogglesProps): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <View role="group" aria-label={t('schedule.days')} className="flex-row flex-wrap gap-1.5">
      {WEEKDAYS.map((day) => {
        const isOn = chosen.includes(day);
        return (
          <Tappable
            key={day}
            {...chosenState(isOn)}
            aria-label={weekdayName(day, 'long')}
            onPress={() => onToggle(day)}
            className={`items-center justify-center rounded-full px-1.5 ${isOn ? 'bg-primary' : 'bg-surfaceDim'}`}>
            <Text variant="smallLabel" tone={isOn ? 'onDark' : 'ink'}>
              {weekdayName(day, 'short')}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
