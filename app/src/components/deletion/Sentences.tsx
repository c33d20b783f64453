import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/kit/Text';

export function Sentences({ sentences }: { sentences: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-2 py-1">
      {sentences.map((sentence) => (
        <View key={sentence} role="listitem" className="flex-row gap-2">
          <Text variant="smallStrong" tone="primary" aria-hidden>
            •
          </Text>
          <Text variant="small" className="flex-1">
            {sentence}
          </Text>
        </View>
      ))}
    </View>
  );
}
