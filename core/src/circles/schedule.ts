import { close, memberFor, type Act, type Group } from '../groups/group';
import { makeHost } from '../groups/hosting';
import { LATE_SPIN_MS } from '../groups/limits';
import { requireInCircle, requireOwner, type Circle } from './circle';
import { OPENS_BEFORE_MS, UNANSWERED_TO_PAUSE } from './limits';
import type { CircleChange, ScheduleRequest } from './requests';
import { knownZone, timesAfter } from './zones';

const RETRY_MS = 60_000;

export const isPaused = ({ schedule }: Circle): boolean =>
  (schedule?.unanswered ?? 0) >= UNANSWERED_TO_PAUSE;

/** Works the times out afresh. The open spin loses the old one, and is adopted again if it is near. */
function replan(circle: Circle, open: Group | undefined, now: number): void {
  const { schedule, timeZone } = circle;
  if (open?.scheduledBy) Object.assign(open, { spinAt: null, scheduledBy: null });
  if (!schedule || isPaused(circle)) return;
  Object.assign(schedule, { upcoming: timesAfter(now, schedule, timeZone), retryAt: null });
}

export function setSchedule(
  circle: Circle,
  act: Act,
  request: ScheduleRequest | null,
  open?: Group
): void {
  requireInCircle(circle, act.userId);
  circle.schedule = request && {
    weekdays: [...new Set(request.weekdays)].sort((a, b) => a - b),
    time: request.time.padStart('00:00'.length, '0'),
    hostId: act.userId,
    unanswered: 0,
    upcoming: [],
    retryAt: null,
  };
  replan(circle, open, act.now);
}

/** House rules hold from the next spin, or from the open one if nobody has picked in it. */
export function editCircle(circle: Circle, act: Act, change: CircleChange, open?: Group): void {
  requireOwner(circle, act.userId);
  const { name = circle.name, timeZone, ...rules } = change;
  if (timeZone !== undefined) {
    const before = circle.timeZone;
    Object.assign(circle, { timeZone: knownZone(timeZone), timeZoneGuessed: false });
    if (circle.timeZone !== before) replan(circle, open, act.now);
  }
  if (name !== circle.name) {
    if (open?.title === circle.name)
      Object.assign(open, { title: name, titleAuthorId: act.userId });
    Object.assign(circle, { name, nameAuthorId: act.userId });
  }
  Object.assign(circle.rules, rules);
  if (open?.picks.length === 0) Object.assign(open, rules);
}

/** When the server must next look at the circle. */
export function opensAt({ schedule }: Circle): number | null {
  const next = schedule?.upcoming[0];
  return next === undefined ? null : (schedule?.retryAt ?? next - OPENS_BEFORE_MS);
}

/**
 * Moves the schedule past its next time once picks for it are due to open, and gives that time.
 * It waits for an open spin that will end sooner, such as lunch, and skips what a server missed.
 * Yesterday's empty spin is closed, or it would take tonight's picks and expire with them.
 */
export function claimNextTime(circle: Circle, open: Group | undefined, now: number): number | null {
  const { schedule } = circle;
  const next = schedule?.upcoming[0];
  if (!schedule || next === undefined || now < (opensAt(circle) ?? Infinity)) return null;
  if (open && now < next && Math.min(open.spinAt ?? Infinity, open.closesAt - 1) < next) {
    if (open.spinAt !== null || open.picks.length > 0) {
      schedule.retryAt = now + RETRY_MS;
      return null;
    }
    close(open, now, 'unanswered');
  }
  schedule.retryAt = null;
  schedule.upcoming = timesAfter(Math.max(next, now), schedule, circle.timeZone);
  const mayBeLate = open && open.createdAt < next && now - next <= LATE_SPIN_MS;
  return now < next || mayBeLate ? next : null;
}

/** Whoever set the schedule hosts, unless they have stepped out of this spin. */
export function adopt(spin: Group, hostId: string, spinAt: number, now: number): void {
  Object.assign(spin, { spinAt, scheduledBy: hostId });
  const canHost = memberFor(spin, hostId)?.standing === 'joined';
  if (canHost && spin.hostId !== hostId) makeHost(spin, hostId, now);
}
