import { memberFor, statusOf, type Act, type Group, type Member } from './group';
import { groupRefusal } from './refusals';

/** Only those who have joined may see a group or act in it. */
export function requireMember(group: Group, userId: string): Member {
  const member = memberFor(group, userId);
  if (member?.standing === 'joined') return member;
  throw groupRefusal(member?.standing === 'removed' ? 'removed' : 'not_a_member');
}

export function requireHost(group: Group, userId: string): Member {
  const member = requireMember(group, userId);
  if (group.hostId !== userId) throw groupRefusal('host_only');
  return member;
}

export function requireOpen(group: Group, now: number): void {
  const status = statusOf(group, now);
  if (status === 'spun') throw groupRefusal('already_spun');
  if (status === 'closed')
    throw groupRefusal(group.cancelled ? 'group_cancelled' : 'group_expired');
}

export function memberInLobby(group: Group, { userId, now }: Act): Member {
  const member = requireMember(group, userId);
  requireOpen(group, now);
  return member;
}

export function hostInLobby(group: Group, { userId, now }: Act): Member {
  const host = requireHost(group, userId);
  requireOpen(group, now);
  return host;
}

export function joinedMember(group: Group, memberId: string): Member {
  const member = group.members.find(({ id }) => id === memberId);
  if (member?.standing !== 'joined') throw groupRefusal('member_gone');
  return member;
}
