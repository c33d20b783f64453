import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { useInvitationCount } from '~/hooks/groups/useGroupList';

/** The way into group spins, with the number of invitations that wait there. */
export function GroupSpinButton(): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const count = useInvitationCount();
  return (
    <View>
      <Button
        variant="light"
        compact
        icon={Users}
        label={t('groupSpin')}
        spokenLabel={count > 0 ? t('groupSpinInvited', { count }) : undefined}
        onPress={() => navigation.navigate('GroupSpins')}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -end-1 -top-1 min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5">
          <Text variant="captionLabel">{count}</Text>
        </View>
      )}
    </View>
  );
}
