import type { Tonight } from '@meal-decider/core/circles/state';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchTonight, openCircleSpin } from '~/api/circles';
import { serverCache } from '~/api/serverCache';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useTonightHint } from '~/hooks/sync/useTonightHint';
import { groupsKey, refreshGroups } from '~/services/groups/groupQueries';
import { expectState, type Lobby } from '~/services/groups/lobbies';

const SOONEST_MS = 1000;
const AFTER_FAILURE_MS = 8000;
const LATEST_MS = 3_600_000;

export interface TonightView extends Omit<Tonight, 'spin'> {
  lobby: Lobby | null;
}

async function readTonight(): Promise<TonightView> {
  const keep = expectState();
  const { spin, ...rest } = await fetchTonight();
  return { ...rest, lobby: spin && keep(spin) };
}

function untilStale({ staleAt, lobby }: TonightView): number | false {
  if (!staleAt) return false;
  const waitMs = Date.parse(staleAt) - (lobby?.aheadMs ?? 0) - Date.now();
  // Without a spin the server's time is unknown, and a fast clock must not make this a poll.
  return waitMs < -SOONEST_MS ? AFTER_FAILURE_MS : Math.min(waitMs + SOONEST_MS, LATEST_MS);
}

/**
 * Your circles, and the spin that concerns you now. It has no poll of its own: sync's answers
 * tell when it has changed, and every other query about groups is then read again with it.
 */
export function useTonight(): UseQueryResult<TonightView> {
  const query = useQuery({
    queryKey: groupsKey('tonight'),
    queryFn: readTonight,
    enabled: useCurrentUser() !== null,
    refetchInterval: ({ state: { data, error } }) =>
      error ? AFTER_FAILURE_MS : data !== undefined && untilStale(data),
  });
  const hint = useTonightHint();
  const held = query.data?.hint;
  useEffect(() => {
    if (hint !== undefined && held !== undefined && hint !== held) refreshGroups();
  }, [hint, held]);
  return query;
}

/** Starts a circle's spin in place: the Tonight card turns to it at once. */
export function useStartTonight(): (circleId: string) => Promise<unknown> {
  return useMutation({
    async mutationFn(circleId: string) {
      await openCircleSpin(circleId);
      await serverCache().invalidateQueries({ queryKey: groupsKey() });
    },
  }).mutateAsync;
}
