import { membersWho, statusOf, type Act, type Group, type Member } from './group';
import { requireMember } from './guards';
import { MAX_MEMBERS, MIN_PEOPLE_TO_SIT_OUT, SAME_MEAL_MS } from './limits';
import { addMember, startGroup } from './membership';
import { groupRefusal } from './refusals';
import type { RepeatRequest } from './requests';

const DAY_MS = 86_400_000;

/** One spin in a circle of repeated groups. */
export interface CircleSpin {
  groupId: string;
  revealAt: number;
  /** The winner's account id or seat key; null for a former member. */
  winnerKey: string | null;
}

export function requireFinished(group: Group, { userId, now }: Act): Member {
  const member = requireMember(group, userId);
  if (statusOf(group, now) === 'open') throw groupRefusal('still_open');
  return member;
}

/**
 * The next group of the same people, hosted by whoever asks. Seats carry over, and the others
 * are invited, apart from those in `unreachable`.
 */
export function repeatGroup(
  previous: Group,
  act: Act,
  request: RepeatRequest,
  unreachable: ReadonlySet<string>
): Group {
  const asker = requireFinished(previous, act);
  const wonLast = (member: Member): boolean =>
    previous.resultPickId ? member === winnerOf(previous) : member.wonLast;

  const { oneVetoEach, utcOffset } = previous;
  const next = startGroup({ title: request.title ?? previous.title, oneVetoEach, utcOffset }, act);
  next.circleId = previous.circleId;
  if (next.title === previous.title) next.titleAuthorId = previous.titleAuthorId;
  for (const host of next.members) host.wonLast = wonLast(asker);

  const others = [...membersWho(previous, 'joined'), ...membersWho(previous, 'invited')]
    .filter((member) => member !== asker)
    .filter(({ userId, seat }) => !unreachable.has(userId ?? seat?.addedBy ?? ''))
    .slice(0, MAX_MEMBERS - 1);
  for (const member of others) {
    const { userId, seat } = member;
    const standing = seat ? 'joined' : 'invited';
    addMember(next, { userId, seat, standing, wonLast: wonLast(member) }, act.fill);
  }

  if (
    request.lastWinnerSitsOut &&
    membersWho(previous, 'joined', 'invited').length < MIN_PEOPLE_TO_SIT_OUT
  ) {
    throw groupRefusal('too_few_to_sit_out');
  }
  next.lastWinnerSitsOut =
    (request.lastWinnerSitsOut ?? previous.lastWinnerSitsOut) &&
    next.members.length >= MIN_PEOPLE_TO_SIT_OUT;
  return next;
}

/** When a group spun or closed; for an open one, the present. */
const decidedAt = (group: Group, now: number): number =>
  group.revealAt ?? Math.min(now, group.closesAt);

export function spinsBefore(group: Group, circle: CircleSpin[], now: number): CircleSpin[] {
  const until = statusOf(group, now) === 'open' ? Infinity : decidedAt(group, now);
  return circle.filter(({ groupId, revealAt }) => groupId !== group.id && revealAt <= until);
}

/** Counted by the circle's own clock, which a later host cannot move. */
export function spinOfDay(group: Group, earlier: CircleSpin[], now: number): number {
  const moment = decidedAt(group, now);
  const dayAt = (time: number): number => Math.floor((time + group.utcOffset * 60_000) / DAY_MS);
  const sameDay = earlier.filter(
    ({ revealAt }) => dayAt(revealAt) === dayAt(moment) || moment - revealAt < SAME_MEAL_MS
  );
  return sameDay.length + 1;
}

const tallyKeyOf = (member: Member): string | undefined => member.userId ?? member.seat?.key;

function winnerOf({ members, picks, resultPickId }: Group): Member | undefined {
  const result = picks.find(({ id }) => id === resultPickId);
  return members.find(({ id }) => id === result?.memberId);
}

export function winnerKeyOf(group: Group): string | null {
  const winner = winnerOf(group);
  return (winner && tallyKeyOf(winner)) ?? null;
}

export function winsOf(member: Member, spins: CircleSpin[]): number {
  return spins.filter(({ winnerKey }) => winnerKey === tallyKeyOf(member)).length;
}
