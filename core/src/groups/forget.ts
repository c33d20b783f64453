import { statusOf, withdrawPick, type Group } from './group';
import { dropMembers, replaceHost } from './membership';

const NEUTRAL_TITLE = 'Group spin';
export const FORMER_MEMBER_PICK = 'Pick of a former member';

/**
 * Takes a deleted account out of a group: the member, the people they seated, and all they typed.
 * A wheel that has spun keeps their slices, blank, so that its result and odds stay true.
 */
export function forgetAccount(group: Group, userId: string, now: number): void {
  const theirs = group.members.filter(
    (member) => (member.userId ?? member.seat?.addedBy) === userId
  );
  const spun = group.resultPickId !== null;
  if (!spun) for (const member of theirs) withdrawPick(group, member);
  dropMembers(group, theirs);

  group.picks = group.picks.filter((pick) => pick.authorId !== userId || (spun && !pick.struck));
  for (const pick of group.picks) {
    if (pick.authorId !== userId) continue;
    pick.authorId = null;
    pick.choice = { kind: 'text', label: FORMER_MEMBER_PICK, refId: null };
    pick.lacksDiets = [];
  }

  if (group.titleAuthorId === userId) {
    group.title = NEUTRAL_TITLE;
    group.titleAuthorId = null;
  }
  if (group.hostId !== userId) return;
  if (statusOf(group, now) === 'open') replaceHost(group, now);
  else group.hostId = null;
}
