import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Text } from '~/components/kit/Text';
import { colors } from '~/theme/tokens';

interface OutcomeProps {
  isDone: boolean;
  title: string;
  message?: string;
}

/** The head of the progress and done steps. */
export function Outcome({ isDone, title, message }: OutcomeProps): ReactElement {
  return (
    <View aria-live="polite" className="items-center gap-1 pb-2 pt-8">
      <View className="mb-1 h-20 w-20 items-center justify-center">
        {isDone ? (
          <Icon icon={CircleCheck} size={80} tone="primary" />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        )}
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
