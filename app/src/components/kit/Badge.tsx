import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '~/theme/tokens';

import { Text } from './Text';

export function Badge({
  label,
  ground = 'butter',
}: {
  label: string;
  ground?: 'butter' | 'blush' | 'mist';
}): ReactElement {
  return (
    <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: colors[ground] }}>
      <Text variant="captionLabel">{label}</Text>
    </View>
  );
}
