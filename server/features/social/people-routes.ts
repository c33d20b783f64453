import {
  peoplePageQuerySchema,
  peoplePageSchema,
  peopleSearchSchema,
  profileSchema,
} from '@meal-decider/core/social/people';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { PEOPLE_LISTS, listPeople, profileOf, searchPeople } from './people';
import {
  acceptFollower,
  block,
  changeRelation,
  follow,
  removeFollower,
  unblock,
  unfollow,
} from './relations';

export const handleParams = z.object({ handle: z.string() });

const LISTS = [
  ['/follows', 'The people you follow', PEOPLE_LISTS.following],
  ['/followers', 'Your followers', PEOPLE_LISTS.followers],
  ['/new-followers', 'Followers whom you have not accepted yet', PEOPLE_LISTS.newFollowers],
  ['/blocks', 'The people you have blocked', PEOPLE_LISTS.blocks],
] as const;

const CHANGES = [
  ['PUT', '/follows/:handle', 'Follow someone', follow],
  ['DELETE', '/follows/:handle', 'Stop following someone', unfollow],
  [
    'PUT',
    '/followers/:handle',
    'Open your earlier posts and favourite places to a follower',
    acceptFollower,
  ],
  ['DELETE', '/followers/:handle', 'Remove one of your followers', removeFollower],
  ['PUT', '/blocks/:handle', 'Block someone, which ends any follow between you', block],
  ['DELETE', '/blocks/:handle', 'Unblock someone', unblock],
] as const;

export function peopleRoutes(api: Api, platform: Platform): void {
  const { db } = platform;

  api.get(
    '/users',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'People whose handle starts with `q`',
        querystring: peopleSearchSchema,
        response: { 200: peoplePageSchema },
      },
    },
    ({ userId, query }) => searchPeople(db, userId, query.q, query.cursor)
  );

  api.get(
    '/users/:handle',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'A profile, with favourite places for accepted followers only',
        params: handleParams,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params }) => profileOf(db, userId, params.handle)
  );

  for (const [url, summary, list] of LISTS) {
    api.get(
      url,
      {
        config: { access: 'self' },
        schema: {
          summary,
          querystring: peoplePageQuerySchema,
          response: { 200: peoplePageSchema },
        },
      },
      ({ userId, query }) => listPeople(db, list, userId, query.cursor)
    );
  }

  for (const [method, url, summary, change] of CHANGES) {
    api.route({
      method,
      url,
      config: { access: 'self' },
      schema: { summary, params: handleParams, response: { 204: z.undefined() } },
      async handler({ userId, params }, reply) {
        await changeRelation(platform, userId, params.handle, change);
        return reply.code(204).send();
      },
    });
  }
}
