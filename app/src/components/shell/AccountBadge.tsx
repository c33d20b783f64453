import type { User } from '@meal-decider/core/accounts/user';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Icon } from '~/components/kit/Icon';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { colors } from '~/theme/tokens';

/** Who is signed in, on the red header. */
export function AccountBadge({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={t('more.editAccount', { name: user.displayName })}
      onPress={() => navigation.navigate('Account')}
      className="flex-row items-center gap-3">
      <View className="rounded-full border-2 border-surface">
        <Avatar name={user.displayName} photoUrl={user.avatarUrl} size={48} color={colors.ink} />
      </View>
      <View className="flex-1">
        <Text variant="title" tone="onDark" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="small" tone="onDark" numberOfLines={1}>
          @{user.handle}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="onDark" />
    </Tappable>
  );
}
