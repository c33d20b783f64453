import type { NewGroup } from '@meal-decider/core/groups/requests';
import type { GroupState, UntimedState } from '@meal-decider/core/groups/state';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { openCircleSpin } from '~/api/circles';
import { createGroup, joinGroup, leaveGroup } from '~/api/groups';
import { refreshGroups } from '~/services/groups/groupQueries';
import { receiveState } from '~/services/groups/lobbies';

import { useRequestId } from './useRequestId';

type Entry<Request> = UseMutationResult<UntimedState, Error, Request>;

function useEntry<Request>(call: (request: Request) => Promise<GroupState>): Entry<Request> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (request: Request) => receiveState(() => call(request)),
    onSuccess({ code }) {
      refreshGroups();
      navigation.navigate('Lobby', { code });
    },
  });
}

/** Makes a group and opens its lobby. */
export function useNewGroup(): Entry<NewGroup> {
  const requestId = useRequestId();
  return useEntry((request: NewGroup) =>
    createGroup({ ...request, requestId, utcOffset: -new Date().getTimezoneOffset() })
  );
}

/** Joins by code and opens the lobby. */
export function useJoinByCode(): Entry<string> {
  return useEntry((code: string) => joinGroup(code));
}

/** Opens the lobby of a circle's spin, which is started if there is none. */
export function useCircleSpin(): Entry<string> {
  return useEntry((circleId: string) => openCircleSpin(circleId));
}

export function useDecline(): UseMutationResult<void, unknown, string> {
  return useMutation({ mutationFn: (code: string) => leaveGroup(code), onSuccess: refreshGroups });
}
