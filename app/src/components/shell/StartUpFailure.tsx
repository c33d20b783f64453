import { hideAsync as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/kit/EmptyState';

interface StartUpFailureProps {
  reason: string;
  onRetry(): void;
}

export function StartUpFailure({ reason, onRetry }: StartUpFailureProps): ReactElement {
  const { t } = useTranslation(['sync', 'kit']);
  useEffect(() => void hideSplash(), []);
  return (
    <View className="grow justify-center">
      <EmptyState
        icon={CircleAlert}
        title={t('startUp.title')}
        message={reason}
        action={{ label: t('kit:retry'), onPress: onRetry }}
      />
    </View>
  );
}
