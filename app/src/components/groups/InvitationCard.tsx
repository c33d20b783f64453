import type { GroupSummary } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { useDecline } from '~/hooks/groups/useGroupEntry';
import { dotted } from '~/utils/dotted';
import { respinLabel } from '~/utils/groups/wording';

export function InvitationCard({ group }: { group: GroupSummary }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const declining = useDecline();
  const { code, title, spinOfDay } = group;
  const name = group.hostName ?? '';
  return (
    <View className="gap-3 rounded-card bg-accentTint p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="mutedOnTint">
            {dotted(t('invitedBy', { name }), respinLabel(spinOfDay))}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          className="grow"
          label={t('join')}
          spokenLabel={t('joinNamed', { title })}
          onPress={() => navigation.navigate('Lobby', { code })}
        />
        <Button
          compact
          className="grow"
          variant="light"
          label={t('decline')}
          spokenLabel={t('declineNamed', { title })}
          busy={declining.isPending}
          onPress={() => declining.mutateAsync(code)}
        />
      </View>
    </View>
  );
}
