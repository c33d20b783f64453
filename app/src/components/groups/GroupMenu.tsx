import type { UntimedState } from '@meal-decider/core/groups/state';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMove } from '~/hooks/groups/useMove';

import { ActionSheet, type LobbyAction } from './ActionSheet';

interface GroupMenuProps {
  state: UntimedState;
  viewerId: string;
  onLeave: () => void;
  onClose: () => void;
}

export function GroupMenu({ state, viewerId, onLeave, onClose }: GroupMenuProps): ReactElement {
  const { t } = useTranslation('groups');
  const { code, locked, members } = state;
  const lock = useMove(code, 'lock');
  const cancel = useMove(code, 'cancel');
  const isHost = state.hostId === viewerId;
  const heir = members.find(({ userId }) => userId && userId !== viewerId);

  const asHost: LobbyAction[] = [
    {
      icon: locked ? LockOpen : Lock,
      title: t(locked ? 'unlock' : 'lock'),
      detail: t(locked ? 'unlockDetail' : 'lockDetail'),
      run: () => lock.attempt({ locked: !locked }),
    },
    {
      icon: CircleX,
      title: t('cancelGroup'),
      question: {
        title: t('cancelTitle'),
        message: t('cancelMessage'),
        yes: t('cancelGroup'),
        no: t('keepGroup'),
      },
      run: () => cancel.attempt(undefined),
    },
  ];
  const message = !isHost
    ? t('leaveMessage')
    : heir
      ? t('leaveAsHost', { name: heir.displayName })
      : t('leaveAsLast');
  const leave: LobbyAction = {
    icon: LogOut,
    title: t('leave'),
    question: { title: t('leaveTitle'), message, yes: t('leave'), no: t('stay') },
    run: onLeave,
  };
  return (
    <ActionSheet
      title={t('groupMenu')}
      actions={isHost ? [...asHost, leave] : [leave]}
      onClose={onClose}
    />
  );
}
