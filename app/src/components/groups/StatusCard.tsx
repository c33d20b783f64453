import { drawsAt } from '@meal-decider/core/groups/lobby';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { useNow } from '~/hooks/groups/useNow';
import { shareText } from '~/hooks/kit/sharing';
import { useTextRoom } from '~/hooks/kit/useTextRoom';
import type { Lobby } from '~/services/groups/lobbies';
import { colors } from '~/theme/tokens';
import { faceOf } from '~/utils/groups/faces';
import { nudgeText } from '~/utils/groups/invitations';
import { howItSpins, isCrowded, mayNudge, whatItWaitsFor } from '~/utils/groups/progress';

import { Faces } from './Faces';
import { TimeLeft } from './TimeLeft';

/** When the wheel will turn, or whom it waits for. */
export function StatusCard({ lobby, viewerId }: { lobby: Lobby; viewerId: string }): ReactElement {
  const { t } = useTranslation('groups');
  const room = useTextRoom(140);
  const now = useNow();
  const { state, aheadMs } = lobby;
  const { members } = state;
  const at = drawsAt(state);
  const faces = members.map((member) =>
    member.turn === 'choosing'
      ? { name: member.displayName, color: colors.muted }
      : faceOf(member, members)
  );

  return (
    <View className="gap-2 rounded-card bg-ink px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View style={room}>
          <Text variant="small" tone="mutedOnDark">
            {howItSpins(state, viewerId, now)}
          </Text>
          {at === null ? (
            <Text role="status" variant="heading" tone="onDark">
              {whatItWaitsFor(state, viewerId)}
            </Text>
          ) : (
            <Text role="timer" variant="display" tone="onDark">
              <TimeLeft until={at - aheadMs} />
            </Text>
          )}
        </View>
        {mayNudge(state, viewerId) && (
          <Button
            compact
            variant="light"
            icon={BellRing}
            label={t('nudge')}
            onPress={() => shareText(nudgeText(state))}
          />
        )}
      </View>
      {isCrowded(state) && faces.length > 1 && <Faces onDark faces={faces} most={faces.length} />}
    </View>
  );
}
