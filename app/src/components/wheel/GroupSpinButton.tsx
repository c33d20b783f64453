import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';

export function GroupSpinButton(): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  return (
    <Button
      variant="light"
      compact
      icon={Users}
      label={t('groupSpin')}
      onPress={() => navigation.navigate('GroupSpins')}
    />
  );
}
