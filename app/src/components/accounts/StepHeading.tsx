import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="items-center gap-2 px-2 pb-4 pt-6">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-primaryTint">
        <Icon icon={Utensils} size={44} tone="primary" />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
