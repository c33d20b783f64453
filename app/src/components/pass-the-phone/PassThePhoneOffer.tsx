import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';

/** For someone who came for a group spin and has no account. */
export function PassThePhoneOffer(): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        last
        icon={Smartphone}
        title={t('passThePhone.title')}
        detail={t('passThePhone.offer')}
        onPress={() => navigation.navigate('PassThePhone')}
      />
    </Card>
  );
}
