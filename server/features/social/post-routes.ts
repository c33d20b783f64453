import {
  postDraftSchema,
  postPageQuerySchema,
  postPageSchema,
  postSchema,
} from '@meal-decider/core/social/posts';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { readFeed, readPostsOf } from './feed';
import { handleParams } from './people-routes';
import { savePost, deletePost } from './posts';

const paged = { querystring: postPageQuerySchema, response: { 200: postPageSchema } };

export function postRoutes(api: Api, platform: Platform): void {
  api.get(
    '/feed',
    {
      config: { access: 'self' },
      schema: { summary: 'Your posts and those of people you follow, newest first', ...paged },
    },
    ({ userId, query }) => readFeed(platform.db, userId, query.cursor)
  );

  api.get(
    '/users/:handle/posts',
    {
      config: { access: 'follower' },
      schema: { summary: 'One person’s posts, newest first', params: handleParams, ...paged },
    },
    ({ userId, params, query }) => readPostsOf(platform.db, userId, params.handle, query.cursor)
  );

  api.post(
    '/posts',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Post an uploaded photo to your followers',
        description: 'A request that repeats a `clientId` replaces the post that it made before.',
        body: postDraftSchema,
        response: { 200: postSchema },
      },
    },
    ({ userId, body }) => platform.writeAs(userId, (trx) => savePost(trx, userId, body))
  );

  api.delete(
    '/posts/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Delete your post and its photo',
        params: z.object({ id: z.uuid('That is not the id of a post.') }),
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, params }, reply) => {
      await platform.writeAs(userId, (trx) => deletePost(trx, userId, params.id));
      return reply.code(204).send();
    }
  );
}
