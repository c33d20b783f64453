import type {
  CircleChange,
  NewCircle,
  ScheduleRequest,
  UsualsRequest,
} from '@meal-decider/core/circles/requests';
import type { CircleState, CircleUsuals, Tonight } from '@meal-decider/core/circles/state';
import type { GroupState } from '@meal-decider/core/groups/state';

import { http } from './http';

/** What can be done to a circle. Each gives the circle as it is afterwards. */
export interface CircleMoves {
  change(change: CircleChange): Promise<CircleState>;
  setSchedule(schedule: ScheduleRequest): Promise<CircleState>;
  stopSchedule(): Promise<CircleState>;
  addSeat(name: string): Promise<CircleState>;
  remove(memberId: string): Promise<CircleState>;
  letBack(userId: string): Promise<CircleState>;
  handOver(memberId: string): Promise<CircleState>;
  resetLink(): Promise<CircleState>;
}

const pathOf = (id: string): string => `/circles/${encodeURIComponent(id)}`;

export function circleMoves(id: string, onMoved: (circle: CircleState) => void): CircleMoves {
  async function send(method: string, path: string, data?: object): Promise<CircleState> {
    const answer = await http.request<CircleState>({ method, url: pathOf(id) + path, data });
    onMoved(answer.data);
    return answer.data;
  }
  return {
    change: (change) => send('patch', '', change),
    setSchedule: (schedule) => send('put', '/schedule', schedule),
    stopSchedule: () => send('delete', '/schedule'),
    addSeat: (name) => send('post', '/seats', { name }),
    remove: (memberId) => send('post', '/remove', { memberId }),
    letBack: (userId) => send('delete', `/removed/${userId}`),
    handOver: (memberId) => send('put', '/owner', { memberId }),
    resetLink: () => send('post', '/reset-link', {}),
  };
}

export async function fetchTonight(): Promise<Tonight> {
  return (await http.get<Tonight>('/tonight')).data;
}

export async function createCircle(request: NewCircle): Promise<CircleState> {
  return (await http.post<CircleState>('/circles', request)).data;
}

export async function fetchCircle(id: string): Promise<CircleState> {
  return (await http.get<CircleState>(pathOf(id))).data;
}

export async function openCircleSpin(id: string): Promise<GroupState> {
  return (await http.post<GroupState>(`${pathOf(id)}/spins`, {})).data;
}

export async function fetchUsuals(id: string): Promise<CircleUsuals> {
  return (await http.get<CircleUsuals>(`${pathOf(id)}/usuals`)).data;
}

export async function saveUsuals(id: string, request: UsualsRequest): Promise<CircleUsuals> {
  return (await http.put<CircleUsuals>(`${pathOf(id)}/usuals`, request)).data;
}

export async function fetchCalendar(id: string): Promise<string> {
  return (await http.get<string>(`${pathOf(id)}/calendar`)).data;
}

export async function leaveCircle(id: string): Promise<void> {
  await http.post(`${pathOf(id)}/leave`, {});
}

export async function deleteCircle(id: string): Promise<void> {
  await http.delete(pathOf(id));
}
