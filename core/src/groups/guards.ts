import { memberFor, statusOf, type Act, type Group, type Member } from './group';
import { groupRefusal } from './refusals';

export function isRemoved(group: Group, userId: string): boolean {
  return memberFor(group, userId)?.standing === 'removed' || group.barredIds.includes(userId);
}

/** Those who have joined may see a group, and so may the invited, who join by answering. */
export function requireViewer(group: Group, userId: string): Member {
  const member = memberFor(group, userId);
  if (member?.standing === 'joined' || member?.standing === 'invited') return member;
  throw groupRefusal(isRemoved(group, userId) ? 'removed' : 'not_a_member');
}

export function requireHost(group: Group, userId: string): Member {
  const member = requireViewer(group, userId);
  if (group.hostId !== userId) throw groupRefusal('host_only');
  return member;
}

export function requireOpen(group: Group, now: number): void {
  const status = statusOf(group, now);
  if (status === 'spun') throw groupRefusal('already_spun');
  if (status !== 'closed') return;
  if (group.unanswered) throw groupRefusal('group_unanswered');
  throw groupRefusal(group.cancelled ? 'group_cancelled' : 'group_expired');
}

export function memberInLobby(group: Group, { userId, now }: Act): Member {
  const member = requireViewer(group, userId);
  if (member.standing === 'invited') throw groupRefusal('only_invited');
  requireOpen(group, now);
  return member;
}

export function hostInLobby(group: Group, { userId, now }: Act): Member {
  const host = requireHost(group, userId);
  requireOpen(group, now);
  return host;
}

/** Someone who has joined or is invited. */
export function namedMember(group: Group, memberId: string): Member {
  const member = group.members.find(({ id }) => id === memberId);
  if (member?.standing === 'joined' || member?.standing === 'invited') return member;
  throw groupRefusal('member_gone');
}
