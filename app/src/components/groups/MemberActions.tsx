import type { RowPowers } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, LobbyPick } from '@meal-decider/core/groups/state';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/kit/IconButton';
import { useMove } from '~/hooks/groups/useMove';

import { ActionSheet, perform, type LobbyAction } from './ActionSheet';

interface MemberActionsProps {
  code: string;
  member: LobbyMember;
  pick?: LobbyPick;
  powers: RowPowers;
}

/** What the viewer may do about someone else: a veto button, or for the host a menu. */
export function MemberActions({
  code,
  member,
  pick,
  powers,
}: MemberActionsProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const [isOpen, setOpen] = useState(false);
  const veto = useMove(code, 'veto');
  const handOver = useMove(code, 'host');
  const remove = useMove(code, 'remove');
  const { id: memberId, displayName: name } = member;

  const actions: LobbyAction[] = [];
  if (powers.veto && pick) {
    const { id: pickId, label } = pick;
    actions.push({
      icon: Ban,
      title: t('veto', { label }),
      question: { title: t('vetoTitle', { label }), message: t('vetoMessage'), yes: t('vetoYes') },
      run: () => veto.attempt({ pickId }),
    });
  }
  if (powers.handOver) {
    actions.push({
      icon: Crown,
      title: t('handOver', { name }),
      question: {
        title: t('handOverTitle', { name }),
        message: t('handOverMessage'),
        yes: t('handOverYes'),
      },
      run: () => handOver.attempt({ memberId }),
    });
  }
  if (powers.remove) {
    const message = t(member.seatedBy ? 'removeSeatMessage' : 'removeMessage');
    actions.push({
      icon: UserMinus,
      title: t('remove', { name }),
      question: { title: t('removeTitle', { name }), message, yes: t('removeYes') },
      run: () => remove.attempt({ memberId }),
    });
  }

  const [first] = actions;
  if (!first) return null;
  if (!powers.remove)
    return <IconButton icon={first.icon} label={first.title} onPress={() => void perform(first)} />;
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('memberMenu', { name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ActionSheet title={name} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
