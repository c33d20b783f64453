import { KEPT_FOR_DAYS } from '@meal-decider/core/groups/limits';

import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';

const BATCH = 200;

/** Closing needs no job, since a group's status follows from the time. Erasing does. */
export const eraseOldGroups: Job = {
  kind: 'erase-old-groups',
  everyMs: HOUR,
  async run({ db, stopping }) {
    const old = db
      .selectFrom('group_sessions')
      .select('code')
      .where('closes_at', '<=', Date.now() - KEPT_FOR_DAYS * DAY)
      .limit(BATCH);
    const batch = db.deleteFrom('group_sessions').where('code', 'in', old);
    while ((await batch.executeTakeFirstOrThrow()).numDeletedRows > 0) stopping.throwIfAborted();
  },
};
