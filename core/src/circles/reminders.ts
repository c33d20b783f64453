import type { UntimedState } from '../groups/state';
import { REMIND_BEFORE_MS } from './limits';
import type { CircleState } from './state';

/** iOS keeps only 64 waiting notifications. */
const MAX_REMINDERS = 60;

export interface Reminder {
  title: string;
  spinAt: number;
  remindAt: number;
}

interface ReminderSources {
  circles: Pick<CircleState, 'id' | 'name' | 'upcoming'>[];
  /** The spin that concerns the viewer now. */
  spin?: UntimedState;
  /** The circles and one-off groups that they want reminding of. */
  wantedIds: readonly string[];
  viewerId: string;
}

/** One for each set time that still waits for the viewer's pick, soonest first. */
export function remindersFor(sources: ReminderSources, now: number): Reminder[] {
  const { circles, spin, wantedIds, viewerId } = sources;
  const setTime = spin?.spinAt && { id: spin.circleId ?? spin.id, at: spin.spinAt };
  const turn = spin?.members.find(({ userId }) => userId === viewerId)?.turn ?? 'choosing';
  const scheduled = circles
    .flatMap(({ id, name, upcoming }) => upcoming.map((at) => ({ id, title: name, at })))
    .filter(({ id, at }) => !setTime || id !== setTime.id || at !== setTime.at);
  const isAwaited = setTime && spin.status === 'open' && turn === 'choosing';

  return [...scheduled, ...(isAwaited ? [{ ...setTime, title: spin.title }] : [])]
    .filter(({ id }) => wantedIds.includes(id))
    .map(({ title, at }) => ({
      title,
      spinAt: Date.parse(at),
      remindAt: Date.parse(at) - REMIND_BEFORE_MS,
    }))
    .filter(({ remindAt }) => remindAt > now)
    .sort((a, b) => a.remindAt - b.remindAt)
    .slice(0, MAX_REMINDERS);
}
