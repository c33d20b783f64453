import { readCode } from '@meal-decider/core/groups/code';
import { outcomeOf } from '@meal-decider/core/groups/lobby';
import { groupRefusal } from '@meal-decider/core/groups/refusals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedGroup } from '~/components/groups/ClosedGroup';
import { OpenLobby } from '~/components/groups/OpenLobby';
import { Reveal } from '~/components/groups/Reveal';
import { TurnedAway } from '~/components/groups/TurnedAway';
import { NoConnection } from '~/components/kit/Failure';
import { Skeleton } from '~/components/kit/Skeleton';
import { useLobby } from '~/hooks/groups/useLobby';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';

export function LobbyScreen({
  route,
  viewerId,
}: ScreenProps<'Lobby'> & { viewerId: string }): ReactElement {
  const code = readCode(route.params.code);
  if (!code) return <TurnedAway refusal={groupRefusal('wrong_code')} />;
  return (
    <LiveGroup key={code} code={code} viewerId={viewerId} replays={route.params.replay === true} />
  );
}

interface LiveGroupProps {
  code: string;
  viewerId: string;
  replays: boolean;
}

function LiveGroup({ code, viewerId, replays }: LiveGroupProps): ReactElement {
  const { t } = useTranslation('groups');
  const { lobby, trouble, retry, leave } = useLobby(code);
  if (trouble?.refusal) return <TurnedAway refusal={trouble.refusal} onRetry={retry} />;

  const banner = trouble && <NoConnection detail={t('catchingUp')} error={trouble.passing} />;
  if (!lobby) {
    return (
      <InnerFrame title={t('lobbyTitle')}>
        {banner ?? <Skeleton rows={3} height={132} />}
      </InnerFrame>
    );
  }

  const { state, stopsAt } = lobby;
  const outcome = outcomeOf(state);
  if (outcome && stopsAt)
    return <Reveal {...{ state, outcome, stopsAt, replays, viewerId, banner }} />;
  if (state.status === 'closed') return <ClosedGroup {...{ state, viewerId, banner }} />;
  return <OpenLobby {...{ lobby, viewerId, banner }} onLeave={leave} />;
}
