import { close, membersWho, presentIn, slicesIn, statusOf, turnOf } from './group';
import type { Act, Group, Moment } from './group';
import { hostInLobby } from './guards';
import { COUNTDOWN_MS, LATE_SPIN_MS } from './limits';
import { addPick, decide, isVetoed } from './picking';
import { groupRefusal } from './refusals';
import type { TimerRequest } from './requests';

export function setTimer(group: Group, act: Act, { spinAt, whenAllPicked }: TimerRequest): void {
  hostInLobby(group, act);
  const time = typeof spinAt === 'string' ? Date.parse(spinAt) : spinAt;
  if (time !== undefined && time !== group.spinAt) {
    if (time !== null && time <= act.now) throw groupRefusal('time_has_passed');
    if (time !== null && time >= group.closesAt) throw groupRefusal('time_after_closing');
    group.spinAt = time;
    group.scheduledBy = null;
  }
  group.whenAllPicked = whenAllPicked ?? group.whenAllPicked;
}

/** When the server must next look at an undecided group. */
export function dueAt(group: Group): number | null {
  if (group.resultPickId || group.cancelled || group.unanswered) return null;
  const time = Math.min(group.spinAt ?? Infinity, group.countdown?.endsAt ?? Infinity);
  return time === Infinity ? null : time;
}

/** A host who picks before anyone has come is not yet everyone. */
function hasEveryonePicked(group: Group): boolean {
  const turns = presentIn(group).map((member) => turnOf(group, member));
  return turns.length > 1 && turns.includes('picked') && !turns.includes('choosing');
}

/** Runs after every change. Another answer stops the count, which starts anew if all have one. */
export function updateCountdown(group: Group, now: number): void {
  if (!group.whenAllPicked || statusOf(group, now) !== 'open' || !hasEveryonePicked(group)) {
    group.countdown = null;
    return;
  }
  const answers = slicesIn(group)
    .map(({ id }) => id)
    .join();
  if (group.countdown?.answers !== answers) {
    group.countdown = { endsAt: now + COUNTDOWN_MS, answers };
  }
}

function addStandIns(group: Group, moment: Moment): void {
  for (const member of membersWho(group, 'joined')) {
    if (turnOf(group, member) !== 'choosing') continue;
    const usual = member.standIns.find(({ choice }) => !isVetoed(group, choice));
    const origin = { memberId: member.id, authorId: member.userId, standIn: true };
    if (usual) addPick(group, usual, origin, moment);
  }
}

/** The host's spin, made by the server once its time has come. */
export function spinIfDue(group: Group, moment: Moment): void {
  const { now } = moment;
  const due = dueAt(group);
  if (due === null || due > now) return;
  if (now - due > LATE_SPIN_MS || statusOf(group, now) !== 'open') {
    // Too late for that meal. Only what was missed is dropped, and the group stays as it is.
    if (group.spinAt === due) Object.assign(group, { spinAt: null, scheduledBy: null });
    else Object.assign(group, { whenAllPicked: false, countdown: null });
  } else if (slicesIn(group).length === 0) {
    close(group, now, 'unanswered');
  } else {
    addStandIns(group, moment);
    decide(group, moment);
  }
}
