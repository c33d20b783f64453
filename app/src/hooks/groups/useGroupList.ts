import type { GroupList } from '@meal-decider/core/groups/state';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchGroupList } from '~/api/groups';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';

export const GROUP_LIST_KEY = ['groups'];
const BADGE_REFRESH_MS = 20_000;

/** The person's groups, read again on each return to the screen and every `refreshMs` there. */
export function useGroupList(refreshMs: number): UseInfiniteQueryResult<Omit<GroupList, 'cursor'>> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: GROUP_LIST_KEY,
    queryFn: ({ pageParam }) => fetchGroupList(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
    enabled: useCurrentUser() !== null && isFocused,
    // A refresh reads every page again, so a longer list is refreshed less often.
    refetchInterval: ({ state }) => refreshMs * (state.data?.pages.length ?? 1),
    select: ({ pages }) => ({
      invitations: pages[0]?.invitations ?? [],
      open: pages[0]?.open ?? [],
      past: pages.flatMap(({ past }) => past),
    }),
  });
}

/** For a badge on the ways into Group spins. */
export function useInvitationCount(): number {
  return useGroupList(BADGE_REFRESH_MS).data?.invitations.length ?? 0;
}
