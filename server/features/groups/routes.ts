import { Refusal } from '@meal-decider/core/common/refusal';
import { join, leave } from '@meal-decider/core/groups/membership';
import * as requests from '@meal-decider/core/groups/requests';
import { groupListSchema } from '@meal-decider/core/groups/state';
import * as z from 'zod';

import { DAY, MINUTE } from '../../platform/durations';
import type { Api } from '../../platform/feature';
import { networkOf } from '../../platform/http/caller';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rate-limits';
import { codeIn, params, response, sendState } from './answers';
import { changeGroup, createGroup, spinAgain } from './changes';
import { listGroups } from './list';
import type { LiveGroups } from './live';

const wrongCodes = { windowMs: 10 * MINUTE, message: 'Too many wrong codes.' };
const GUESSES_BY_ACCOUNT: RateLimit = { ...wrongCodes, name: 'group-code', max: 15 };
const GUESSES_BY_NETWORK: RateLimit = { ...wrongCodes, name: 'group-code-network', max: 150 };
const NEW_GROUPS: RateLimit = {
  name: 'new-group',
  max: 1000,
  windowMs: DAY,
  message: 'You have made too many groups.',
};

/** Getting into a group, watching it, and getting out. */
export function entryRoutes(api: Api, platform: Platform, live: LiveGroups): void {
  const { db, limits } = platform;

  api.get(
    '/groups',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Your invitations, open groups and past groups',
        querystring: requests.groupListQuerySchema,
        response: { 200: groupListSchema },
      },
    },
    ({ userId, query }) => listGroups(db, userId, query.cursor)
  );

  api.get(
    '/groups/:code',
    {
      config: { access: 'member' },
      // Compressing the same state again for each member would delay the last of them.
      compress: false,
      schema: {
        summary: 'A group’s state',
        description: 'With `after`, the answer waits up to 2 seconds for another version.',
        params,
        querystring: requests.pollQuerySchema,
        response,
      },
    },
    ({ userId, params: path, query: { after } }, reply) =>
      sendState(reply, () =>
        after === undefined
          ? live.read(codeIn(path), userId)
          : live.readAfter(codeIn(path), userId, Number(after))
      )
  );

  api.post(
    '/groups',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Make a group and host it', body: requests.newGroupSchema, response },
    },
    ({ userId, body }, reply) =>
      sendState(reply, async () => {
        await limits.spend(NEW_GROUPS, userId);
        return live.read(await createGroup(platform, userId, body), userId);
      })
  );

  api.post(
    '/groups/:code/join',
    { config: { access: 'signed-in' }, schema: { summary: 'Join by code', params, response } },
    (request, reply) =>
      sendState(reply, async () => {
        const { userId } = request;
        const code = codeIn(request.params);
        // A member who opens the invitation again is not guessing, and is never held up.
        const known = await live.read(code, userId).catch(() => undefined);
        if (known) return known;
        const allowances: [RateLimit, string][] = [
          [GUESSES_BY_ACCOUNT, userId],
          [GUESSES_BY_NETWORK, networkOf(request)],
        ];
        // Only a wrong code is a guess: trying a locked or full group again costs nothing.
        const turnedAway = await limits.countFailure(allowances, () =>
          changeGroup(platform, userId, code, join, 'wrong_code').catch((error: unknown) => {
            if (error instanceof Refusal && error.code !== 'wrong_code') return error;
            throw error;
          })
        );
        if (turnedAway) throw turnedAway;
        return live.read(code, userId);
      })
  );

  api.post(
    '/groups/:code/again',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Make the next group of the same people, or join it if it is open',
        params,
        body: z.nullish(requests.repeatSchema),
        response,
      },
    },
    ({ userId, params: path, body }, reply) =>
      sendState(reply, async () => {
        await limits.spend(NEW_GROUPS, userId);
        return live.read(await spinAgain(platform, userId, codeIn(path), body ?? {}), userId);
      })
  );

  api.post(
    '/groups/:code/leave',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Leave a group, or decline an invitation to it',
        params,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, params: path }, reply) => {
      await changeGroup(platform, userId, codeIn(path), leave);
      return reply.code(204).send();
    }
  );
}
