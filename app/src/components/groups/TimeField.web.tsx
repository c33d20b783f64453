import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/kit/Text';

import type { TimeFieldProps } from './TimeField';

/** The browser's time picker. Its value is empty while a part of the time is missing. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        className="min-h-12 rounded-field border border-solid border-muted bg-surface px-3 font-medium text-body text-ink"
      />
    </View>
  );
}
