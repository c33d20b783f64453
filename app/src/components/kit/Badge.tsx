import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '~/theme/tokens';

import { Text } from './Text';

export function Badge({
  label,
  ground = 'accentTint',
}: {
  label: string;
  ground?: 'accentTint' | 'primaryTint' | 'surfaceDim';
}): ReactElement {
  return (
    <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: colors[ground] }}>
      <Text variant="captionLabel">{label}</Text>
    </View>
  );
}
