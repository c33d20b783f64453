import { close, memberFor, membersWho, statusOf, type Act, type Group } from './group';
import { hostInLobby, memberInLobby, namedMember } from './guards';
import { HOST_AWAY_MS, SPIN_NEAR_MS } from './limits';
import { groupRefusal } from './refusals';
import { dueAt } from './timer';

/** A watching host is noted this often, so that reading a group seldom writes it. */
const NOTED_EVERY_MS = 60_000;

export function makeHost(group: Group, userId: string | null, now: number): void {
  Object.assign(group, { hostId: userId, hostSeenAt: now, takenOverFrom: null });
}

/** The longest-standing account hosts, a guest last. With nobody left, the group closes. */
export function replaceHost(group: Group, now: number): void {
  const accounts = membersWho(group, 'joined').filter(({ userId }) => userId);
  makeHost(group, (accounts.find(({ guest }) => !guest) ?? accounts[0])?.userId ?? null, now);
  if (group.hostId === null) close(group, now);
}

export function handOver(group: Group, act: Act, memberId: string): void {
  hostInLobby(group, act);
  const { userId, standing } = namedMember(group, memberId);
  if (userId === null || standing === 'invited') throw groupRefusal('seat_cannot_host');
  if (userId !== group.hostId) makeHost(group, userId, act.now);
}

/** When this account is next to be noted as present. Only a circle's open spin notes its host. */
export function hostNoteDueAt(group: Group, userId: string, now: number): number {
  const isNoted =
    group.circleId !== null && group.hostId === userId && statusOf(group, now) === 'open';
  return isNoted ? group.hostSeenAt + NOTED_EVERY_MS : Infinity;
}

export function isHostReturning(group: Group, userId: string, now: number): boolean {
  return now >= hostNoteDueAt(group, userId, now);
}

export function takeOver(group: Group, act: Act): void {
  const member = memberInLobby(group, act);
  if (group.hostId === act.userId) return;
  if (!group.circleId || member.guest) throw groupRefusal('only_in_circles');
  if (act.now < group.hostSeenAt + HOST_AWAY_MS) throw groupRefusal('host_is_here');
  if ((dueAt(group) ?? Infinity) - act.now <= SPIN_NEAR_MS) throw groupRefusal('spin_is_near');
  const absent = memberFor(group, group.hostId ?? '');
  makeHost(group, act.userId, act.now);
  group.takenOverFrom = absent?.id ?? null;
}
