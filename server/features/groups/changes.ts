import { joinCircle } from '@meal-decider/core/circles/membership';
import { joinSpin } from '@meal-decider/core/circles/spins';
import { memberFor, type Act, type Group } from '@meal-decider/core/groups/group';
import { isHostReturning } from '@meal-decider/core/groups/hosting';
import { OPEN_FOR_MS } from '@meal-decider/core/groups/limits';
import { join, startGroup } from '@meal-decider/core/groups/membership';
import { groupRefusal, type GroupRefusalCode } from '@meal-decider/core/groups/refusals';
import type { NewGroup } from '@meal-decider/core/groups/requests';
import { setTimer } from '@meal-decider/core/groups/timer';
import { randomFillSync } from 'node:crypto';

import { DAY } from '../../platform/durations';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rate-limits';
import { blockedIn } from '../circles/store';
import { groupsOf } from './store';
import { UnitOfWork } from './unit-of-work';

export const NEW_GROUPS: RateLimit = {
  name: 'new-group',
  max: 1000,
  windowMs: DAY,
  message: 'You have made too many groups.',
};

export const actOf = (userId: string): Act => ({ userId, now: Date.now(), fill: randomFillSync });

export function workAs<T>(
  platform: Platform,
  userId: string,
  change: (work: UnitOfWork) => Promise<T>
): Promise<T> {
  return platform.writeAs(userId, (trx) => UnitOfWork.run(platform, trx, change));
}

export function noteHost(group: Group, { userId, now }: Act): void {
  if (isHostReturning(group, userId, now)) group.hostSeenAt = now;
}

/** Runs a rule on a locked group, and stores whatever the rule changed. */
export function changeGroup<T>(
  platform: Platform,
  userId: string,
  code: string,
  rule: (group: Group, act: Act, work: UnitOfWork) => T | Promise<T>,
  whenMissing: GroupRefusalCode = 'not_a_member'
): Promise<T> {
  return workAs(platform, userId, async (work) => {
    const [group] = await work.lockGroups([code]);
    if (!group) throw groupRefusal(whenMissing);
    // Timed after the lock, so that waiting for it takes nothing from the wheels' 2.5 seconds.
    const act = actOf(userId);
    noteHost(group, act);
    const isIn = (): boolean => memberFor(group, userId)?.standing === 'joined';
    const wasIn = isIn();
    const result = await rule(group, act, work);
    const circle = work.circleOf(group);
    // Answering an invitation joins the circle, which a block forbids as it does by the link.
    if (!wasIn && isIn() && circle && memberFor(circle, userId)?.standing === 'invited') {
      joinCircle(circle, act, await blockedIn(work.trx, circle, userId));
    }
    return result;
  });
}

export async function enter(group: Group, act: Act, work: UnitOfWork): Promise<void> {
  const circle = work.circleOf(group);
  if (!circle) return join(group, act);
  const block = await work.trx
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocker_id', '=', group.hostId ?? '')
    .where('blocked_id', '=', act.userId)
    .executeTakeFirst();
  joinSpin(group, circle, act, block !== undefined);
}

/** Gives the new group's code. An account's writes take turns, so a repeat finds the first. */
export function createGroup(
  platform: Platform,
  userId: string,
  request: NewGroup
): Promise<string> {
  return workAs(platform, userId, async (work) => {
    const act = actOf(userId);
    const recent = groupsOf(work.trx, userId, 'joined').where(
      'listed.created_at',
      '>',
      act.now - OPEN_FOR_MS
    );
    const { requestId } = request;
    const made =
      requestId && (await recent.where('group_sessions.id', '=', requestId).executeTakeFirst());
    if (made) return made.code;

    const group = startGroup(request, act);
    setTimer(group, act, request);
    await work.addGroup(group);
    return group.code;
  });
}
