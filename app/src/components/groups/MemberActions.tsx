import { powersOver, vetoStrikesOwn } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, LobbyPick, UntimedState } from '@meal-decider/core/groups/state';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { IconButton } from '~/components/kit/IconButton';
import { useMove } from '~/hooks/groups/useMove';
import { ask } from '~/hooks/kit/questions';
import { isCrowded } from '~/utils/groups/progress';

import { ActionMenu } from './ActionMenu';

interface MemberActionsProps {
  state: UntimedState;
  viewerId: string;
  member: LobbyMember;
  pick?: LobbyPick;
  onPick: () => void;
}

/** What the viewer may do about someone else. */
export function MemberActions(props: MemberActionsProps): ReactElement | null {
  const { state, viewerId, member, pick, onPick } = props;
  const { t } = useTranslation('groups');
  const veto = useMove(state.code, 'veto');
  const handOver = useMove(state.code, 'host');
  const remove = useMove(state.code, 'remove');

  const { id: memberId, displayName: name, seatedBy } = member;
  const powers = powersOver(state, viewerId, member);
  const mayAnswer = powers.choose || powers.enterFor;
  const isChoosing = member.turn === 'choosing';
  const staysInCircle = state.circleId !== null && !member.guest;

  if (member.userId === viewerId) {
    if (!isCrowded(state) || isChoosing || !mayAnswer) return null;
    const label = t('changePick', { label: pick?.label ?? t('pass') });
    return <IconButton icon={Pencil} label={label} className="-me-2" onPress={onPick} />;
  }

  async function strike(target: LobbyPick): Promise<void> {
    const { id: pickId, label } = target;
    const message = t(vetoStrikesOwn(state, viewerId, target) ? 'vetoOwnMessage' : 'vetoMessage');
    if (await ask({ title: t('vetoTitle', { label }), message, yes: t('vetoYes') }))
      await veto.submit({ pickId });
  }

  return (
    <>
      {mayAnswer && isChoosing && (
        <Button
          variant="text"
          label={t(seatedBy ? 'pick' : 'theyAreHere')}
          spokenLabel={t(seatedBy ? 'pickFor' : 'theyAreHereNamed', { name })}
          onPress={onPick}
        />
      )}
      {mayAnswer && !isChoosing && (
        <IconButton icon={Pencil} label={t('pickFor', { name })} onPress={onPick} />
      )}
      {powers.veto && pick && (
        <Button
          variant="text"
          label={t('veto')}
          spokenLabel={t('vetoNamed', { label: pick.label })}
          onPress={() => strike(pick)}
        />
      )}
      <ActionMenu
        name={name}
        actions={[
          powers.handOver && {
            icon: Crown,
            title: t('handOver', { name }),
            question: {
              title: t('handOverTitle', { name }),
              message: t('handOverMessage'),
              yes: t('handOverYes'),
            },
            run: () => handOver.submit({ memberId }),
          },
          powers.remove && {
            icon: UserMinus,
            title: t('remove', { name }),
            question: {
              title: t('removeTitle', { name }),
              message: t(
                staysInCircle
                  ? 'removeOnceMessage'
                  : seatedBy
                    ? 'removeSeatMessage'
                    : 'removeMessage'
              ),
              yes: t('removeYes'),
            },
            run: () => remove.submit({ memberId }),
          },
        ]}
      />
    </>
  );
}
