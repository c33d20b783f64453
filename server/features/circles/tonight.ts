import type { CircleState, Tonight } from '@meal-decider/core/circles/state';
import { circleStateOf } from '@meal-decider/core/circles/view';
import { memberFor, statusOf } from '@meal-decider/core/groups/group';
import { hostNoteDueAt, isHostReturning } from '@meal-decider/core/groups/hosting';
import { ANSWER_SHOWN_MS } from '@meal-decider/core/groups/limits';
import { concernOf } from '@meal-decider/core/groups/tonight';
import { instant, instantOrNull, stateOf } from '@meal-decider/core/groups/view';

import type { Platform } from '../../platform/platform';
import { changeGroup, noteHost } from '../groups/changes';
import { openGroupsOf } from '../groups/list';
import { groupsOf, loadGroups } from '../groups/store';
import { RECENT_MS, tonightHint } from './hint';
import { circlesOf, type LoadedCircle } from './store';
import { usualsFor } from './usuals';

const RESULTS_CONSIDERED = 10;

export function showCircle(
  { publicUrl }: Platform,
  viewerId: string,
  { circle, people }: LoadedCircle
): CircleState {
  return circleStateOf(circle, { viewerId, people, publicUrl, now: Date.now() });
}

export async function tonightFor(platform: Platform, userId: string): Promise<Tonight> {
  const { db, publicUrl } = platform;
  const now = Date.now();
  // Taken first, so that a change during the reads below makes the device ask again.
  const hint = await tonightHint(db, userId);
  const circles = await circlesOf(db, userId);
  const open = await openGroupsOf(db, userId);
  // A host who has the app in front is not away. Noting that changes what was just read.
  const hosted = open.filter(({ group }) => isHostReturning(group, userId, now));
  for (const { group } of hosted) await changeGroup(platform, userId, group.code, noteHost);
  if (hosted.length > 0) return tonightFor(platform, userId);

  const decided = await groupsOf(db, userId, 'joined')
    .where('listed.created_at', '>', now - RECENT_MS)
    .where('reveal_at', '>', now - ANSWER_SHOWN_MS)
    .limit(RESULTS_CONSIDERED)
    .execute();
  const recent = [...open, ...(await loadGroups(db, decided))];

  const groups = recent.map(({ group }) => group).filter((group) => memberFor(group, userId));
  const concern = concernOf(groups, userId, now);
  const shown = recent.find(({ group }) => group === concern?.group);
  const lobby = shown && statusOf(shown.group, now) === 'open' ? shown.group : undefined;
  const home = circles.find(({ circle }) => !lobby || circle.id === lobby.circleId)?.circle;
  const usuals = lobby || home ? await usualsFor(db, userId, home, lobby) : [];
  const notesDue = open.map(({ group }) => hostNoteDueAt(group, userId, now));
  const times = { askedAt: instant(now), serverTime: instant(Date.now()) };
  return {
    hint,
    staleAt: instantOrNull(concern && Math.min(concern.until, ...notesDue)),
    spin: shown ? { ...stateOf(shown.group, shown, publicUrl), ...times } : null,
    usuals,
    circles: circles.map((loaded) => showCircle(platform, userId, loaded)),
  };
}
