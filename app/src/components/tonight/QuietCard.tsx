import type { CircleState } from '@meal-decider/core/circles/state';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickChip } from '~/components/picker/PickChips';
import { useStartTonight } from '~/hooks/circles/useTonight';
import { useNow } from '~/hooks/groups/useNow';
import { whenOf } from '~/utils/groups/times';
import { startLabel } from '~/utils/groups/wording';

import { CardFrame } from './CardFrame';

/** A circle with no spin open. */
export function QuietCard({ circle }: { circle: CircleState }): ReactElement {
  const { t } = useTranslation(['circles', 'groups']);
  const navigation = useNavigation();
  const start = useStartTonight();
  const now = useNow();
  const { id, name, members, nextSpinAt, schedule } = circle;
  const detail = nextSpinAt
    ? t('nextSpin', { when: whenOf(nextSpinAt, now) })
    : schedule?.paused
      ? t('schedule.paused')
      : t('groups:people', { count: members.length });
  return (
    <CardFrame
      title={name}
      detail={detail}
      action={<PickChip label={startLabel(now)} onPress={() => start(id)} />}
      onOpen={() => navigation.navigate('Circle', { id })}
    />
  );
}
