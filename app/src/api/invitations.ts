import type { CircleList, CircleState } from '@meal-decider/core/circles/state';
import type { GroupState } from '@meal-decider/core/groups/state';
import {
  pathOf,
  type Invitation,
  type InvitationLink,
} from '@meal-decider/core/invitations/invitation';

import { http } from './http';

export async function fetchInvitation(link: InvitationLink): Promise<Invitation> {
  return (await http.get<Invitation>(`/invitations${pathOf(link)}`)).data;
}

export async function fetchGroup(code: string): Promise<GroupState> {
  return (await http.get<GroupState>(`/groups/${code}`)).data;
}

export async function fetchCircles(): Promise<CircleState[]> {
  return (await http.get<CircleList>('/circles')).data.circles;
}

export async function joinCircle(inviteUrl: string): Promise<CircleState> {
  return (await http.post<CircleState>('/circles/join', { inviteUrl })).data;
}
