import type { Diet } from '@meal-decider/core/food/diets';
import { HOLD_MS } from '@meal-decider/core/groups/limits';
import type { NewGroup, PickRequest, RepeatRequest } from '@meal-decider/core/groups/requests';
import type { GroupList, GroupState } from '@meal-decider/core/groups/state';

import { http } from './http';

// Shorter than other calls' limit, so that a lobby soon notices a connection that has gone silent.
const POLL_TIMEOUT_MS = HOLD_MS + 6000;

/** What can be done in a lobby, with the body that each takes. */
export interface Moves {
  pick: PickRequest;
  pass: { seatId?: string };
  veto: { pickId: string };
  diets: { diets: Diet[] };
  spin: undefined;
  seats: { name: string };
  remove: { memberId: string };
  host: { memberId: string };
  lock: { locked: boolean };
  cancel: undefined;
  again: RepeatRequest;
}

const PUT_MOVES: (keyof Moves)[] = ['pick', 'diets', 'host', 'lock'];

export async function fetchGroupList(cursor?: string): Promise<GroupList> {
  return (await http.get<GroupList>('/groups', { params: { cursor } })).data;
}

export async function createGroup(request: NewGroup): Promise<GroupState> {
  return (await http.post<GroupState>('/groups', request)).data;
}

export async function joinGroup(code: string, signal?: AbortSignal): Promise<GroupState> {
  return (await http.post<GroupState>(`/groups/${code}/join`, {}, { signal })).data;
}

export async function pollGroup(
  code: string,
  after: number | undefined,
  signal: AbortSignal
): Promise<GroupState> {
  const request = { params: { after }, signal, timeout: POLL_TIMEOUT_MS };
  return (await http.get<GroupState>(`/groups/${code}`, request)).data;
}

export async function makeMove<Name extends keyof Moves>(
  code: string,
  name: Name,
  body: Moves[Name]
): Promise<GroupState> {
  const method = PUT_MOVES.includes(name) ? 'put' : 'post';
  return (await http[method]<GroupState>(`/groups/${code}/${name}`, body ?? {})).data;
}

export async function leaveGroup(code: string): Promise<void> {
  await http.post(`/groups/${code}/leave`, {});
}
