import type { CirclePerson, CircleState } from '@meal-decider/core/circles/state';
import { MAX_MEMBERS } from '@meal-decider/core/groups/limits';
import Crown from 'lucide-react-native/icons/crown';
import Pin from 'lucide-react-native/icons/pin';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '~/components/groups/ActionMenu';
import type { LobbyAction } from '~/components/groups/ActionSheet';
import { SeatSheet } from '~/components/groups/SeatSheet';
import { Avatar } from '~/components/kit/Avatar';
import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { useCircleMoves, useUsuals } from '~/hooks/circles/useCircle';
import { colors } from '~/theme/tokens';
import { dotted } from '~/utils/dotted';
import { faceOf } from '~/utils/groups/faces';

import { UsualsSheet } from './UsualsSheet';

interface CirclePeopleProps {
  circle: CircleState;
  viewerId: string;
}

export function CirclePeople({ circle, viewerId }: CirclePeopleProps): ReactElement {
  const { t } = useTranslation(['circles', 'groups']);
  const { id: circleId, ownerId, members, invited, removed } = circle;
  const moves = useCircleMoves(circleId);
  const { data: all } = useUsuals(circleId);
  const [isSeating, setSeating] = useState(false);
  const [seat, setSeat] = useState<CirclePerson>();
  const isOwner = ownerId === viewerId;

  function actionsOn(person: CirclePerson): (LobbyAction | false)[] {
    const { id, userId, displayName: name } = person;
    if (userId === viewerId) return [];
    return [
      !userId && { icon: Pin, title: t('usuals.ofSeat', { name }), run: () => setSeat(person) },
      isOwner &&
        userId !== null &&
        members.includes(person) && {
          icon: Crown,
          title: t('handOver', { name }),
          question: {
            title: t('handOverTitle', { name }),
            message: t('handOverMessage'),
            yes: t('groups:handOverYes'),
          },
          run: () => moves.handOver(id),
        },
      (isOwner || person.addedBy === viewerId) && {
        icon: UserMinus,
        title: t('groups:remove', { name }),
        question: {
          title: t('groups:removeTitle', { name }),
          message: t(userId ? 'removeMessage' : 'removeSeatMessage'),
          yes: t('groups:removeYes'),
        },
        run: () => moves.remove(id),
      },
    ];
  }

  return (
    <Card title={t('people')}>
      {[...members, ...invited].map((person) => {
        const { id, userId, displayName: name } = person;
        const isIn = members.includes(person);
        return (
          <ListRow
            key={id}
            leading={
              <Avatar {...(isIn ? faceOf(person, members) : { name, color: colors.muted })} />
            }
            title={userId === viewerId ? t('groups:you') : name}
            detail={dotted(
              userId === ownerId && t('owner'),
              !userId && t('seat'),
              !isIn && t('groups:invitedRow')
            )}
            trailing={<ActionMenu name={name} actions={actionsOn(person)} />}
          />
        );
      })}
      {removed.map(({ userId, displayName: name }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={name} color={colors.muted} />}
          title={name}
          detail={t('removed')}
          trailing={
            <Button
              variant="text"
              label={t('letBack')}
              spokenLabel={t('letBackNamed', { name })}
              onPress={() => moves.letBack(userId)}
            />
          }
        />
      ))}
      {members.length < MAX_MEMBERS && (
        <ListRow last icon={UserPlus} title={t('addSeat')} onPress={() => setSeating(true)} />
      )}
      {isSeating && (
        <SeatSheet
          title={t('addSeat')}
          onAdd={(name) => moves.addSeat(name).then(() => setSeating(false))}
          onClose={() => setSeating(false)}
        />
      )}
      {seat && all?.seats.some(({ seatId }) => seatId === seat.id) && (
        <UsualsSheet {...{ circleId, all, seat }} onClose={() => setSeat(undefined)} />
      )}
    </Card>
  );
}
