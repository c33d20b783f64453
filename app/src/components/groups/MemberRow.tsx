import { oddsOf } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Badge } from '~/components/kit/Badge';
import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import type { Owner } from '~/components/wheel/SliceLabel';
import { useMove } from '~/hooks/groups/useMove';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { colors } from '~/theme/tokens';
import { dotted } from '~/utils/dotted';
import { faceOf } from '~/utils/groups/faces';
import { isCrowded } from '~/utils/groups/progress';
import { timeOf } from '~/utils/groups/times';
import { nameInLobby, notesOn } from '~/utils/groups/wording';

import { ActionMenu } from './ActionMenu';
import { MemberActions } from './MemberActions';

interface LobbyLineProps {
  /** One line a person, where the words fit on it. */
  isTight: boolean;
  face: Owner;
  headline: string;
  detail: string;
  badges?: string[];
  children: ReactNode;
}

function LobbyLine(props: LobbyLineProps): ReactElement {
  const { isTight, face, headline, detail, badges, children } = props;
  const room = useTextRoom(116);
  return (
    <View
      testID="lobby-person"
      className="flex-row flex-wrap items-center justify-end border-b border-line">
      <View
        accessible
        className={`flex-row items-center gap-3 py-1 ${isTight ? 'min-h-11' : 'min-h-14'}`}
        style={room}>
        <Avatar {...face} size={isTight ? 28 : 36} />
        <View className="flex-1 flex-row flex-wrap items-center gap-1">
          <View
            className={`max-w-full grow ${isTight ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-start'}`}>
            <Text variant="label" className="max-w-full">
              {headline}
            </Text>
            <Text variant="small" tone="muted" className="max-w-full">
              {detail}
            </Text>
          </View>
          {badges?.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-end">{children}</View>
    </View>
  );
}

interface RowProps {
  state: UntimedState;
  viewerId: string;
  onPick: () => void;
}

/** It leads with what tells people apart: their pick, and until there is one, their name. */
export function MemberRow(props: RowProps & { member: LobbyMember }): ReactElement {
  const { state, member, viewerId } = props;
  const { t } = useTranslation(['groups', 'kit']);
  const { displayName: name, turn } = member;
  const pick = state.picks.find(({ memberId }) => memberId === member.id);

  const odds = pick && oddsOf(state, pick);
  const badges: string[] = (pick?.clashes ?? []).map((diet) =>
    t('clash', { diet: t(`kit:diets.${diet}`).toLowerCase() })
  );
  if (odds && odds.slices > 1 && odds.slices < odds.of) badges.unshift(t('odds', { ...odds }));

  const who = nameInLobby(member, viewerId);
  const standing =
    turn === 'picked'
      ? who
      : turn === 'choosing' && member.hasStandIn && state.spinAt
        ? t('standsInAt', { time: timeOf(state.spinAt) })
        : t(`turn.${turn}`);
  return (
    <LobbyLine
      isTight={isCrowded(state)}
      face={turn === 'choosing' ? { name, color: colors.muted } : faceOf(member, state.members)}
      headline={pick?.label ?? who}
      detail={dotted(standing, notesOn(state, member, viewerId))}
      badges={badges}>
      <MemberActions {...props} pick={pick} />
    </LobbyLine>
  );
}

export function InvitedRow(
  props: RowProps & { invitee: UntimedState['invited'][number] }
): ReactElement {
  const { state, invitee, viewerId, onPick } = props;
  const { t } = useTranslation('groups');
  const remove = useMove(state.code, 'remove');
  const { id: memberId, displayName: name, userId } = invitee;
  return (
    <LobbyLine
      isTight={isCrowded(state)}
      face={{ name, color: colors.muted }}
      headline={userId === viewerId ? t('you') : name}
      detail={t('invitedRow')}>
      {state.hostId === viewerId && (
        <>
          <Button
            variant="text"
            label={t('theyAreHere')}
            spokenLabel={t('theyAreHereNamed', { name })}
            onPress={onPick}
          />
          <ActionMenu
            name={name}
            actions={[
              { icon: UserMinus, title: t('uninvite'), run: () => remove.submit({ memberId }) },
            ]}
          />
        </>
      )}
    </LobbyLine>
  );
}
