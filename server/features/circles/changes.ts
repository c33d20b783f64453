import { isInCircle, requireInCircle, type Circle } from '@meal-decider/core/circles/circle';
import { MAX_CIRCLES } from '@meal-decider/core/circles/limits';
import { joinCircle, startCircle } from '@meal-decider/core/circles/membership';
import { circleRefusal } from '@meal-decider/core/circles/refusals';
import type { NewCircle } from '@meal-decider/core/circles/requests';
import { adopt, claimNextTime } from '@meal-decider/core/circles/schedule';
import {
  chooseSitOut,
  circleOfSamePeople,
  followCircle,
  openSpin,
} from '@meal-decider/core/circles/spins';
import type { SpinContext } from '@meal-decider/core/circles/spins';
import { makeLatest } from '@meal-decider/core/circles/tally';
import { knownZone } from '@meal-decider/core/circles/zones';
import { accountsIn, memberFor, statusOf } from '@meal-decider/core/groups/group';
import type { Act, Group } from '@meal-decider/core/groups/group';
import { isRemoved, requireViewer } from '@meal-decider/core/groups/guards';
import { readCircleKey } from '@meal-decider/core/groups/links';
import { groupRefusal } from '@meal-decider/core/groups/refusals';
import type { RepeatRequest } from '@meal-decider/core/groups/requests';

import type { Db } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { actOf, enter, noteHost, workAs } from '../groups/changes';
import { finishedAmong, spinsOfCircle } from '../groups/store';
import type { UnitOfWork } from '../groups/unit-of-work';
import { blockedAmong } from '../social/blocks';
import { blockedIn } from './store';

export type CircleRule = (
  circle: Circle,
  act: Act,
  open: Group | undefined,
  work: UnitOfWork
) => unknown;

async function contextOf(db: Db, circle: Circle, hostId: string): Promise<SpinContext> {
  const hasStandIns = circle.members.some(({ standIn }) => standIn);
  return {
    past: hasStandIns ? await finishedAmong(db, spinsOfCircle(db, circle.id)) : [],
    blocked: await blockedIn(db, circle, hostId),
  };
}

async function requireRoomForCircle(db: Db, userId: string): Promise<void> {
  const { total } = await db
    .selectFrom('circle_accounts')
    .select((row) => row.fn.countAll().as('total'))
    .where('user_id', '=', userId)
    .where('standing', '=', 'joined')
    .executeTakeFirstOrThrow();
  if (Number(total) >= MAX_CIRCLES) throw circleRefusal('too_many_circles');
}

async function openNextSpin(
  work: UnitOfWork,
  circle: Circle,
  act: Act,
  title?: string
): Promise<Group> {
  // Those still looking at the last result learn of the next spin at once.
  const previous = await work.latestSpinOf(circle);
  if (previous) previous.version += 1;
  const spin = openSpin(circle, act, await contextOf(work.trx, circle, act.userId), title);
  await work.addGroup(spin);
  makeLatest(circle, spin);
  return spin;
}

/** Opens or adopts a spin for the schedule's next time, once that is near. */
export async function keepSchedule(work: UnitOfWork, circle: Circle): Promise<void> {
  if (!circle.schedule || !circle.ownerId) return;
  const open = await work.openSpinOf(circle);
  const act = actOf(circle.schedule.hostId);
  const spinAt = claimNextTime(circle, open, act.now);
  if (!spinAt) return;
  const isStillOpen = open && statusOf(open, act.now) === 'open';
  adopt(isStillOpen ? open : await openNextSpin(work, circle, act), act.userId, spinAt, act.now);
}

async function lockCircle(work: UnitOfWork, id: string): Promise<Circle> {
  const [circle] = await work.lockCircles([id]);
  if (!circle?.ownerId) throw circleRefusal('circle_not_found');
  return circle;
}

async function applyRule(
  work: UnitOfWork,
  circle: Circle,
  userId: string,
  rule: CircleRule
): Promise<void> {
  const open = await work.openSpinOf(circle);
  const act = actOf(userId);
  await rule(circle, act, open, work);
  circle.usedAt = act.now;
  if (open) followCircle(open, circle, await contextOf(work.trx, circle, open.hostId ?? ''), act);
  await keepSchedule(work, circle);
}

