import {
  pageSchema,
  pullQuerySchema,
  pushAnswerSchema,
  pushSchema,
  SYNC_LIMITS,
} from '@meal-decider/core/sync/protocol';

import type { Api, Feature } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { OperatorError } from '../../platform/settings';
import { expireMarkers } from './expiry';
import { syncData } from './personal-data';
import { pageSince } from './pull';
import { pushChanges } from './push';
import { renewEpoch } from './queries';
import { photoRules } from './rules';
import { migrations, RECORD_FORMAT } from './tables';

function routes(api: Api, platform: Platform): void {
  api.get(
    '/sync',
    {
      config: { access: 'self' },
      schema: {
        summary: 'The next page of your records that changed',
        querystring: pullQuerySchema,
        response: { 200: pageSchema },
      },
    },
    async ({ userId, query }, reply) =>
      reply
        .type('application/json')
        .send((await pageSince(platform.db, userId, query.since)) as never)
  );
  api.post(
    '/sync',
    {
      config: { access: 'self' },
      bodyLimit: SYNC_LIMITS.batchBytes,
      schema: {
        summary: 'Save or delete your records; the last write of each wins',
        body: pushSchema,
        response: { 200: pushAnswerSchema },
      },
    },
    async ({ userId, body }) => ({
      results: await pushChanges(platform, userId, body.changes),
      serverTime: new Date().toISOString(),
    })
  );
}

export const sync: Feature = {
  name: 'sync',
  migrations,
  routes,
  data: syncData,
  jobs: [expireMarkers],
  recordHooks: photoRules,
  commands(program, { withPlatform }) {
    program
      .command('resync')
      .description('after restoring the database by other means, make every device reconcile')
      .action(async () => {
        await withPlatform(({ db }) => renewEpoch(db), { adoptFiles: true });
        console.log('Each device will fetch everything again and send back what is missing.');
      });
  },
  async beforeServing({ db }) {
    const { format } = await db.selectFrom('sync_state').select('format').executeTakeFirstOrThrow();
    if (format !== RECORD_FORMAT) {
      throw new OperatorError(
        `The records are in format ${format}, and this version reads format ${RECORD_FORMAT}. Run the version that wrote them.`
      );
    }
  },
};
