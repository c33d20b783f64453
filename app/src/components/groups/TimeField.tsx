import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { colors } from '~/theme/tokens';
import { clockTimeOf, timeOf } from '~/utils/groups/times';

export interface TimeFieldProps {
  label: string;
  /** A time of day, such as "18:00". */
  value: string;
  onChange: (clockTime: string) => void;
}

/** The system's time picker: iOS shows it in place, and Android as a dialog. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  // On a day without a change of the clocks, so that every time exists.
  const date = new Date(`2024-01-15T${value}:00`);
  const picker = {
    mode: 'time' as const,
    value: date,
    onValueChange: (_event: unknown, chosen: Date) => onChange(clockTimeOf(chosen)),
  };
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="label">{label}</Text>
      {Platform.OS === 'ios' ? (
        <DateTimePicker {...picker} accentColor={colors.primary} accessibilityLabel={label} />
      ) : (
        <Button
          compact
          variant="outline"
          icon={Clock}
          label={timeOf(date)}
          spokenLabel={`${label}, ${timeOf(date)}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
        />
      )}
    </View>
  );
}
