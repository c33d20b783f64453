import { MIN_PICKS } from '@meal-decider/core/groups/limits';
import { canSpin, powersOver, vetoAwaitingAnswer } from '@meal-decider/core/groups/lobby';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { useDecision } from '~/hooks/groups/useDecision';
import { useTakeOver } from '~/hooks/groups/useTakeOver';
import type { Lobby } from '~/services/groups/lobbies';
import { hostNameOf } from '~/utils/groups/wording';

import { VetoNote } from './VetoNote';

interface LobbyFooterProps {
  lobby: Lobby;
  viewerId: string;
  banner: ReactNode;
  onPickFor: (memberId: string) => void;
}

/** The viewer's next step beyond their own pick. A member who only waits has none. */
export function LobbyFooter(props: LobbyFooterProps): ReactElement | null {
  const { lobby, viewerId, banner, onPickFor } = props;
  const { t } = useTranslation('groups');
  const { state } = lobby;
  const takeOver = useTakeOver(lobby, viewerId);
  const isHost = state.hostId === viewerId;
  const vetoedSeat = state.members.find(
    (member) =>
      member.seatedBy &&
      vetoAwaitingAnswer(state, member) &&
      powersOver(state, viewerId, member).choose
  );
  if (!banner && !vetoedSeat && !isHost && !takeOver) return null;
  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      {banner}
      {vetoedSeat && (
        <>
          <VetoNote state={state} member={vetoedSeat} />
          <Button
            label={t('pickAgainFor', { name: vetoedSeat.displayName })}
            onPress={() => onPickFor(vetoedSeat.id)}
          />
        </>
      )}
      {isHost && <HostStep state={state} />}
      {takeOver && (
        <>
          <Text variant="small" tone="muted" className="text-center">
            {t('hostAway', { name: hostNameOf(state) })}
          </Text>
          <Button variant="secondary" icon={Crown} label={t('takeOver')} onPress={takeOver} />
        </>
      )}
    </View>
  );
}

function HostStep({ state }: { state: UntimedState }): ReactElement {
  const { t } = useTranslation('groups');
  const decision = useDecision(state);
  if (decision && (decision.isDue || canSpin(state)))
    return <Button {...decision} variant={decision.isDue ? 'primary' : 'secondary'} />;
  const hasCompany = state.members.length + state.invited.length > 1;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-center">
        <Text variant="small" tone="muted" className="max-w-full text-center">
          {t('needsPicks', { count: MIN_PICKS })}
        </Text>
        {decision && hasCompany && <Button {...decision} variant="text" className="max-w-full" />}
      </View>
      <Button disabled label={t('spin')} onPress={() => undefined} />
    </>
  );
}
