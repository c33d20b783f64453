import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { colors } from '~/theme/tokens';

interface TransferProgressProps {
  words: string;
  onCancel?: () => void;
}

export function TransferProgress({ words, onCancel }: TransferProgressProps): ReactElement {
  const { t } = useTranslation('kit');
  return (
    <View className="min-h-[50px] flex-row flex-wrap items-center justify-end gap-x-3 rounded-3xl bg-surfaceDim pe-2 ps-4">
      <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      <Text variant="smallLabel" className="min-w-32 flex-1 py-2">
        {words}
      </Text>
      {onCancel && <Button variant="text" label={t('cancel')} onPress={onCancel} />}
    </View>
  );
}
