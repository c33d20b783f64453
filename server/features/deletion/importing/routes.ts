import multipart from '@fastify/multipart';
import { Refusal } from '@meal-decider/core/common/refusal';
import { importReportSchema, MAX_IMPORT_BYTES } from '@meal-decider/core/deletion/import-report';
import { Semaphore } from 'async-mutex';
import * as z from 'zod';

import { HOUR } from '../../../platform/durations';
import type { Api } from '../../../platform/feature';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rate-limits';
import { ExportArchive } from './archive';
import { importArchive } from './import';
import { withUpload } from './upload';

const IMPORTS_AT_ONCE = 2;

const IMPORTS_BY_ACCOUNT: RateLimit = {
  name: 'imports',
  max: 120,
  windowMs: HOUR,
  message: 'That is too many imports.',
};

export async function importRoutes(api: Api, platform: Platform): Promise<void> {
  const { db, limits, settings } = platform;
  const slots = new Semaphore(IMPORTS_AT_ONCE);
  const busyAccounts = new Set<string>();
  await api.register(multipart, {
    limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/account/import',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Import an export, sent as the multipart field `file`; `preview=1` only counts',
        consumes: ['multipart/form-data'],
        querystring: z.object({ preview: z.stringbool().default(false) }),
        response: { 200: importReportSchema },
      },
    },
    async (request) => {
      const { userId, query } = request;
      if (busyAccounts.has(userId)) {
        throw new Refusal(409, 'import_under_way', 'Another import is under way. Wait for it.');
      }
      busyAccounts.add(userId);
      try {
        await limits.spend(IMPORTS_BY_ACCOUNT, userId);
        return await withUpload(request, settings.dataDir, (zip) =>
          slots.runExclusive(async () =>
            importArchive({ db, platform, userId }, await ExportArchive.open(zip), query.preview)
          )
        );
      } finally {
        busyAccounts.delete(userId);
      }
    }
  );
}
