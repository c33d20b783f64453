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
  addToList,
  fetchPeople,
  fetchPerson,
  removeFromList,
  type PeopleSource,
} from '~/api/social';
import { showFailure } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';

import { askAbout, BY_CURSOR, refreshSocial, SOCIAL } from './socialCache';

export type { PeopleListName, PeopleSource } from '~/api/social';

export function usePerson(handle: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [SOCIAL, 'person', handle],
    queryFn: () => askAbout(handle, fetchPerson(handle)),
  });
}

export function usePeople(source: PeopleSource): UseInfiniteQueryResult<InfiniteData<PeoplePage>> {
  return useInfiniteQuery({
    queryKey: [SOCIAL, 'people', source],
    queryFn: ({ pageParam }) => fetchPeople(source, pageParam),
    ...BY_CURSOR,
  });
}

const RELATION_CHANGES = {
  follow: (handle) => addToList('follows', handle),
  unfollow: (handle) => removeFromList('follows', handle),
  block: (handle) => addToList('blocks', handle),
  unblock: (handle) => removeFromList('blocks', handle),
  accept: (handle) => addToList('followers', handle),
  remove: (handle) => removeFromList('followers', handle),
} satisfies Record<string, (handle: string) => Promise<void>>;

export type RelationChange = keyof typeof RELATION_CHANGES;

async function changeRelation(change: RelationChange, handle: string): Promise<void> {
  if (change === 'block' || change === 'remove') {
    const agrees = await ask({
      title: t(`social:relations.${change}.question`, { handle }),
      message: t(`social:relations.${change}.message`),
      yes: t(`social:relations.${change}.label`),
    });
    if (!agrees) return;
  }
  await askAbout(handle, RELATION_CHANGES[change](handle));
  // A block also hides tips.
  await Promise.all([refreshSocial(), serverCache().invalidateQueries({ queryKey: ['places'] })]);
}

/** Changes your relation to someone. It asks before cutting them off, and shows a failure. */
export function useRelationChange(
  handle: string
): UseMutationResult<void, unknown, RelationChange> {
  return useMutation({
    mutationFn: (change) => changeRelation(change, handle),
    onError: showFailure,
  });
}
