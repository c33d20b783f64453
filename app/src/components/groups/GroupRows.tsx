import { KEPT_FOR_DAYS } from '@meal-decider/core/groups/limits';
import type { GroupSummary } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';
import { IconCircle } from '~/components/kit/Icon';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { ChoicePicture } from '~/components/wheel/ChoicePicture';
import { dotted } from '~/utils/dotted';
import { formatDate } from '~/utils/formatDate';
import { respinLabel, whosePick } from '~/utils/groups/wording';

export function OpenGroups({ groups }: { groups: GroupSummary[] }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <Card title={t('openGroups')} className="mt-2">
      {groups.map(({ code, title, memberCount, awaitsMyPick, spinOfDay }, index) => (
        <ListRow
          key={code}
          icon={UsersRound}
          title={title}
          detail={dotted(
            t('people', { count: memberCount }),
            awaitsMyPick && t('awaitsYourPick'),
            respinLabel(spinOfDay)
          )}
          last={index === groups.length - 1}
          onPress={() => navigation.navigate('Lobby', { code })}
        />
      ))}
    </Card>
  );
}

function PastGroup({ group, last }: { group: GroupSummary; last: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { code, title, status, cancelled, result, spinOfDay, createdAt } = group;
  const ending =
    status === 'spun' ? 'summarySpinning' : cancelled ? 'summaryCancelled' : 'summaryExpired';
  const whose = result && whosePick(result);
  return (
    <ListRow
      leading={
        result ? (
          <ChoicePicture choice={result.choice} size={36} />
        ) : (
          <IconCircle icon={status === 'spun' ? UsersRound : CircleSlash} muted />
        )
      }
      title={result?.choice.label ?? t(ending)}
      detail={dotted(title, whose, result && respinLabel(spinOfDay))}
      value={formatDate(result?.decidedAt ?? createdAt, {
        day: 'numeric',
        month: 'short',
      })}
      last={last}
      onPress={() => navigation.navigate('Lobby', { code })}
    />
  );
}

export function PastGroups({ groups }: { groups: GroupSummary[] }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <>
      <Card title={t('pastResults')} className="mt-2">
        {groups.map((group, index) => (
          <PastGroup key={group.code} group={group} last={index === groups.length - 1} />
        ))}
      </Card>
      <Text variant="caption" tone="muted" className="text-center">
        {t('keptFor', { days: KEPT_FOR_DAYS })}
      </Text>
    </>
  );
}
