import { drawCode } from '@meal-decider/core/groups/code';
import { memberFor, statusOf, type Act, type Group } from '@meal-decider/core/groups/group';
import { join, startGroup } from '@meal-decider/core/groups/membership';
import { groupRefusal, type GroupRefusalCode } from '@meal-decider/core/groups/refusals';
import { repeatGroup, requireFinished } from '@meal-decider/core/groups/repeat';
import type { NewGroup, RepeatRequest } from '@meal-decider/core/groups/requests';
import { randomFillSync } from 'node:crypto';

import type { Trx } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { blockedAmong } from '../social/blocks';
import { companyOf, recogniseSamePeople } from './same-people';
import { insertGroup, lockGroup, saveGroup, withPeople } from './store';

export type Rule = (group: Group, act: Act, trx: Trx) => unknown;

const actOf = (userId: string): Act => ({ userId, now: Date.now(), fill: randomFillSync });

/** Runs a rule on a locked group, and stores the group if the rule changed it. */
export function changeGroup(
  platform: Platform,
  userId: string,
  code: string,
  rule: Rule,
  whenMissing: GroupRefusalCode = 'not_a_member'
): Promise<void> {
  return platform.writeAs(userId, async (trx) => {
    const stored = await lockGroup(trx, code);
    // Timed after the lock, so that waiting for it takes nothing from the wheels' 2.5 seconds.
    const act = actOf(userId);
    const [group] = stored ? (await withPeople(trx, [stored], act.now)).groups : [];
    if (!stored || !group) throw groupRefusal(whenMissing);
    const company = companyOf(group);
    await rule(group, act, trx);
    if (companyOf(group) !== company) await recogniseSamePeople(trx, group);
    if (JSON.stringify(group) !== stored.document) {
      await saveGroup(trx, platform.events, group, stored);
    }
  });
}

async function insertWithFreeCode(trx: Trx, group: Group): Promise<string> {
  while (!(await insertGroup(trx, group))) group.code = drawCode(randomFillSync);
  return group.code;
}

/** Gives the new group's code. */
export function createGroup(
  platform: Platform,
  userId: string,
  request: NewGroup
): Promise<string> {
  return platform.writeAs(userId, (trx) =>
    insertWithFreeCode(trx, startGroup(request, actOf(userId)))
  );
}

/** The circle's open group, if this person has been asked into it. */
async function openFollowUp(trx: Trx, { circleId }: Group, act: Act): Promise<Group | undefined> {
  const rows = await trx
    .selectFrom('group_sessions')
    .select('document')
    .where('circle_id', '=', circleId)
    .where('reveal_at', 'is', null)
    .where('closes_at', '>', act.now)
    .orderBy('created_at')
    .execute();
  const { groups } = await withPeople(trx, rows, act.now);
  return groups.find((group) => {
    const standing = memberFor(group, act.userId)?.standing ?? 'removed';
    return standing !== 'removed' && statusOf(group, act.now) === 'open';
  });
}

/**
 * "Same people again". The first to ask makes the next group, and whoever asks after that joins
 * it, so that a whole table tapping at once ends up in one lobby. Gives that lobby's code.
 */
export async function spinAgain(
  platform: Platform,
  userId: string,
  code: string,
  request: RepeatRequest
): Promise<string> {
  let nextCode = '';
  await changeGroup(platform, userId, code, async (previous, act, trx) => {
    requireFinished(previous, act);
    nextCode = (await openFollowUp(trx, previous, act))?.code ?? '';
    if (nextCode) return;
    const others = previous.members.flatMap((member) => member.userId ?? []);
    const next = repeatGroup(previous, act, request, await blockedAmong(trx, userId, others));
    await recogniseSamePeople(trx, next);
    nextCode = await insertWithFreeCode(trx, next);
    // Those still looking at the last result learn of the next group at once.
    previous.version += 1;
  });
  await changeGroup(platform, userId, nextCode, join);
  return nextCode;
}
