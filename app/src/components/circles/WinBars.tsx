import type { CircleState } from '@meal-decider/core/circles/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Text } from '~/components/kit/Text';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import { colors } from '~/theme/tokens';
import { dotted } from '~/utils/dotted';
import { faceOf } from '~/utils/groups/faces';
import { listOfNames } from '~/utils/groups/wording';

/** The leader's bar stops short of the end, which nobody is racing to. */
const LONGEST = 82;

interface WinBarsProps {
  circle: CircleState;
  viewerId: string;
}

export function WinBars({ circle: { members, invited }, viewerId }: WinBarsProps): ReactElement {
  const { t } = useTranslation(['circles', 'groups']);
  const nameRoom = useTextRoom(96);
  const winners = invited.filter(({ wins }) => wins > 0);
  const awaited = invited.filter(({ wins }) => wins === 0).map(({ displayName }) => displayName);
  const ranked = [...members, ...winners].sort((a, b) => b.wins - a.wins);
  const most = Math.max(1, ranked[0]?.wins ?? 0);
  return (
    <View className="gap-2.5">
      {ranked.map((person) => {
        const { id, userId, displayName, wins, sitsOutNext } = person;
        const isIn = members.includes(person);
        const face = isIn ? faceOf(person, members) : { name: displayName, color: colors.muted };
        const name = userId === viewerId ? t('groups:you') : displayName;
        const note = dotted(sitsOutNext && t('sitsOutNext'), !isIn && t('groups:invitedRow'));
        return (
          <View key={id} testID="wins" accessible className="flex-row items-center gap-2.5">
            <Avatar {...face} size={28} />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
              <View style={nameRoom}>
                <Text variant="label" numberOfLines={2}>
                  {name}
                </Text>
                {note ? (
                  <Text variant="caption" tone="muted">
                    {note}
                  </Text>
                ) : null}
              </View>
              <View className="h-2.5 grow-[5] basis-[96px] rounded-full bg-surfaceDim">
                <View
                  className="h-2.5 rounded-full"
                  style={{ width: `${(wins / most) * LONGEST}%`, backgroundColor: face.color }}
                />
              </View>
            </View>
            <Text variant="strong" className="min-w-5 text-right">
              {wins}
            </Text>
          </View>
        );
      })}
      {awaited.length > 0 && (
        <Text variant="small" tone="muted">
          {t('stillInvited', { names: listOfNames(awaited) })}
        </Text>
      )}
    </View>
  );
}
