import type { FillRandom } from '../common/random';
import type { Choice } from '../food/choice';
import type { Diet } from '../food/diets';
import { MIN_PEOPLE_TO_SIT_OUT } from './limits';
import type { GroupStatus } from './state';

export interface Seat {
  /** The same in a circle and in each of its spins. */
  key: string;
  name: string;
  /** The account that typed the name. */
  addedBy: string;
}

/** An account or a seat. */
export interface Someone {
  id: string;
  userId: string | null;
  seat: Seat | null;
}

/** A choice, with what the server knows about it. */
export interface KnownChoice {
  choice: Choice;
  /** Diets that it is known not to suit. */
  lacksDiets: Diet[];
}

/** One who has gone is remembered, so that a veto or a removal sticks. */
export interface Member extends Someone {
  standing: 'invited' | 'joined' | 'left' | 'removed';
  /** The order of arrival. */
  position: number;
  guest: boolean;
  passed: boolean;
  /** The host on whose phone this account's answer was entered. */
  enteredBy: string | null;
  vetoSpent: boolean;
  wonLast: boolean;
  earlierWins: number;
  diets: Diet[];
  /** The usuals that may stand in for them, best first. */
  standIns: KnownChoice[];
}

export interface GroupPick extends KnownChoice {
  id: string;
  memberId: string | null;
  /** The account that entered it. Null once that account's words are erased. */
  authorId: string | null;
  standIn: boolean;
  struck: boolean;
  /** The member who struck it. */
  struckBy: string | null;
}

/** What a group and a circle have in common: one document that names several accounts. */
export interface SharedDocument {
  id: string;
  version: number;
  /** Since when it has named each account, so that an erasure spares someone who came back. */
  namedSince: Record<string, number>;
  /** Accounts that are kept out, and of which it holds nothing else. */
  barredIds: string[];
}

/** A whole group as the server holds it. Rules change a draft of it in place, or throw. */
export interface Group extends SharedDocument {
  code: string;
  /** The secret in its link. */
  key: string;
  circleId: string | null;
  /** How often the circle's wheel had spun, and when it had lately decided, as this one opened. */
  earlierSpins: number;
  recentResults: number[];
  title: string;
  titleAuthorId: string | null;
  hostId: string | null;
  hostSeenAt: number;
  /** The member who hosted until another took over. */
  takenOverFrom: string | null;
  oneVetoEach: boolean;
  lastWinnerSitsOut: boolean;
  locked: boolean;
  cancelled: boolean;
  unanswered: boolean;
  utcOffset: number;
  spinAt: number | null;
  /** The account whose schedule set `spinAt`. */
  scheduledBy: string | null;
  whenAllPicked: boolean;
  /** It holds for these answers only. */
  countdown: { endsAt: number; answers: string } | null;
  resultPickId: string | null;
  withoutWheel: boolean;
  winnerIds: string[];
  revealAt: number | null;
  createdAt: number;
  closesAt: number;
  members: Member[];
  picks: GroupPick[];
}

/** When something happens, and with what source of chance. */
export interface Moment {
  now: number;
  fill: FillRandom;
}

export interface Act extends Moment {
  userId: string;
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

/** Those who have joined, and anyone invited who has answered on the host's phone. */
export function presentIn(group: Group): Member[] {
  return membersWho(group, 'joined', 'invited').filter(
    ({ standing, enteredBy }) => standing === 'joined' || enteredBy !== null
  );
}

export function memberFor<One extends Someone>(
  { members }: { members: One[] },
  userId: string
): One | undefined {
  return members.find((member) => member.userId === userId);
}

const identityOf = ({ userId, seat }: Someone): string | undefined => userId ?? seat?.key;

/** The same account or seat in another group or in a circle. */
export function counterpartIn<One extends Someone>(
  { members }: { members: One[] },
  someone: Someone
): One | undefined {
  return members.find((member) => identityOf(member) === identityOf(someone));
}

/** The account that someone is, or for a seat the one that it goes with. */
export const accountOf = ({ userId, seat }: Someone): string | undefined => userId ?? seat?.addedBy;

export const slicesIn = (group: Group): GroupPick[] => group.picks.filter(({ struck }) => !struck);

export function pickOf(group: Group, member: Member): GroupPick | undefined {
  return group.picks.find((pick) => pick.memberId === member.id && !pick.struck);
}

export function withdrawPick(group: Group, member: Member): void {
  const withdrawn = pickOf(group, member);
  group.picks = group.picks.filter((pick) => pick !== withdrawn);
}

/**
 * The rule lapses below three people, who could otherwise never reach two picks. Of those who are
 * only invited it counts just the winner, since the others may never answer.
 */
export function sitOutApplies(group: Group): boolean {
  if (!group.lastWinnerSitsOut) return false;
  const invitedWinners = membersWho(group, 'invited').filter(({ wonLast }) => wonLast);
  return new Set([...presentIn(group), ...invitedWinners]).size >= MIN_PEOPLE_TO_SIT_OUT;
}

export const sitsOut = (group: Group, member: Member): boolean =>
  member.wonLast && sitOutApplies(group);

/** One more person can bring "last winner sits out" into force after the winner has picked. */
export function enforceSitOut(group: Group): void {
  for (const member of group.members) if (sitsOut(group, member)) withdrawPick(group, member);
}

export function turnOf(
  group: Group,
  member: Member
): 'choosing' | 'picked' | 'passed' | 'sittingOut' {
  if (pickOf(group, member)) return 'picked';
  if (sitsOut(group, member)) return 'sittingOut';
  return member.passed ? 'passed' : 'choosing';
}

/** Diets and stand-ins serve until the decision, so they are not kept beyond it. */
export function endLobby(group: Group): void {
  group.countdown = null;
  for (const member of group.members) Object.assign(member, { diets: [], standIns: [] });
}

export function distinctIds(ids: (string | null | undefined)[]): string[] {
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}

/** Every account that has a part in the group, in any role. */
export function accountsIn(group: Group): string[] {
  return distinctIds([
    group.hostId,
    group.titleAuthorId,
    group.scheduledBy,
    ...group.members.flatMap((member) => [accountOf(member), member.enteredBy]),
    ...group.picks.map((pick) => pick.authorId),
  ]);
}

export function close(
  group: Group,
  now: number,
  why: 'cancelled' | 'unanswered' = 'cancelled'
): void {
  group[why] = true;
  group.closesAt = now;
  endLobby(group);
}
