import { randomHex128, randomUuid, type FillRandom } from '../common/random';
import { forgetName, type Departure } from '../groups/forget';
import { accountOf, memberFor, type Act, type Someone } from '../groups/group';
import { MAX_MEMBERS, MAX_VISITORS } from '../groups/limits';
import { hasName, newSeat } from '../groups/membership';
import { groupRefusal } from '../groups/refusals';
import { memberWithId, requireInCircle, requireOwner } from './circle';
import type { Circle, CircleMember } from './circle';
import { circleRefusal } from './refusals';
import type { NewCircle } from './requests';

const NEUTRAL_NAME = 'Our circle';

export function addToCircle(
  circle: Circle,
  {
    userId = null,
    seat = null,
    standing = 'joined',
  }: Partial<Someone & Pick<CircleMember, 'standing'>>,
  fill: FillRandom
): CircleMember {
  if (circle.members.length >= MAX_MEMBERS) throw circleRefusal('circle_full');
  const member: CircleMember = {
    id: randomUuid(fill),
    userId,
    seat,
    standing,
    wins: 0,
    pinned: [],
    pinnedBy: null,
    standIn: false,
    diets: [],
  };
  circle.members.push(member);
  return member;
}

export function startCircle(request: NewCircle, { userId, now, fill }: Act): Circle {
  const { oneVetoEach = false, lastWinnerSitsOut = false, whenAllPicked = false } = request;
  const circle: Circle = {
    id: request.requestId ?? randomUuid(fill),
    version: 0,
    namedSince: {},
    barredIds: [],
    key: randomHex128(fill),
    name: request.name,
    nameAuthorId: userId,
    ownerId: userId,
    timeZone: request.timeZone,
    timeZoneGuessed: false,
    rules: { oneVetoEach, lastWinnerSitsOut, whenAllPicked },
    members: [],
    spins: 0,
    lastWinnerId: null,
    recentResults: [],
    latestSpin: null,
    schedule: null,
    createdAt: now,
    usedAt: now,
  };
  addToCircle(circle, { userId }, fill);
  return circle;
}

/** `blocked` holds those who have blocked the caller, or whom the caller has. */
export function joinCircle(circle: Circle, act: Act, blocked: ReadonlySet<string>): void {
  const known = memberFor(circle, act.userId);
  if (known?.standing === 'joined') return;
  if (circle.barredIds.includes(act.userId)) throw circleRefusal('removed_from_circle');
  const members = circle.members.filter(({ standing }) => standing === 'joined');
  if (members.some(({ userId }) => userId && blocked.has(userId))) {
    throw circleRefusal('cannot_join');
  }
  if (known) known.standing = 'joined';
  else addToCircle(circle, { userId: act.userId }, act.fill);
}

export function seatInCircle(
  circle: Circle,
  act: Act,
  name: string,
  accountNames: readonly string[]
): CircleMember {
  requireInCircle(circle, act.userId);
  if (circle.members.some(({ seat }) => hasName(seat, name))) throw groupRefusal('seat_name_taken');
  return addToCircle(circle, { seat: newSeat(name, accountNames, act) }, act.fill);
}

function stopSchedule(circle: Circle): void {
  circle.schedule = null;
  if (circle.latestSpin?.isScheduled) circle.latestSpin.spinAt = null;
}

/** Their wins and usuals go with them, their schedule stops, and what they owned passes on. */
export function dropFromCircle(circle: Circle, dropped: CircleMember[]): void {
  circle.members = circle.members.filter((member) => !dropped.includes(member));
  for (const { id, userId } of dropped) {
    if (circle.lastWinnerId === id) circle.lastWinnerId = null;
    if (circle.schedule?.hostId === userId) stopSchedule(circle);
    if (circle.ownerId !== userId) continue;
    const heir = circle.members.find((member) => member.userId && member.standing === 'joined');
    circle.ownerId = heir?.userId ?? null;
  }
}

/** Leaves the circle, or declines an invitation to it. */
export function leaveCircle(circle: Circle, { userId }: Act): void {
  dropFromCircle(circle, [memberFor(circle, userId) ?? requireInCircle(circle, userId)]);
}

export function resetLink(circle: Circle, act: Act): void {
  requireOwner(circle, act.userId);
  circle.key = randomHex128(act.fill);
}

/** An account is barred, and the link that it knows stops working. */
export function removeFromCircle(circle: Circle, act: Act, memberId: string): void {
  requireInCircle(circle, act.userId);
  const member = memberWithId(circle, memberId);
  if (member.seat?.addedBy !== act.userId) requireOwner(circle, act.userId);
  if (member.userId === act.userId) throw circleRefusal('cannot_remove_self');
  dropFromCircle(circle, [member]);
  if (!member.userId) return;
  circle.barredIds = [...circle.barredIds, member.userId].slice(-MAX_VISITORS);
  resetLink(circle, act);
}

export function letBack(circle: Circle, act: Act, userId: string): void {
  requireOwner(circle, act.userId);
  circle.barredIds = circle.barredIds.filter((id) => id !== userId);
}

export function handCircleOver(circle: Circle, act: Act, memberId: string): void {
  requireOwner(circle, act.userId);
  const { userId, standing } = memberWithId(circle, memberId);
  if (!userId || standing !== 'joined') throw circleRefusal('cannot_own');
  circle.ownerId = userId;
}

export function deleteCircle(circle: Circle, act: Act): void {
  requireOwner(circle, act.userId);
  circle.ownerId = null;
}

/** Takes an account out of a circle: the member, the people they seated, and all they typed. */
export function forgetInCircle(circle: Circle, departure: Departure): void {
  const { userId } = departure;
  forgetName(circle, departure, circle.barredIds.includes(userId));
  dropFromCircle(
    circle,
    circle.members.filter((member) => accountOf(member) === userId)
  );
  for (const member of circle.members) {
    if (member.pinnedBy === userId) Object.assign(member, { pinned: [], pinnedBy: null });
  }
  if (circle.nameAuthorId !== userId) return;
  circle.name = NEUTRAL_NAME;
  circle.nameAuthorId = null;
}
