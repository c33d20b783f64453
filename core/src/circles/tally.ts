import { counterpartIn, statusOf, type Group } from '../groups/group';
import type { Circle } from './circle';
import { UNANSWERED_TO_PAUSE } from './limits';

/** A result further back than this shares no day with a spin that opens now. */
const RECENT_MS = 26 * 3_600_000;

/** Everyone whose pick won is credited. Only someone who won alone sits out next. */
export function countResult(circle: Circle, spin: Group): void {
  const { revealAt, winnerIds } = spin;
  if (revealAt === null) return;
  const winners = spin.members
    .filter(({ id }) => winnerIds.includes(id))
    .flatMap((row) => counterpartIn(circle, row) ?? []);
  for (const winner of winners) winner.wins += 1;
  circle.lastWinnerId = (winnerIds.length === 1 && winners[0]?.id) || null;
  if (!spin.withoutWheel) circle.spins += 1;
  circle.recentResults = [
    ...circle.recentResults.filter((time) => revealAt - time < RECENT_MS),
    revealAt,
  ];
}

function countSilence({ schedule }: Circle, spin: Group): void {
  if (!schedule || !spin.scheduledBy) return;
  const wasAnswered = spin.picks.length > 0 || spin.members.some(({ passed }) => passed);
  if (wasAnswered) schedule.unanswered = 0;
  else if (spin.unanswered) schedule.unanswered += 1;
  if (schedule.unanswered >= UNANSWERED_TO_PAUSE) schedule.upcoming = [];
}

export function makeLatest(circle: Circle, spin: Group): void {
  const { code, closesAt, spinAt, scheduledBy } = spin;
  circle.latestSpin = { code, openUntil: closesAt, spinAt, isScheduled: scheduledBy !== null };
}

/** Runs after every change of a spin, and counts its ending once. */
export function recordSpin(circle: Circle, spin: Group, now: number): void {
  const latest = circle.latestSpin;
  if (latest?.code !== spin.code || latest.openUntil === 0) return;
  if (statusOf(spin, now) === 'open') return makeLatest(circle, spin);
  latest.openUntil = 0;
  countSilence(circle, spin);
  countResult(circle, spin);
  if (spin.resultPickId) circle.usedAt = now;
}
