import { oddsOf, powersOver } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Badge } from '~/components/kit/Badge';
import { IconButton } from '~/components/kit/IconButton';
import { Text } from '~/components/kit/Text';
import { useMove } from '~/hooks/groups/useMove';
import { avatarColors, colors } from '~/theme/tokens';
import { describeMember } from '~/utils/groups/wording';

import { MemberActions } from './MemberActions';

interface LobbyLineProps {
  avatar: ReactNode;
  headline: string;
  who: string;
  isPending: boolean;
  badges?: string[];
  children: ReactNode;
}

function LobbyLine({
  avatar,
  headline,
  who,
  isPending,
  badges = [],
  children,
}: LobbyLineProps): ReactElement {
  return (
    <View testID="lobby-person" className="min-h-14 flex-row items-center border-b border-line">
      {avatar}
      <View accessible className="flex-1 flex-row flex-wrap items-center gap-1 py-1.5 ps-3">
        <View className="max-w-full grow items-start">
          <Text variant="label" tone={isPending ? 'muted' : 'ink'} className="max-w-full">
            {headline}
          </Text>
          <Text variant="small" tone="muted" className="max-w-full">
            {who}
          </Text>
        </View>
        {badges.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
      {children}
    </View>
  );
}

interface RowProps {
  state: UntimedState;
  viewerId: string;
}

export function MemberRow({
  state,
  member,
  viewerId,
  onPick,
}: RowProps & { member: LobbyMember; onPick: () => void }): ReactElement {
  const { t } = useTranslation(['groups', 'kit']);
  const { displayName: name, turn } = member;
  const pick = state.picks.find(({ memberId }) => memberId === member.id);
  const powers = powersOver(state, viewerId, member);

  const odds = pick && oddsOf(state, pick);
  const badges: string[] = (pick?.clashes ?? []).map((diet) =>
    t('clash', { diet: t(`kit:diets.${diet}`).toLowerCase() })
  );
  if (odds && odds.slices > 1) badges.unshift(t('odds', { ...odds }));
  // By place in the list, so that neighbours differ.
  const color =
    turn === 'choosing'
      ? colors.muted
      : avatarColors[state.members.indexOf(member) % avatarColors.length];

  return (
    <LobbyLine
      avatar={<Avatar name={name} photoUrl={member.avatarUrl} color={color} />}
      headline={turn === 'picked' ? (pick?.label ?? '') : t(`turn.${turn}`)}
      who={describeMember(state, member, viewerId)}
      isPending={!pick}
      badges={badges}>
      {powers.choose && (
        <IconButton
          icon={Pencil}
          label={member.seatedBy ? t('pickFor', { name }) : t('changePick')}
          onPress={onPick}
        />
      )}
      <MemberActions code={state.code} {...{ member, pick, powers }} />
    </LobbyLine>
  );
}

export function InvitedRow({
  state,
  guest,
  viewerId,
}: RowProps & { guest: UntimedState['invited'][number] }): ReactElement {
  const { t } = useTranslation('groups');
  const remove = useMove(state.code, 'remove');
  const { id: memberId, displayName: name } = guest;
  return (
    <LobbyLine
      avatar={<Avatar name={name} color={colors.muted} />}
      headline={t('invitedRow')}
      who={name}
      isPending>
      {state.hostId === viewerId && (
        <IconButton
          icon={X}
          label={t('uninvite', { name })}
          disabled={remove.isBusy}
          onPress={() => void remove.attempt({ memberId })}
        />
      )}
    </LobbyLine>
  );
}
