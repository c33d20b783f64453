import { reportSchema } from '@meal-decider/core/moderation/report';
import * as z from 'zod';

import type { Feature } from '../../platform/feature';
import { ownedTable } from '../../platform/personal-data';
import { commands } from './commands';
import { fileReport } from './reports';
import { migrations, type ReportRow } from './tables';

export const moderation: Feature = {
  name: 'moderation',
  migrations,
  commands,
  routes(api, platform) {
    api.post(
      '/reports',
      {
        config: { access: 'signed-in' },
        schema: {
          summary: 'Report a post or tip that you can see',
          body: reportSchema,
          response: { 204: z.undefined() },
        },
      },
      async (request, reply) => {
        await fileReport(platform, request.userId, request.body);
        return reply.code(204).send();
      }
    );
  },
  data: [
    ownedTable<ReportRow>({
      name: 'reports',
      owner: 'reporter_id',
      orderBy: ['target_id'],
      key: 'reports',
      label: 'Reports you made',
      noun: ['report', 'reports'],
      seenBy: 'Seen by whoever runs the server',
      part: 'account',
      what: 'Which posts and tips you reported, and when',
      why: 'So that each account’s report counts once',
      keptFor: 'Until you delete your account',
      stays: 'A post or tip that your report helped to hide stays hidden.',
      exportAs: ({ kind, target_id, created_at }) => ({
        kind,
        id: target_id,
        createdAt: new Date(created_at).toISOString(),
      }),
    }),
  ],
};
