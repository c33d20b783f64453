import { MINUTE } from '../durations';
import type { Job } from './job';

export const housekeeping: Job = {
  kind: 'housekeeping',
  everyMs: MINUTE,
  async run({ db, mail }) {
    const now = Date.now();
    await db.deleteFrom('rate_limits').where('resets_at', '<=', now).execute();
    await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
    await db.deleteFrom('revoked_sessions').where('expires_at', '<=', now).execute();
    await mail.discardExpired();
  },
};
