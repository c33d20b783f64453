import type { Picker } from '@meal-decider/core/circles/state';
import type { Diet } from '@meal-decider/core/food/diets';
import { HOLD_MS } from '@meal-decider/core/groups/limits';
import type {
  NewGroup,
  OnBehalf,
  PickRequest,
  RepeatRequest,
  SeatRequest,
  TimerRequest,
} from '@meal-decider/core/groups/requests';
import type { GroupList, GroupState, ResultList } from '@meal-decider/core/groups/state';

import { http } from './http';

// Shorter than other calls' limit, so that a lobby soon notices a connection that has gone silent.
const POLL_TIMEOUT_MS = HOLD_MS + 6000;

/** What can be done in a lobby, with the body that each takes. */
export interface Moves {
  pick: PickRequest;
  pass: OnBehalf;
  surprise: OnBehalf;
  veto: { pickId: string };
  diets: { diets: Diet[]; seatId?: string };
  spin: undefined;
  'go-with': { pickId: string };
  timer: TimerRequest;
  'take-over': undefined;
  seats: SeatRequest;
  remove: { memberId: string };
  host: { memberId: string };
  lock: { locked: boolean };
  cancel: undefined;
  again: RepeatRequest;
}

const PUT_MOVES: (keyof Moves)[] = ['pick', 'diets', 'host', 'lock', 'timer'];

export async function fetchGroupList(cursor?: string): Promise<GroupList> {
  return (await http.get<GroupList>('/groups', { params: { cursor } })).data;
}

/** Your own results, or with an id a circle's. */
export async function fetchResults(circleId?: string, cursor?: string): Promise<ResultList> {
  const owner = circleId ? `/circles/${encodeURIComponent(circleId)}` : '/groups';
  return (await http.get<ResultList>(`${owner}/results`, { params: { cursor } })).data;
}

export async function fetchPicker(code: string): Promise<Picker> {
  return (await http.get<Picker>(`/groups/${code}/picker`)).data;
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
