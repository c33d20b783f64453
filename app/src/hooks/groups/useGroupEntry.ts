import type { NewGroup } from '@meal-decider/core/groups/requests';
import type { GroupState, UntimedState } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createGroup, joinGroup, leaveGroup } from '~/api/groups';
import { showFailure } from '~/hooks/kit/notices';
import { receiveState } from '~/services/groups/lobbies';

import { GROUP_LIST_KEY } from './useGroupList';

type Entry<Request> = UseMutationResult<UntimedState, Error, Request>;

function useEntry<Request>(call: (request: Request) => Promise<GroupState>): Entry<Request> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (request: Request) => receiveState(() => call(request)),
    onSuccess: ({ code }) => navigation.navigate('Lobby', { code }),
  });
}

/** Makes a group and opens its lobby. */
export function useNewGroup(): Entry<NewGroup> {
  return useEntry((request: NewGroup) =>
    createGroup({ ...request, utcOffset: -new Date().getTimezoneOffset() })
  );
}

/** Joins by code and opens the lobby. */
export function useJoinByCode(): Entry<string> {
  return useEntry((code: string) => joinGroup(code));
}

export function useDecline(): UseMutationResult<void, unknown, string> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: leaveGroup,
    onSuccess: () => cache.invalidateQueries({ queryKey: GROUP_LIST_KEY }),
    onError: showFailure,
  });
}
