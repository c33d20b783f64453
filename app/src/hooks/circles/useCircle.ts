import type {
  NewCircle,
  ScheduleRequest,
  UsualsRequest,
} from '@meal-decider/core/circles/requests';
import type { CircleState, CircleUsuals } from '@meal-decider/core/circles/state';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import * as calls from '~/api/circles';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useRequestId } from '~/hooks/groups/useRequestId';
import { offerUndo } from '~/hooks/kit/undo';
import { groupsKey, refreshGroups } from '~/services/groups/groupQueries';
import { deviceTimeZone } from '~/utils/groups/times';

import { useTonight } from './useTonight';

export function useCircle(id: string): UseQueryResult<CircleState> {
  const listed = useTonight().data?.circles.find((circle) => circle.id === id);
  return useQuery({
    queryKey: groupsKey('circle', id),
    queryFn: () => calls.fetchCircle(id),
    enabled: useCurrentUser() !== null,
    placeholderData: listed,
  });
}

export function useCircleMoves(id: string): calls.CircleMoves {
  const cache = useQueryClient();
  return calls.circleMoves(id, (circle) => {
    cache.setQueryData(groupsKey('circle', id), circle);
    refreshGroups();
  });
}

/** Undo sets the same days and time again, unless somebody has set others. */
export function useStopSchedule(id: string): (schedule: ScheduleRequest) => Promise<void> {
  const moves = useCircleMoves(id);
  return async ({ weekdays, time }) => {
    await moves.stopSchedule();
    offerUndo({
      message: t('circles:schedule.stopped'),
      revert: async () =>
        !(await calls.fetchCircle(id)).schedule && moves.setSchedule({ weekdays, time }),
    });
  };
}

/** Makes a circle in the device's time zone, and opens it. */
export function useNewCircle(): UseMutationResult<CircleState, Error, Omit<NewCircle, 'timeZone'>> {
  const navigation = useNavigation();
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (request) =>
      calls.createCircle({ ...request, requestId, timeZone: deviceTimeZone() }),
    onSuccess({ id }) {
      refreshGroups();
      navigation.navigate('Circle', { id });
    },
  });
}

/** Leaving and deleting, which both end on the list of circles. */
export function useCircleExit(id: string): Record<'leave' | 'erase', () => Promise<void>> {
  const navigation = useNavigation();
  const cache = useQueryClient();
  async function exit(call: (id: string) => Promise<void>): Promise<void> {
    await call(id);
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('GroupSpins');
    cache.removeQueries({ queryKey: groupsKey('circle', id) });
    refreshGroups();
  }
  return { leave: () => exit(calls.leaveCircle), erase: () => exit(calls.deleteCircle) };
}

export function useUsuals(id: string): UseQueryResult<CircleUsuals> {
  return useQuery({ queryKey: groupsKey('usuals', id), queryFn: () => calls.fetchUsuals(id) });
}

export function useSaveUsuals(id: string): UseMutationResult<CircleUsuals, Error, UsualsRequest> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (request) => calls.saveUsuals(id, request),
    onSuccess(usuals) {
      cache.setQueryData(groupsKey('usuals', id), usuals);
      refreshGroups();
    },
  });
}
