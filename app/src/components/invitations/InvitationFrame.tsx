import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FoodPicture } from '~/components/food/FoodPicture';
import { AboveKeyboard } from '~/components/kit/AboveKeyboard';
import { HeaderPattern } from '~/components/kit/HeaderPattern';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { colors, radii } from '~/theme/tokens';
import type { Headline } from '~/utils/invitations/wording';

interface InvitationFrameProps {
  headline: Headline;
  children: ReactNode;
}

/** Measures as the server's first screen does (invitation-page/styles.ts), so that nothing jumps. */
export function InvitationFrame({ headline, children }: InvitationFrameProps): ReactElement {
  const { t } = useTranslation('kit');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const line = (text: string): ReactNode =>
    text !== '' && (
      <Text variant="small" tone="onDark" className="max-w-full text-center">
        {text}
      </Text>
    );
  return (
    <AboveKeyboard inset={insets.bottom} style={{ backgroundColor: colors.surface }}>
      {isFocused && <StatusBar style="light" />}
      <View className="bg-primary" style={{ height: insets.top }} />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View
          className="items-center gap-1 bg-primary px-4 pt-8"
          style={{ paddingBottom: radii.sheet + 16 }}>
          <HeaderPattern />
          <View className="absolute end-2 top-2">
            <IconButton icon={X} tone="onDark" label={t('close')} onPress={goBack} />
          </View>
          <View className="mb-2 rounded-full bg-surface p-3">
            <FoodPicture picture={headline.picture} size={56} />
          </View>
          {line(headline.lead)}
          <Text variant="display" tone="onDark" role="heading" className="max-w-full text-center">
            {headline.title}
          </Text>
          {line(headline.facts)}
        </View>
        <View
          className="gap-3 rounded-t-sheet bg-surface px-4 pb-8 pt-5"
          style={{ marginTop: -radii.sheet }}>
          {children}
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}
