import type { FillRandom } from '../common/random';
import type { Choice } from '../food/choice';
import type { Diet } from '../food/diets';
import { MIN_PEOPLE_TO_SIT_OUT } from './limits';
import type { GroupStatus } from './state';

export interface Seat {
  /** Stays the same from one group to the next, for the tally. */
  key: string;
  name: string;
  /** The account that typed the name. */
  addedBy: string;
}

/** An account or a seat. One who has gone is remembered, so that a veto or a removal sticks. */
export interface Member {
  id: string;
  userId: string | null;
  seat: Seat | null;
  standing: 'invited' | 'joined' | 'left' | 'removed';
  /** The order of arrival. */
  position: number;
  passed: boolean;
  vetoSpent: boolean;
  wonLast: boolean;
  diets: Diet[];
}

export interface GroupPick {
  id: string;
  memberId: string | null;
  /** The account that entered it: its owner, or a host for a seat. */
  authorId: string | null;
  choice: Choice;
  /** Diets that it is known not to suit. */
  lacksDiets: Diet[];
  struck: boolean;
  /** The member who struck it. */
  struckBy: string | null;
}

/** A whole group as the server holds it. Rules change a draft of it in place, or throw. */
export interface Group {
  id: string;
  code: string;
  /** Shared by the groups of the same people, for their tally and their count of spins. */
  circleId: string;
  /** Until it spins: the circle that these people already have, if the group was made afresh. */
  recognisedCircleId?: string;
  version: number;
  title: string;
  titleAuthorId: string | null;
  hostId: string | null;
  oneVetoEach: boolean;
  lastWinnerSitsOut: boolean;
  locked: boolean;
  cancelled: boolean;
  utcOffset: number;
  resultPickId: string | null;
  revealAt: number | null;
  createdAt: number;
  closesAt: number;
  members: Member[];
  picks: GroupPick[];
}

/** Who acts, when, and with what source of chance. */
export interface Act {
  userId: string;
  now: number;
  fill: FillRandom;
}

export function statusOf(group: Group, now: number): GroupStatus {
  if (group.cancelled || now >= group.closesAt) return 'closed';
  return group.resultPickId === null ? 'open' : 'spun';
}

/** Members with any of these standings, longest-standing first. */
export function membersWho(group: Group, ...standings: Member['standing'][]): Member[] {
  return group.members
    .filter((member) => standings.includes(member.standing))
    .sort((a, b) => a.position - b.position);
}

export function memberFor(group: Group, userId: string): Member | undefined {
  return group.members.find((member) => member.userId === userId);
}

export function pickOf(group: Group, member: Member): GroupPick | undefined {
  return group.picks.find((pick) => pick.memberId === member.id && !pick.struck);
}

export function withdrawPick(group: Group, member: Member): void {
  const withdrawn = pickOf(group, member);
  group.picks = group.picks.filter((pick) => pick !== withdrawn);
}

/** The rule lapses below three people, who could otherwise never reach two picks. */
export function sitsOut(group: Group, member: Member): boolean {
  return (
    group.lastWinnerSitsOut &&
    member.wonLast &&
    membersWho(group, 'joined', 'invited').length >= MIN_PEOPLE_TO_SIT_OUT
  );
}

/** Every account that the group names, in any role. */
export function accountsIn(group: Group): string[] {
  const ids = [
    group.hostId,
    group.titleAuthorId,
    ...group.members.map((member) => member.userId ?? member.seat?.addedBy),
    ...group.picks.map((pick) => pick.authorId),
  ];
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
