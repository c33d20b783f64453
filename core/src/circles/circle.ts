import type { Diet } from '../food/diets';
import { accountOf, distinctIds, memberFor } from '../groups/group';
import type { KnownChoice, SharedDocument, Someone } from '../groups/group';
import { circleRefusal } from './refusals';
import type { CircleState } from './state';

export interface CircleMember extends Someone {
  standing: 'invited' | 'joined';
  wins: number;
  pinned: KnownChoice[];
  /** The account that saved the pinned usuals, which for a seat is any member. */
  pinnedBy: string | null;
  standIn: boolean;
  diets: Diet[];
}

export interface Schedule {
  weekdays: number[];
  time: string;
  hostId: string;
  /** How many of its spins in a row nobody answered. */
  unanswered: number;
  /** The next times for which no spin has opened. Empty while it is paused. */
  upcoming: number[];
  /** Set while another open spin is in the way of the next one. */
  retryAt: number | null;
}

/** What a circle keeps of its latest spin, so that showing the circle reads no group. */
export interface LatestSpin {
  code: string;
  /** When it closes, or 0 once it has ended and been counted. */
  openUntil: number;
  spinAt: number | null;
  isScheduled: boolean;
}

/** A whole circle as the server holds it. Its size does not grow with the number of its spins. */
export interface Circle extends SharedDocument {
  /** The secret in its link. */
  key: string;
  name: string;
  nameAuthorId: string | null;
  /** Null once no account is left, which ends the circle. */
  ownerId: string | null;
  timeZone: string;
  timeZoneGuessed: boolean;
  rules: CircleState['rules'];
  /** Longest-standing first. */
  members: CircleMember[];
  spins: number;
  /** The member who won the latest result alone. */
  lastWinnerId: string | null;
  recentResults: number[];
  latestSpin: LatestSpin | null;
  schedule: Schedule | null;
  createdAt: number;
  usedAt: number;
}

export const isInCircle = (circle: Circle, userId: string): boolean =>
  memberFor(circle, userId)?.standing === 'joined';

export function requireInCircle(circle: Circle, userId: string): CircleMember {
  const member = memberFor(circle, userId);
  if (member?.standing === 'joined') return member;
  const isBarred = circle.barredIds.includes(userId);
  throw circleRefusal(isBarred ? 'removed_from_circle' : 'circle_not_found');
}

export function requireOwner(circle: Circle, userId: string): void {
  requireInCircle(circle, userId);
  if (circle.ownerId !== userId) throw circleRefusal('owner_only');
}

export function memberWithId(circle: Circle, memberId: string): CircleMember {
  // The contract's member list names accounts by their own ids, so those are taken too.
  const member = circle.members.find(({ id, userId }) => id === memberId || userId === memberId);
  if (!member) throw circleRefusal('not_in_this_circle');
  return member;
}

export function openSpinOf({ latestSpin }: Circle, now: number): LatestSpin | undefined {
  return latestSpin && latestSpin.openUntil > now ? latestSpin : undefined;
}

/** Every account that has a part in the circle, in any role. */
export function accountsInCircle(circle: Circle): string[] {
  return distinctIds([
    circle.nameAuthorId,
    ...circle.members.flatMap((member) => [accountOf(member), member.pinnedBy]),
  ]);
}
