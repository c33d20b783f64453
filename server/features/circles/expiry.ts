import { UNUSED_FOR_DAYS } from '@meal-decider/core/circles/limits';

import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';

const BATCH = 200;

export const eraseUnusedCircles: Job = {
  kind: 'erase-unused-circles',
  everyMs: HOUR,
  async run({ db, stopping }) {
    const lastUse = Date.now() - UNUSED_FOR_DAYS * DAY;
    const unused = db
      .selectFrom('circles')
      .select('id')
      .where('used_at', '<=', lastUse)
      .limit(BATCH);
    const batch = db
      .deleteFrom('circles')
      .where('id', 'in', unused)
      .where('used_at', '<=', lastUse);
    while ((await batch.executeTakeFirstOrThrow()).numDeletedRows > 0) stopping.throwIfAborted();
  },
};
