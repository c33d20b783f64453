import type { Group } from '@meal-decider/core/groups/group';
import { requireViewer } from '@meal-decider/core/groups/guards';
import { HOLD_MS } from '@meal-decider/core/groups/limits';
import { groupRefusal } from '@meal-decider/core/groups/refusals';
import { stateOf } from '@meal-decider/core/groups/view';
import { LRUCache } from 'lru-cache';

import { batchReads } from '../../platform/database/batch-reads';
import { SECOND } from '../../platform/durations';
import type { Platform } from '../../platform/platform';
import { loadGroups, topicOf } from './store';

/** Published when an erasure starts, which changes what groups show but not what they store. */
export const ACCOUNT_HIDDEN_TOPIC = 'groups:account-hidden';

const KEPT_RENDERINGS = 2000;
/** How long a rendering may miss what has no version here, such as a member's new name. */
const FRESH_MS = 5 * SECOND;

export interface Rendering {
  group: Group;
  /** The state's JSON without its closing brace, ready for the two times to be added. */
  jsonHead: string;
  storedVersion: number;
  freshUntil: number;
}

/**
 * Reads and held polls. All members see the same state, so it is rendered once for each version.
 * Every read still asks the database for the version, and so is current on any server.
 */
class LiveGroups {
  private renderings = new LRUCache<string, Rendering>({ max: KEPT_RENDERINGS });
  private readonly holds = new Set<() => void>();
  private readonly current = batchReads((codes) => this.render(codes));

  constructor(private readonly platform: Platform) {
    // A new cache, so that a rendering begun before the deletion lands in the discarded one.
    platform.events.subscribe(ACCOUNT_HIDDEN_TOPIC, () => {
      this.renderings = new LRUCache({ max: KEPT_RENDERINGS });
    });
    platform.stopping.addEventListener('abort', () => this.holds.forEach((release) => release()));
  }

  async read(code: string, userId: string): Promise<Rendering> {
    const rendering = await this.current(code);
    if (!rendering) throw groupRefusal('not_a_member');
    requireViewer(rendering.group, userId);
    return rendering;
  }

  /** Answers once the group is no longer at `version`, after the hold, or when the server stops. */
  async readAfter(code: string, userId: string, version: number): Promise<Rendering> {
    const { events, stopping } = this.platform;
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    const timer = setTimeout(release, HOLD_MS);
    const unsubscribe = events.subscribe(topicOf(code), release);
    this.holds.add(release);
    try {
      const rendering = await this.read(code, userId);
      if (rendering.group.version !== version || stopping.aborted) return rendering;
      await released;
      return await this.read(code, userId);
    } finally {
      clearTimeout(timer);
      unsubscribe();
      this.holds.delete(release);
    }
  }

  private async render(codes: string[]): Promise<Map<string, Rendering>> {
    const { db, publicUrl } = this.platform;
    const { renderings } = this;
    const groups = db.selectFrom('group_sessions');
    const found = new Map<string, Rendering>();
    const stale: string[] = [];
    const versions = await groups.select(['code', 'version']).where('code', 'in', codes).execute();
    for (const { code, version } of versions) {
      const kept = renderings.get(code);
      if (kept?.storedVersion === version && kept.freshUntil > Date.now()) found.set(code, kept);
      else stale.push(code);
    }
    if (stale.length === 0) return found;

    const rows = await groups.select(['version', 'document']).where('code', 'in', stale).execute();
    for (const [index, { group, ...around }] of (await loadGroups(db, rows)).entries()) {
      const closing = group.closesAt > around.now ? group.closesAt : Infinity;
      const rendering = {
        group,
        jsonHead: JSON.stringify(stateOf(group, around, publicUrl)).slice(0, -1),
        storedVersion: rows[index]?.version ?? 0,
        freshUntil: Math.min(around.now + FRESH_MS, closing),
      };
      renderings.set(group.code, rendering);
      found.set(group.code, rendering);
    }
    return found;
  }
}

const shared = new WeakMap<Platform, LiveGroups>();

/** One for each server, whichever feature's route asks. */
export function liveGroupsOf(platform: Platform): LiveGroups {
  const live = shared.get(platform) ?? new LiveGroups(platform);
  shared.set(platform, live);
  return live;
}
