import type { CircleState } from '@meal-decider/core/circles/state';
import { outcomeOf } from '@meal-decider/core/groups/lobby';
import type { ReactElement } from 'react';

import { useReminderPlan } from '~/hooks/circles/reminders';
import { useOwnersZone } from '~/hooks/circles/useOwnersZone';
import { useTonight, type TonightView } from '~/hooks/circles/useTonight';
import { useKnownLobby } from '~/hooks/groups/useLobby';
import type { Lobby } from '~/services/groups/lobbies';

import { DecidedCard } from './DecidedCard';
import { OpenSpinCard } from './OpenSpinCard';
import { QuietCard } from './QuietCard';

/** Follows the spin that concerns the viewer now, from their pick to the answer. */
export function TonightCard({ viewerId }: { viewerId: string }): ReactElement | null {
  const { data: tonight } = useTonight();
  useReminderPlan(tonight, viewerId);
  useOwnersZone(tonight?.circles, viewerId);
  if (!tonight) return null;

  const { lobby, usuals, circles } = tonight;
  const circle = circles.find(({ id }) => id === lobby?.state.circleId) ?? circles[0];
  if (lobby) return <SpinCard key={lobby.state.id} {...{ lobby, usuals, circle, viewerId }} />;
  return circle ? <QuietCard circle={circle} /> : null;
}

interface SpinCardProps extends Pick<TonightView, 'usuals'> {
  lobby: Lobby;
  circle?: CircleState;
  viewerId: string;
}

function SpinCard({ lobby: told, usuals, circle, viewerId }: SpinCardProps): ReactElement | null {
  // The answer to the viewer's own move is newer.
  const lobby = useKnownLobby(told.state.code) ?? told;
  const outcome = outcomeOf(lobby.state);
  if (outcome) return <DecidedCard {...{ lobby, outcome, circle, viewerId }} />;
  if (lobby.state.status === 'open') return <OpenSpinCard {...{ lobby, usuals, viewerId }} />;
  return circle ? <QuietCard circle={circle} /> : null;
}
