import { pickerSchema } from '@meal-decider/core/circles/state';
import { Refusal } from '@meal-decider/core/common/refusal';
import { memberFor } from '@meal-decider/core/groups/group';
import { isHostReturning } from '@meal-decider/core/groups/hosting';
import { leave } from '@meal-decider/core/groups/membership';
import * as requests from '@meal-decider/core/groups/requests';
import { groupListSchema, resultListSchema } from '@meal-decider/core/groups/state';
import * as z from 'zod';

import { MINUTE } from '../../platform/durations';
import type { Api } from '../../platform/feature';
import { networkOf } from '../../platform/http/caller';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rate-limits';
import { spinAgain } from '../circles/changes';
import { pickerFor } from '../circles/usuals';
import { codeIn, params, response, sendState } from './answers';
import { changeGroup, createGroup, enter, NEW_GROUPS, noteHost } from './changes';
import { listGroups, listOwnResults } from './list';
import { liveGroupsOf, type Rendering } from './live';

const wrongCodes = { windowMs: 10 * MINUTE, message: 'Too many wrong codes.' };
const GUESSES_BY_ACCOUNT: RateLimit = { ...wrongCodes, name: 'group-code', max: 15 };
const GUESSES_BY_NETWORK: RateLimit = { ...wrongCodes, name: 'group-code-network', max: 150 };

/** Getting into a group, watching it, and getting out. */
export function entryRoutes(api: Api, platform: Platform): void {
  const { db, limits } = platform;
  const live = liveGroupsOf(platform);

  /** A host who is watching is not away. */
  async function noticingHost(userId: string, seen: Rendering): Promise<Rendering> {
    if (!isHostReturning(seen.group, userId, Date.now())) return seen;
    await changeGroup(platform, userId, seen.group.code, noteHost);
    return live.read(seen.group.code, userId);
  }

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
    '/groups/results',
    {
      config: { access: 'self' },
      schema: {
        summary: 'The results of the spins that you were in, newest first',
        querystring: requests.groupListQuerySchema,
        response: { 200: resultListSchema },
      },
    },
    ({ userId, query }) => listOwnResults(db, userId, query.cursor)
  );

  api.get(
    '/groups/:code/picker',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your usuals and the seats’ for this spin, and what these people picked before',
        params,
        response: { 200: pickerSchema },
      },
    },
    async ({ userId, params: path }) =>
      pickerFor(db, userId, (await live.read(codeIn(path), userId)).group)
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
      sendState(reply, async () => {
        const code = codeIn(path);
        const seen =
          after === undefined
            ? live.read(code, userId)
            : live.readAfter(code, userId, Number(after));
        return noticingHost(userId, await seen);
      })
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
        if (known && memberFor(known.group, userId)?.standing === 'joined')
          return noticingHost(userId, known);
        const allowances: [RateLimit, string][] = [
          [GUESSES_BY_ACCOUNT, userId],
          [GUESSES_BY_NETWORK, networkOf(request)],
        ];
        // Only a wrong code is a guess: trying a locked or full group again costs nothing.
        const turnedAway = await limits.countFailure(allowances, () =>
          changeGroup(platform, userId, code, enter, 'wrong_code').catch((error: unknown) => {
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
        summary: 'Open or join the same people’s next spin. A one-off’s people become a circle',
        params,
        body: z.nullish(requests.repeatSchema),
        response,
      },
    },
    ({ userId, params: path, body }, reply) =>
      sendState(reply, async () => {
        await limits.spend(NEW_GROUPS, userId);
        const next = await changeGroup(platform, userId, codeIn(path), (previous, act, work) =>
          spinAgain(previous, act, work, body ?? {})
        );
        return live.read(next, userId);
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
