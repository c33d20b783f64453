import { randomHex128, randomUuid, type FillRandom } from '../common/random';
import { foldText } from '../common/text';
import { drawCode } from './code';
import { close, enforceSitOut, memberFor, membersWho, withdrawPick } from './group';
import type { Act, Group, Member, Seat } from './group';
import { hostInLobby, isRemoved, namedMember } from './guards';
import { requireHost, requireOpen, requireViewer } from './guards';
import { replaceHost } from './hosting';
import { MAX_MEMBERS, MAX_VISITORS, OPEN_FOR_MS } from './limits';
import { groupRefusal } from './refusals';
import type { NewGroup } from './requests';

const nextPosition = (group: Group): number =>
  Math.max(0, ...group.members.map(({ position }) => position)) + 1;

function addMember(group: Group, who: Partial<Member>, fill: FillRandom): void {
  group.members.push({
    id: randomUuid(fill),
    userId: null,
    seat: null,
    standing: 'joined',
    position: nextPosition(group),
    guest: group.circleId !== null,
    passed: false,
    enteredBy: null,
    vetoSpent: false,
    wonLast: false,
    earlierWins: 0,
    diets: [],
    standIns: [],
    ...who,
  });
}

export function startGroup(request: NewGroup, { userId, now, fill }: Act): Group {
  const group: Group = {
    id: request.requestId ?? randomUuid(fill),
    version: 0,
    namedSince: {},
    barredIds: [],
    code: drawCode(fill),
    key: randomHex128(fill),
    circleId: null,
    earlierSpins: 0,
    recentResults: [],
    title: request.title,
    titleAuthorId: userId,
    hostId: userId,
    hostSeenAt: now,
    takenOverFrom: null,
    oneVetoEach: request.oneVetoEach ?? false,
    lastWinnerSitsOut: false,
    locked: false,
    cancelled: false,
    unanswered: false,
    utcOffset: request.utcOffset ?? 0,
    spinAt: null,
    scheduledBy: null,
    whenAllPicked: false,
    countdown: null,
    resultPickId: null,
    withoutWheel: false,
    winnerIds: [],
    revealAt: null,
    createdAt: now,
    closesAt: now + OPEN_FOR_MS,
    members: [],
    picks: [],
  };
  addMember(group, { userId }, fill);
  return group;
}

/** An invitation holds a place. */
export function hasPlaceFor(group: Group, known: Member | undefined): boolean {
  if (!known && group.members.length >= MAX_VISITORS) return false;
  return membersWho(group, 'joined', 'invited').filter((one) => one !== known).length < MAX_MEMBERS;
}

export function admit(
  group: Group,
  known: Member | undefined,
  who: Partial<Member>,
  fill: FillRandom
): void {
  if (!hasPlaceFor(group, known)) throw groupRefusal('group_full');
  if (known) Object.assign(known, { standing: 'joined', position: nextPosition(group), ...who });
  else addMember(group, who, fill);
  enforceSitOut(group);
}

/** Joining again changes nothing, so a member can always follow the invitation link. */
export function join(group: Group, act: Act): void {
  const known = memberFor(group, act.userId);
  if (known?.standing === 'joined') return;
  if (isRemoved(group, act.userId)) throw groupRefusal('removed');
  requireOpen(group, act.now);
  if (group.locked && known?.standing !== 'invited') throw groupRefusal('group_locked');
  admit(group, known, { userId: act.userId }, act.fill);
}

export const hasName = (seat: Seat | null, name: string): boolean =>
  !!seat && foldText(seat.name) === foldText(name);

/** A seat under an account's name would be one person twice, with two tallies. */
export function newSeat(name: string, accountNames: readonly string[], act: Act): Seat {
  if (accountNames.some((taken) => foldText(taken) === foldText(name))) {
    throw groupRefusal('seat_is_member');
  }
  return { key: randomUuid(act.fill), name, addedBy: act.userId };
}

export function addSeat(
  group: Group,
  act: Act,
  name: string,
  accountNames: readonly string[] = []
): void {
  hostInLobby(group, act);
  if (membersWho(group, 'joined').some(({ seat }) => hasName(seat, name))) {
    throw groupRefusal('seat_name_taken');
  }
  admit(group, undefined, { seat: newSeat(name, accountNames, act) }, act.fill);
}

export function sendOff(
  group: Group,
  member: Member,
  standing: 'left' | 'removed',
  now: number
): void {
  withdrawPick(group, member);
  Object.assign(member, { standing, passed: false, enteredBy: null, diets: [], standIns: [] });
  if (member.userId && member.userId === group.hostId) replaceHost(group, now);
}

/** Takes members out with no trace. What they struck, or had struck, stays struck. */
export function dropMembers(group: Group, dropped: Member[]): void {
  const ids = new Set<string | null>(dropped.map(({ id }) => id));
  group.members = group.members.filter(({ id }) => !ids.has(id));
  group.winnerIds = group.winnerIds.filter((id) => !ids.has(id));
  if (ids.has(group.takenOverFrom)) group.takenOverFrom = null;
  for (const pick of group.picks) {
    if (ids.has(pick.memberId)) pick.memberId = null;
    if (ids.has(pick.struckBy)) pick.struckBy = null;
  }
}

/** Leaves the group, or declines an invitation to it. */
export function leave(group: Group, act: Act): void {
  if (memberFor(group, act.userId)?.standing === 'left') return;
  const member = requireViewer(group, act.userId);
  requireOpen(group, act.now);
  sendOff(group, member, 'left', act.now);
}

/** Removes a member for good, clears a seat, or takes back an invitation. */
export function removeMember(group: Group, act: Act, memberId: string): void {
  const host = hostInLobby(group, act);
  const member = namedMember(group, memberId);
  if (member === host) throw groupRefusal('cannot_remove_self');
  sendOff(group, member, 'removed', act.now);
  // A circle's seat is remembered, or the circle would bring it straight back.
  if (member.seat && (member.guest || !group.circleId)) dropMembers(group, [member]);
}

export function setLocked(group: Group, act: Act, locked: boolean): void {
  hostInLobby(group, act);
  group.locked = locked;
}

export function cancel(group: Group, act: Act): void {
  requireHost(group, act.userId);
  if (group.cancelled) return;
  requireOpen(group, act.now);
  close(group, act.now);
}
