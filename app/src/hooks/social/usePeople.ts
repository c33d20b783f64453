import type { PeoplePage, Profile } from '@meal-decider/core/social/people';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { serverCache } from '~/api/serverCache';
import {
  addToCircle,
  fetchPeople,
  fetchPerson,
  removeFromCircle,
  type PeopleSource,
} from '~/api/social';
import { showFailure } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';

import { BY_CURSOR, refreshSocial, SOCIAL } from './socialCache';

export type { Circle, PeopleSource } from '~/api/social';

export function usePerson(handle: string): UseQueryResult<Profile> {
  return useQuery({ queryKey: [SOCIAL, 'person', handle], queryFn: () => fetchPerson(handle) });
}

export function usePeople(source: PeopleSource): UseInfiniteQueryResult<InfiniteData<PeoplePage>> {
  return useInfiniteQuery({
    queryKey: [SOCIAL, 'people', source],
    queryFn: ({ pageParam }) => fetchPeople(source, pageParam),
    ...BY_CURSOR,
  });
}

const TIE_CHANGES = {
  follow: (handle) => addToCircle('follows', handle),
  unfollow: (handle) => removeFromCircle('follows', handle),
  block: (handle) => addToCircle('blocks', handle),
  unblock: (handle) => removeFromCircle('blocks', handle),
  remove: (handle) => removeFromCircle('followers', handle),
} satisfies Record<string, (handle: string) => Promise<void>>;

export type TieChange = keyof typeof TIE_CHANGES;

async function changeTie(change: TieChange, handle: string): Promise<void> {
  if (change === 'block' || change === 'remove') {
    const agrees = await ask({
      title: t(`social:ties.${change}.question`, { handle }),
      message: t(`social:ties.${change}.message`),
      yes: t(`social:ties.${change}.label`),
    });
    if (!agrees) return;
  }
  await TIE_CHANGES[change](handle);
  // A block also hides tips.
  await Promise.all([refreshSocial(), serverCache.invalidateQueries({ queryKey: ['places'] })]);
}

/** Changes your tie to someone. It asks before cutting them off, and shows a failure. */
export function useTieChange(handle: string): UseMutationResult<void, unknown, TieChange> {
  return useMutation({
    mutationFn: (change) => changeTie(change, handle),
    onError: showFailure,
  });
}
