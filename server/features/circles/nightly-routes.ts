import { requireInCircle } from '@meal-decider/core/circles/circle';
import { usualsSchema } from '@meal-decider/core/circles/requests';
import {
  circleUsualsSchema,
  tonightSchema,
  type CircleUsuals,
} from '@meal-decider/core/circles/state';
import { setUsuals } from '@meal-decider/core/circles/usuals';
import { counterpartIn } from '@meal-decider/core/groups/group';
import { groupListQuerySchema } from '@meal-decider/core/groups/requests';
import { resultListSchema } from '@meal-decider/core/groups/state';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { response as groupState, sendState } from '../groups/answers';
import { NEW_GROUPS } from '../groups/changes';
import { knownChoice } from '../groups/known-choice';
import { listCircleResults } from '../groups/list';
import { liveGroupsOf } from '../groups/live';
import { calendarOf } from './calendar';
import { changeCircle, startSpin } from './changes';
import { params } from './routes';
import { readOwnCircle } from './store';
import { tonightFor } from './tonight';
import { usualsInCircle } from './usuals';

const forMembers = { access: 'member' } as const;

/** What a circle's members do from one night to the next. */
export function nightlyRoutes(api: Api, platform: Platform): void {
  const { db, limits } = platform;
  const live = liveGroupsOf(platform);
  const usualsOf = async (userId: string, id: string): Promise<CircleUsuals> =>
    usualsInCircle(db, userId, (await readOwnCircle(db, userId, id)).circle);

  api.get(
    '/tonight',
    {
      config: { access: 'self' },
      schema: {
        summary: 'The spin that concerns you now, your usuals and your circles',
        description:
          'Ask again when `GET /sync` gives a `tonight` other than `hint`, or at `staleAt`.',
        response: { 200: tonightSchema },
      },
    },
    ({ userId }) => tonightFor(platform, userId)
  );

  api.post(
    '/circles/:id/spins',
    {
      config: forMembers,
      schema: {
        summary: 'A circle’s open spin, which you host if there was none',
        params,
        response: groupState,
      },
    },
    ({ userId, params: { id } }, reply) =>
      sendState(reply, async () => {
        await limits.spend(NEW_GROUPS, userId);
        return live.read(await startSpin(platform, userId, id), userId);
      })
  );

  api.get(
    '/circles/:id/results',
    {
      config: forMembers,
      schema: {
        summary: 'A circle’s results, newest first',
        params,
        querystring: groupListQuerySchema,
        response: { 200: resultListSchema },
      },
    },
    async ({ userId, params: { id }, query }) => {
      await readOwnCircle(db, userId, id);
      return listCircleResults(db, id, userId, query.cursor);
    }
  );

  api.get(
    '/circles/:id/usuals',
    {
      config: forMembers,
      schema: {
        summary: 'Your usuals in a circle, and its seats’',
        params,
        response: { 200: circleUsualsSchema },
      },
    },
    ({ userId, params: { id } }) => usualsOf(userId, id)
  );

  api.put(
    '/circles/:id/usuals',
    {
      config: forMembers,
      schema: {
        summary: 'Pin usuals, let one stand in, or share diets with a circle',
        params,
        body: usualsSchema,
        response: { 200: circleUsualsSchema },
      },
    },
    async ({ userId, params: { id }, body }) => {
      await changeCircle(platform, userId, id, async (circle, act, open, { trx }) => {
        requireInCircle(circle, userId);
        const pinned =
          body.usuals && (await Promise.all(body.usuals.map((usual) => knownChoice(trx, usual))));
        const member = setUsuals(circle, act, body, pinned);
        const row = open && counterpartIn(open, member);
        if (body.diets && row?.standing === 'joined') row.diets = member.diets;
      });
      return usualsOf(userId, id);
    }
  );

  api.get(
    '/circles/:id/calendar',
    {
      config: forMembers,
      schema: {
        summary: 'A circle’s schedule as a calendar file',
        params,
        response: { 200: { content: { 'text/calendar': { schema: z.string() } } } },
      },
    },
    async ({ userId, params: { id } }, reply) => {
      const file = calendarOf((await readOwnCircle(db, userId, id)).circle, platform.publicUrl);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="meal-decider.ics"')
        .send(file);
    }
  );
}
