import { memberFor, statusOf, turnOf, type Group } from './group';
import { ANSWER_SHOWN_MS } from './limits';

/** For this long a result comes before spins that were already open. */
const FRESH_RESULT_MS = 1_800_000;

export interface Concern {
  group: Group;
  /** When time alone may change the answer. */
  until: number;
}

/** Which of someone's recent groups matters to them now. */
export function concernOf(groups: Group[], userId: string, now: number): Concern | undefined {
  const awaitsThem = (group: Group): number => {
    const member = memberFor(group, userId);
    return Number(member && turnOf(group, member) === 'choosing');
  };
  const deadlineOf = (group: Group): number => group.spinAt ?? Number.MAX_SAFE_INTEGER;
  const open = groups
    .filter((group) => statusOf(group, now) === 'open')
    .sort(
      (a, b) =>
        awaitsThem(b) - awaitsThem(a) || deadlineOf(a) - deadlineOf(b) || b.createdAt - a.createdAt
    );
  const [decided] = groups
    .filter(({ revealAt }) => revealAt !== null && now < revealAt + ANSWER_SHOWN_MS)
    .sort((a, b) => (b.revealAt ?? 0) - (a.revealAt ?? 0));

  const [first] = open;
  if (decided?.revealAt) {
    const { revealAt, circleId, createdAt } = decided;
    const until = revealAt + (first ? FRESH_RESULT_MS : ANSWER_SHOWN_MS);
    const isOvertaken = open.some(
      (group) =>
        group.createdAt > revealAt ||
        (circleId !== null && group.circleId === circleId && group.createdAt >= createdAt)
    );
    if (now < until && !isOvertaken) return { group: decided, until };
  }
  return first && { group: first, until: first.closesAt };
}
