import { accountOf, statusOf, withdrawPick, type Group, type SharedDocument } from './group';
import { isRemoved } from './guards';
import { replaceHost } from './hosting';
import { dropMembers } from './membership';

const NEUTRAL_TITLE = 'Group spin';
export const FORMER_MEMBER_PICK = 'Pick of a former member';

/** An account that is deleted, or that lives on and has erased its groups and circles. */
export interface Departure {
  userId: string;
  now: number;
  accountStays?: boolean;
}

/** A removal belongs to the account, so only deleting the account lifts it. */
export function forgetName(
  document: SharedDocument,
  { userId, accountStays }: Departure,
  wasRemoved: boolean
): void {
  const { [userId]: _since, ...others } = document.namedSince;
  document.namedSince = others;
  document.barredIds = document.barredIds.filter((id) => id !== userId);
  if (accountStays && wasRemoved) document.barredIds.push(userId);
}

/**
 * Takes an account out of a group: the member, the people they seated, and all they typed.
 * A wheel that has spun keeps their slices, blank, so that its result and odds stay true.
 */
export function forgetAccount(group: Group, departure: Departure): void {
  const { userId, now } = departure;
  forgetName(group, departure, isRemoved(group, userId));
  const theirs = group.members.filter((member) => accountOf(member) === userId);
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
  for (const member of group.members) {
    if (member.enteredBy !== userId) continue;
    // Someone who was only invited keeps the row that their slice belongs to.
    if (spun) member.standing = 'joined';
    else member.passed = false;
    member.enteredBy = null;
  }

  if (group.scheduledBy === userId) Object.assign(group, { scheduledBy: null, spinAt: null });
  if (group.titleAuthorId === userId) {
    group.title = NEUTRAL_TITLE;
    group.titleAuthorId = null;
  }
  if (group.hostId !== userId) return;
  if (statusOf(group, now) === 'open') replaceHost(group, now);
  else group.hostId = null;
}
