import type { CircleState } from '@meal-decider/core/circles/state';
import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '~/components/circles/CircleGate';
import { CircleNameSheet } from '~/components/circles/CircleNameSheet';
import { CirclePeople } from '~/components/circles/CirclePeople';
import { RuleTicks } from '~/components/circles/RuleTicks';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Text } from '~/components/kit/Text';
import { useCircleExit, useCircleMoves } from '~/hooks/circles/useCircle';
import { showFailure, showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { deviceTimeZone, zoneName } from '~/utils/groups/times';

export function CircleSettingsScreen({ route }: ScreenProps<'CircleSettings'>): ReactElement {
  return (
    <CircleGate id={route.params.id}>
      {(circle, viewerId) => <Settings circle={circle} viewerId={viewerId} />}
    </CircleGate>
  );
}

function Settings({ circle, viewerId }: { circle: CircleState; viewerId: string }): ReactElement {
  const { t } = useTranslation(['circles', 'kit']);
  const { id, name, timeZone, rules, members } = circle;
  const moves = useCircleMoves(id);
  const exit = useCircleExit(id);
  const [isRenaming, setRenaming] = useState(false);
  const isOwner = circle.ownerId === viewerId;
  const owner = members.find(({ userId }) => userId === circle.ownerId);
  const isLast = !members.some(({ userId }) => userId && userId !== viewerId);
  const ownZone = deviceTimeZone();
  const mayMoveZone = isOwner && ownZone !== timeZone;

  async function moveZone(): Promise<void> {
    const title = t('zoneTitle', { zone: zoneName(ownZone) });
    if (await ask({ title, message: t('zoneMessage'), yes: t('zoneYes') }))
      await moves.change({ timeZone: ownZone });
  }

  async function resetLink(): Promise<void> {
    if (!(await ask({ title: t('resetTitle'), message: t('resetMessage'), yes: t('reset') })))
      return;
    await moves.resetLink();
    showNotice(t('linkReset'));
  }

  async function leave(): Promise<void> {
    const message = t(isLast ? 'leaveAsLast' : isOwner ? 'leaveAsOwner' : 'leaveMessage');
    if (await ask({ title: t('leaveTitle', { name }), message, yes: t('leave') }))
      await exit.leave();
  }

  async function erase(): Promise<void> {
    const title = t('deleteTitle', { name });
    if (await ask({ title, message: t('deleteMessage'), yes: t('delete') })) await exit.erase();
  }

  return (
    <InnerFrame title={t('settings')}>
      <Card className="!py-1">
        <ListRow
          icon={Pencil}
          title={t('name')}
          detail={name}
          onPress={isOwner ? () => setRenaming(true) : undefined}
        />
        <ListRow
          last
          icon={Globe}
          title={t('zone')}
          detail={zoneName(timeZone)}
          onPress={mayMoveZone ? moveZone : undefined}
        />
      </Card>
      <CirclePeople circle={circle} viewerId={viewerId} />
      <Card title={t('houseRules')}>
        <RuleTicks
          rules={rules}
          readOnly={!isOwner}
          onChange={(change) => moves.change(change).catch(showFailure)}
        />
        <Text variant="small" tone="muted">
          {isOwner ? t('rulesApply') : t('rulesByOwner', { name: owner?.displayName ?? '' })}
        </Text>
      </Card>
      <Card className="!py-1">
        {isOwner && (
          <ListRow
            icon={RefreshCw}
            title={t('reset')}
            detail={t('resetDetail')}
            onPress={resetLink}
          />
        )}
        <ListRow last={!isOwner} icon={LogOut} title={t('leave')} onPress={leave} />
        {isOwner && (
          <ListRow last icon={Trash} tone="primary" title={t('delete')} onPress={erase} />
        )}
      </Card>
      {isRenaming && (
        <CircleNameSheet
          title={t('rename')}
          name={name}
          action={t('kit:save')}
          onSubmit={(typed) => moves.change({ name: typed })}
          onClose={() => setRenaming(false)}
        />
      )}
    </InnerFrame>
  );
}