/** Runs a rule on a locked circle, and brings its open spin into step. */
export function changeCircle(
  platform: Platform,
  userId: string,
  id: string,
  rule: CircleRule
): Promise<void> {
  return workAs(platform, userId, async (work) =>
    applyRule(work, await lockCircle(work, id), userId, rule)
  );
}

/** Gives the new circle's id. */
export function createCircle(
  platform: Platform,
  userId: string,
  request: NewCircle
): Promise<string> {
  const timeZone = knownZone(request.timeZone);
  return workAs(platform, userId, async (work) => {
    const [made] = request.requestId ? await work.lockCircles([request.requestId]) : [];
    if (made?.ownerId === userId) return made.id;
    await requireRoomForCircle(work.trx, userId);
    const circle = startCircle({ ...request, timeZone }, actOf(userId));
    await work.addCircle(circle);
    return circle.id;
  });
}

/** Gives the circle's id. */
export function joinByLink(platform: Platform, userId: string, inviteUrl: string): Promise<string> {
  const key = readCircleKey(inviteUrl) ?? '';
  return workAs(platform, userId, async (work) => {
    const linked = work.trx.selectFrom('circles').select('id').where('invite_key', '=', key);
    const [circle] = await work.lockCircles(linked.$castTo<string>());
    // The link may have been reset while this waited for the lock.
    if (!circle?.ownerId || circle.key !== key) throw circleRefusal('wrong_link');
    if (isInCircle(circle, userId)) return circle.id;
    await requireRoomForCircle(work.trx, userId);
    const blocked = await blockedIn(work.trx, circle, userId);
    await applyRule(work, circle, userId, (_, act) => joinCircle(circle, act, blocked));
    return circle.id;
  });
}

/** The first to ask opens the spin and the rest join it, so one table lands in one lobby. */
async function startOrJoin(
  work: UnitOfWork,
  circle: Circle,
  userId: string,
  { title, lastWinnerSitsOut }: RepeatRequest = {}
): Promise<string> {
  const open = await work.openSpinOf(circle);
  const act = actOf(userId);
  circle.usedAt = act.now;
  if (open) {
    await enter(open, act, work);
    noteHost(open, act);
    return open.code;
  }
  if (lastWinnerSitsOut !== undefined) chooseSitOut(circle, lastWinnerSitsOut);
  return (await openNextSpin(work, circle, act, title)).code;
}

/** Gives the code of the circle's open spin. */
export function startSpin(platform: Platform, userId: string, id: string): Promise<string> {
  return workAs(platform, userId, async (work) => {
    const circle = await lockCircle(work, id);
    requireInCircle(circle, userId);
    return startOrJoin(work, circle, userId);
  });
}

/** "Same people again", which makes a one-off's people a circle. Gives the next spin's code. */
export async function spinAgain(
  previous: Group,
  act: Act,
  work: UnitOfWork,
  request: RepeatRequest
): Promise<string> {
  const { userId } = act;
  let circle = work.circleOf(previous);
  if (circle?.barredIds.includes(userId)) throw circleRefusal('removed_from_circle');
  requireViewer(previous, userId);
  if (statusOf(previous, act.now) === 'open') throw groupRefusal('still_open');

  if (!circle) {
    await requireRoomForCircle(work.trx, userId);
    const blocked = await blockedAmong(work.trx, userId, accountsIn(previous));
    circle = circleOfSamePeople(previous, act, request, blocked);
    await work.addCircle(circle);
  } else if (!isInCircle(circle, userId)) {
    const open = await work.openSpinOf(circle);
    if (open && isRemoved(open, userId)) throw groupRefusal('removed');
    // Someone who declined the open spin may still change their mind, as its guest.
    const isAsked = memberFor(circle, userId) ?? (open && memberFor(open, userId));
    if (!isAsked) throw circleRefusal('not_in_circle');
    if (memberFor(circle, userId)) {
      joinCircle(circle, act, await blockedIn(work.trx, circle, userId));
    }
  }
  return startOrJoin(work, circle, userId, request);
}
