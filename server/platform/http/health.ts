import { Refusal } from '@meal-decider/core/common/refusal';
import * as z from 'zod';

import { freeBytesIn, isDiskFull, MEGABYTE } from '../disk-space';
import { SECOND } from '../durations';
import type { Api } from '../feature';
import type { Platform } from '../platform';

/** A quota, or the database server's own disk, shows only as a failed write. */
const FAILED_WRITE_COUNTS_MS = 10 * SECOND;

const healthSchema = z.object({ status: z.literal('ok'), mail: z.enum(['smtp', 'outbox']) });

export function serveHealth(api: Api, { db, mail, settings }: Platform): void {
  const keepsDataOnDisk = !settings.databaseUrl || !settings.s3;
  let fullUntil = 0;

  api.addHook('onError', async (_request, _reply, error) => {
    if (isDiskFull(error)) fullUntil = Date.now() + FAILED_WRITE_COUNTS_MS;
  });

  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Whether the server is ready', response: { 200: healthSchema } },
    },
    async () => {
      await db.selectFrom('migrations').select('name').limit(1).execute();
      const hasRoom = !keepsDataOnDisk || (await freeBytesIn(settings.dataDir)) >= MEGABYTE;
      if (!hasRoom || Date.now() < fullUntil) {
        throw new Refusal(503, 'storage_full', 'The server has no room left to save anything.');
      }
      return { status: 'ok' as const, mail: mail.delivery };
    }
  );
}
