import { REMIND_BEFORE_MS } from '@meal-decider/core/circles/limits';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CircleX from 'lucide-react-native/icons/circle-x';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CAN_REMIND, useReminder } from '~/hooks/circles/reminders';
import { useMove } from '~/hooks/groups/useMove';
import { useNow } from '~/hooks/groups/useNow';

import { ActionSheet, type LobbyAction } from './ActionSheet';

interface GroupMenuProps {
  state: UntimedState;
  viewerId: string;
  onOpen: (sheet: 'timer' | 'diet') => void;
  onLeave: () => void;
  onClose: () => void;
}

export function GroupMenu(props: GroupMenuProps): ReactElement {
  const { state, viewerId, onOpen, onLeave, onClose } = props;
  const { t } = useTranslation(['groups', 'circles']);
  const navigation = useNavigation();
  const { code, circleId, locked, members } = state;
  const lock = useMove(code, 'lock');
  const cancel = useMove(code, 'cancel');
  const reminder = useReminder(circleId ?? state.id);
  const isHost = state.hostId === viewerId;
  const viewer = members.find(({ userId }) => userId === viewerId);
  const ownCircleId = viewer && !viewer.guest ? circleId : null;

  const now = useNow();
  const hasTimeToRemind =
    state.spinAt !== null && Date.parse(state.spinAt) - now > REMIND_BEFORE_MS;

  const leaving = ownCircleId ? 'skip' : 'leave';
  const isLast = !members.some(({ userId }) => userId && userId !== viewerId);
  const message = t(!isHost ? 'leaveMessage' : isLast ? 'leaveAsLast' : 'leaveAsHost');
  const actions: (LobbyAction | false | undefined)[] = [
    isHost && {
      icon: AlarmClock,
      title: t('timer.title'),
      detail: t('timer.menuDetail'),
      run: () => onOpen('timer'),
    },
    CAN_REMIND &&
      hasTimeToRemind && {
        icon: Bell,
        title: t(reminder.isOn ? 'circles:reminder.stop' : 'circles:reminder.start'),
        run: () => reminder.turn(!reminder.isOn),
      },
    viewer && {
      icon: Leaf,
      title: t(viewer.diets.length > 0 ? 'changeDiet' : 'shareDiet'),
      run: () => onOpen('diet'),
    },
    ownCircleId !== null && {
      icon: UsersRound,
      title: t('openCircle'),
      run: () => navigation.navigate('Circle', { id: ownCircleId }),
    },
    isHost && {
      icon: locked ? LockOpen : Lock,
      title: t(locked ? 'unlock' : 'lock'),
      detail: t(locked ? 'unlockDetail' : 'lockDetail'),
      run: () => lock.submit({ locked: !locked }),
    },
    isHost && {
      icon: CircleX,
      title: t('cancelGroup'),
      question: {
        title: t('cancelTitle'),
        message: t('cancelMessage'),
        yes: t('cancelGroup'),
        no: t('keepGroup'),
      },
      run: () => cancel.submit(undefined),
    },
    {
      icon: LogOut,
      title: t(viewer ? leaving : 'decline'),
      detail: ownCircleId ? t('skipDetail') : undefined,
      question: viewer && { title: t(`${leaving}Title`), message, yes: t(leaving), no: t('stay') },
      run: onLeave,
    },
  ];
  return (
    <ActionSheet
      title={t('groupMenu')}
      actions={actions.filter((action) => !!action)}
      onClose={onClose}
    />
  );
}
