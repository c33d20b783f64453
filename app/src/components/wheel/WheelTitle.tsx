import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';

interface WheelTitleProps {
  name: string;
  isLocked: boolean;
  onPress: () => void;
}

/** The open wheel's name in the header, which opens the list of wheels. */
export function WheelTitle({ name, isLocked, onPress }: WheelTitleProps): ReactElement {
  const { t } = useTranslation('wheel');
  return (
    <View role="heading">
      <Tappable
        aria-label={t('switchWheel', { name })}
        disabled={isLocked}
        onPress={onPress}
        className="max-w-full self-start">
        <Text variant="caption" tone="onDark">
          {t('question')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="title" tone="onDark" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Icon icon={ChevronDown} tone="onDark" />
        </View>
      </Tappable>
    </View>
  );
}
