import { accountOf, close, counterpartIn, enforceSitOut } from '../groups/group';
import { memberFor, membersWho, statusOf } from '../groups/group';
import type { Act, Group, Member, Moment } from '../groups/group';
import { hostInLobby, isRemoved, requireOpen } from '../groups/guards';
import { MIN_PEOPLE_TO_SIT_OUT } from '../groups/limits';
import { addSeat, admit, dropMembers, hasName, hasPlaceFor } from '../groups/membership';
import { join, sendOff, startGroup } from '../groups/membership';
import { groupRefusal } from '../groups/refusals';
import type { RepeatRequest, SeatRequest } from '../groups/requests';
import { isInCircle, type Circle, type CircleMember } from './circle';
import { addToCircle, dropFromCircle, seatInCircle, startCircle } from './membership';
import { circleRefusal } from './refusals';
import { countResult } from './tally';
import { standInsOf } from './usuals';
import { knownZone, offsetIn, zoneOfOffset } from './zones';

/** What a spin needs to know beyond its circle. */
export interface SpinContext {
  /** The circle's finished spins, newest first, for stand-ins. */
  past: Group[];
  /** Those whom a block keeps apart from the spin's host. They are not brought in. */
  blocked: ReadonlySet<string>;
}

function rowFor(circle: Circle, member: CircleMember, past: Group[]): Partial<Member> {
  const { userId, seat, standing, diets } = member;
  return {
    ...{ userId, seat, standing, diets, guest: false },
    earlierWins: member.wins,
    wonLast: member.id === circle.lastWinnerId,
    standIns: standInsOf(member, past),
  };
}

/** Brings an open spin into step with who is in its circle. */
export function followCircle(
  spin: Group,
  circle: Circle,
  { past, blocked }: SpinContext,
  { now, fill }: Moment
): void {
  if (circle.ownerId === null) return close(spin, now);
  if (spin.scheduledBy && !circle.schedule)
    Object.assign(spin, { spinAt: null, scheduledBy: null });

  for (const row of spin.members.filter((row) => !row.guest && !counterpartIn(circle, row))) {
    const isOut = row.standing === 'removed' || circle.barredIds.includes(row.userId ?? '');
    sendOff(spin, row, isOut ? 'removed' : 'left', now);
    Object.assign(row, { guest: true, earlierWins: 0, wonLast: false });
    if (row.seat) dropMembers(spin, [row]);
  }

  for (const member of circle.members) {
    const row = counterpartIn(spin, member);
    if (row?.standing === 'removed' || (member.userId && isRemoved(spin, member.userId))) continue;
    const isNew = !row || (row.guest && row.standing === 'left');
    if (isNew && hasPlaceFor(spin, row) && !blocked.has(member.userId ?? '')) {
      admit(spin, row, rowFor(circle, member, past), fill);
    } else if (row && row.standing !== 'left') {
      Object.assign(row, { guest: false, standIns: standInsOf(member, past) });
      if (member.standing === 'joined') row.standing = 'joined';
    }
  }
  enforceSitOut(spin);
}

/** The circle's next spin, with all of it in. */
export function openSpin(circle: Circle, act: Act, context: SpinContext, title?: string): Group {
  const utcOffset = offsetIn(circle.timeZone, act.now);
  const spin = startGroup({ title: title ?? circle.name, utcOffset }, act);
  Object.assign(spin, circle.rules, {
    circleId: circle.id,
    earlierSpins: circle.spins,
    recentResults: circle.recentResults,
  });
  if (spin.title === circle.name) spin.titleAuthorId = circle.nameAuthorId;
  for (const host of spin.members) {
    const member = counterpartIn(circle, host);
    if (member) Object.assign(host, rowFor(circle, member, context.past));
  }
  followCircle(spin, circle, context, act);
  return spin;
}

/** Joins a circle's spin: as a guest, or as one of the circle, whom no lock keeps out. */
export function joinSpin(spin: Group, circle: Circle, act: Act, isBlockedByHost: boolean): void {
  const row = memberFor(spin, act.userId);
  if (row?.standing === 'joined') return;
  if (circle.barredIds.includes(act.userId)) throw circleRefusal('removed_from_circle');
  if (isBlockedByHost) throw circleRefusal('cannot_join');
  const member = memberFor(circle, act.userId);
  if (!member || isRemoved(spin, act.userId)) return join(spin, act);
  requireOpen(spin, act.now);
  admit(spin, row, { ...rowFor(circle, member, []), standing: 'joined' }, act.fill);
}

/** A name that the circle has is that same person, whoever seats them. */
export function seatInSpin(
  spin: Group,
  circle: Circle,
  act: Act,
  { name, guest }: SeatRequest,
  accountNames: readonly string[]
): void {
  hostInLobby(spin, act);
  const known = circle.members.find(({ seat }) => hasName(seat, name));
  const isGuest = membersWho(spin, 'joined').some((row) => row.guest && hasName(row.seat, name));
  if (!known && (guest || isGuest || !isInCircle(circle, act.userId))) {
    return addSeat(spin, act, name, accountNames);
  }
  const member = known ?? seatInCircle(circle, act, name, accountNames);
  const row = counterpartIn(spin, member);
  if (row?.standing !== 'joined') admit(spin, row, rowFor(circle, member, []), act.fill);
}

/** The circle of a one-off's people. The asker owns it, seats are in, and the others are invited. */
export function circleOfSamePeople(
  group: Group,
  act: Act,
  { title = group.title, timeZone }: RepeatRequest,
  blocked: ReadonlySet<string>
): Circle {
  const { oneVetoEach, whenAllPicked } = group;
  const zone = timeZone ? knownZone(timeZone) : zoneOfOffset(group.utcOffset);
  const circle = startCircle({ name: title, timeZone: zone, oneVetoEach, whenAllPicked }, act);
  circle.timeZoneGuessed = !timeZone;
  if (title === group.title) circle.nameAuthorId = group.titleAuthorId;
  for (const member of membersWho(group, 'joined', 'invited')) {
    const { userId, seat } = member;
    if (userId === act.userId || blocked.has(accountOf(member) ?? '')) continue;
    addToCircle(circle, { userId, seat, standing: seat ? 'joined' : 'invited' }, act.fill);
  }
  group.circleId = circle.id;
  countResult(circle, group);
  return circle;
}

export function chooseSitOut(circle: Circle, lastWinnerSitsOut: boolean): void {
  if (lastWinnerSitsOut && circle.members.length < MIN_PEOPLE_TO_SIT_OUT) {
    throw groupRefusal('too_few_to_sit_out');
  }
  circle.rules.lastWinnerSitsOut = lastWinnerSitsOut;
}

/** An invitation is declined or withdrawn in the spin, and a seat's diet is set there. */
export function followLobby(circle: Circle, spin: Group, now: number): void {
  if (statusOf(spin, now) !== 'open') return;
  for (const row of spin.members) {
    const member = counterpartIn(circle, row);
    if (member?.seat && row.standing === 'joined') member.diets = row.diets;
    const isOut = row.standing === 'left' || row.standing === 'removed';
    if (member?.standing === 'invited' && isOut) dropFromCircle(circle, [member]);
  }
}
