import { hasRoom } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Settings2 from 'lucide-react-native/icons/settings-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { howManyPicked } from '~/utils/groups/progress';

import { InvitedRow, MemberRow } from './MemberRow';

interface LobbyPeopleProps {
  state: UntimedState;
  viewerId: string;
  /** Without an id, the pick is the viewer's own. */
  onPickFor: (memberId?: string) => void;
  onOpen: (sheet: 'menu' | 'seat') => void;
}

export function LobbyPeople({
  state,
  viewerId,
  onPickFor,
  onOpen,
}: LobbyPeopleProps): ReactElement {
  const { t } = useTranslation('groups');
  const { members, invited } = state;
  const viewerFirst = [
    ...members.filter(({ userId }) => userId === viewerId),
    ...members.filter(({ userId }) => userId !== viewerId),
  ];
  return (
    <View className="-mt-2">
      <View aria-live="polite">
        <SectionTitle
          title={howManyPicked(state, viewerId)}
          action={
            <Button
              variant="text"
              className="-me-2"
              icon={Settings2}
              label={t('options')}
              spokenLabel={t('groupMenu')}
              onPress={() => onOpen('menu')}
            />
          }
        />
      </View>
      {viewerFirst.map((member) => (
        <MemberRow
          key={member.id}
          {...{ state, member, viewerId }}
          onPick={() => onPickFor(member.userId === viewerId ? undefined : member.id)}
        />
      ))}
      {invited.map((invitee) => (
        <InvitedRow
          key={invitee.id}
          {...{ state, invitee, viewerId }}
          onPick={() => onPickFor(invitee.id)}
        />
      ))}
      {state.hostId === viewerId && hasRoom(state) && (
        <ListRow last icon={UserPlus} title={t('addSeat')} onPress={() => onOpen('seat')} />
      )}
    </View>
  );
}
