import type { GroupList, GroupSummary } from '@meal-decider/core/groups/state';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchGroupList, fetchResults } from '~/api/groups';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { groupsKey } from '~/services/groups/groupQueries';

const PAGED = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ cursor }: { cursor: string | null }) => cursor,
};

export function useGroupList(): UseInfiniteQueryResult<Omit<GroupList, 'cursor'>> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...PAGED,
    queryKey: groupsKey('list'),
    queryFn: ({ pageParam }) => fetchGroupList(pageParam),
    enabled: useCurrentUser() !== null && isFocused,
    select: ({ pages }: { pages: GroupList[] }) => ({
      invitations: pages[0]?.invitations ?? [],
      open: pages[0]?.open ?? [],
      past: pages.flatMap(({ past }) => past),
    }),
  });
}

/** The results of your group spins, or of one circle's, newest first. */
export function useGroupResults(circleId?: string): UseInfiniteQueryResult<GroupSummary[]> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: groupsKey('results', circleId),
    queryFn: ({ pageParam }) => fetchResults(circleId, pageParam),
    ...PAGED,
    enabled: useCurrentUser() !== null && isFocused,
    select: ({ pages }) => pages.flatMap(({ results }) => results),
  });
}
