import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '~/components/kit/AboveKeyboard';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { colors } from '~/theme/tokens';

import { FrameBody, type FrameBodyProps } from './FrameBody';

interface InnerFrameProps extends FrameBodyProps {
  /** Without a title there is no header, and so no back button. */
  title?: string;
  /** An icon button at the end of the header. */
  action?: ReactNode;
  onBack?: () => void;
}

/** The frame of any screen above the tabs: white, with a round back button and a centred title. */
export function InnerFrame({ title, action, onBack, ...body }: InnerFrameProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  return (
    <AboveKeyboard
      inset={insets.bottom}
      style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      {isFocused && <StatusBar style="dark" />}
      {title !== undefined && (
        <View className="flex-row items-center gap-2 px-4 pb-1 pt-3">
          <IconButton
            icon={ArrowLeft}
            tone="primary"
            label={t('back')}
            onPress={onBack ?? goBack}
            className="border border-primary"
          />
          <Text
            variant="heading"
            role="heading"
            numberOfLines={2}
            className="min-w-0 flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11 items-end">{action}</View>
        </View>
      )}
      <FrameBody {...body} />
    </AboveKeyboard>
  );
}
