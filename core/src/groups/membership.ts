import { randomUuid, type FillRandom } from '../common/random';
import { foldText } from '../common/text';
import { drawCode } from './code';
import {
  memberFor,
  membersWho,
  sitsOut,
  withdrawPick,
  type Act,
  type Group,
  type Member,
} from './group';
import { hostInLobby, joinedMember, memberInLobby, requireHost, requireOpen } from './guards';
import { MAX_MEMBERS, MAX_VISITORS, OPEN_FOR_MS } from './limits';
import { groupRefusal } from './refusals';
import type { NewGroup } from './requests';

const nextPosition = (group: Group): number =>
  Math.max(0, ...group.members.map(({ position }) => position)) + 1;

export function addMember(group: Group, who: Partial<Member>, fill: FillRandom): void {
  group.members.push({
    id: randomUuid(fill),
    userId: null,
    seat: null,
    standing: 'joined',
    position: nextPosition(group),
    passed: false,
    vetoSpent: false,
    wonLast: false,
    diets: [],
    ...who,
  });
}

export function startGroup(request: NewGroup, { userId, now, fill }: Act): Group {
  const group: Group = {
    id: randomUuid(fill),
    code: drawCode(fill),
    circleId: randomUuid(fill),
    version: 1,
    title: request.title,
    titleAuthorId: userId,
    hostId: userId,
    oneVetoEach: request.oneVetoEach ?? false,
    lastWinnerSitsOut: false,
    locked: false,
    cancelled: false,
    utcOffset: request.utcOffset ?? 0,
    resultPickId: null,
    revealAt: null,
    createdAt: now,
    closesAt: now + OPEN_FOR_MS,
    members: [],
    picks: [],
  };
  addMember(group, { userId }, fill);
  return group;
}

function admit(group: Group, known: Member | undefined, who: Partial<Member>, act: Act): void {
  const crowded = !known && group.members.length >= MAX_VISITORS;
  if (crowded || membersWho(group, 'joined').length >= MAX_MEMBERS)
    throw groupRefusal('group_full');
  if (known) Object.assign(known, { standing: 'joined', position: nextPosition(group) });
  else addMember(group, who, act.fill);
  // One more person can bring "last winner sits out" back into force.
  for (const member of group.members) if (sitsOut(group, member)) withdrawPick(group, member);
}

/** Joining again changes nothing, so a member can always follow the invitation link. */
export function join(group: Group, act: Act): void {
  const known = memberFor(group, act.userId);
  if (known?.standing === 'joined') return;
  if (known?.standing === 'removed') throw groupRefusal('removed');
  requireOpen(group, act.now);
  if (group.locked) throw groupRefusal('group_locked');
  admit(group, known, { userId: act.userId }, act);
}

export function addSeat(group: Group, act: Act, name: string): void {
  hostInLobby(group, act);
  const taken = membersWho(group, 'joined').some(
    ({ seat }) => seat && foldText(seat.name) === foldText(name)
  );
  if (taken) throw groupRefusal('seat_name_taken');
  const seat = { key: `${act.userId} ${foldText(name)}`, name, addedBy: act.userId };
  admit(group, undefined, { seat }, act);
}

function close(group: Group, now: number): void {
  group.cancelled = true;
  group.closesAt = now;
  for (const member of group.members) member.diets = [];
}

/** The longest-standing member with an account hosts. With nobody left, the group closes. */
export function replaceHost(group: Group, now: number): void {
  group.hostId = membersWho(group, 'joined').find(({ userId }) => userId)?.userId ?? null;
  if (group.hostId === null) close(group, now);
}

function sendOff(group: Group, member: Member, standing: 'left' | 'removed'): void {
  withdrawPick(group, member);
  Object.assign(member, { standing, passed: false, diets: [] });
}

/** Takes members out with no trace. What they struck, or had struck, stays struck. */
export function dropMembers(group: Group, dropped: Member[]): void {
  const ids = new Set<string | null>(dropped.map(({ id }) => id));
  group.members = group.members.filter(({ id }) => !ids.has(id));
  for (const pick of group.picks) {
    if (ids.has(pick.memberId)) pick.memberId = null;
    if (ids.has(pick.struckBy)) pick.struckBy = null;
  }
}

/** Leaves the group, or declines an invitation to it. */
export function leave(group: Group, act: Act): void {
  const known = memberFor(group, act.userId);
  if (known?.standing === 'left') return;
  sendOff(group, known?.standing === 'invited' ? known : memberInLobby(group, act), 'left');
  if (group.hostId === act.userId) replaceHost(group, act.now);
}

/** Removes a member for good, clears a seat, or takes back an invitation. */
export function removeMember(group: Group, act: Act, memberId: string): void {
  const host = hostInLobby(group, act);
  const invited = membersWho(group, 'invited').find(({ id }) => id === memberId);
  const member = invited ?? joinedMember(group, memberId);
  if (member === host) throw groupRefusal('cannot_remove_self');
  sendOff(group, member, invited ? 'left' : 'removed');
  if (member.seat) dropMembers(group, [member]);
}

export function handOver(group: Group, act: Act, memberId: string): void {
  hostInLobby(group, act);
  const { userId } = joinedMember(group, memberId);
  if (userId === null) throw groupRefusal('seat_cannot_host');
  group.hostId = userId;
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
