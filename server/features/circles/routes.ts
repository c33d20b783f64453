import * as membership from '@meal-decider/core/circles/membership';
import * as requests from '@meal-decider/core/circles/requests';
import { editCircle, setSchedule } from '@meal-decider/core/circles/schedule';
import { circleListSchema, circleStateSchema } from '@meal-decider/core/circles/state';
import type { CircleState } from '@meal-decider/core/circles/state';
import { namedMemberSchema, seatSchema } from '@meal-decider/core/groups/requests';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { changeCircle, createCircle, joinByLink, type CircleRule } from './changes';
import { circlesOf, readOwnCircle } from './store';
import { showCircle } from './tonight';

/** What is not an id names no circle, and is refused like any id that names none. */
export const params = z.object({
  id: z.string().transform((id) => (z.uuid().safeParse(id).success ? id : '')),
});
const response = { 200: circleStateSchema };

interface Change<Body> {
  summary: string;
  /** For the API's description. The rule enforces it. */
  access: 'member' | 'owner';
  body?: z.core.$ZodType<Body>;
  /** Set when the caller is no longer in the circle afterwards. */
  parts?: true;
  rule(body: Body): CircleRule;
}

/** Who is in a circle, and how it is set up. Each change answers with the circle. */
export function circleRoutes(api: Api, platform: Platform): void {
  const { db } = platform;
  const show = async (userId: string, id: string): Promise<CircleState> =>
    showCircle(platform, userId, await readOwnCircle(db, userId, id));

  function change<Body>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    definition: Change<Body>
  ): void {
    const { summary, access, body, parts, rule } = definition;
    api.route({
      method,
      url: `/circles/:id${path}`,
      config: { access },
      schema: {
        summary,
        params,
        response: parts ? { 204: z.undefined() } : response,
        ...(body && { body }),
      },
      async handler({ userId, params: { id }, body: sent }, reply) {
        await changeCircle(platform, userId, id, rule(sent as Body));
        return parts ? reply.code(204).send() : show(userId, id);
      },
    });
  }

  api.get(
    '/circles',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Your circles, the latest used first',
        response: { 200: circleListSchema },
      },
    },
    async ({ userId }) => ({
      circles: (await circlesOf(db, userId)).map((loaded) => showCircle(platform, userId, loaded)),
    })
  );
  api.post(
    '/circles',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Make a circle and own it', body: requests.newCircleSchema, response },
    },
    async ({ userId, body }) => show(userId, await createCircle(platform, userId, body))
  );
  api.post(
    '/circles/join',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Join a circle by its link', body: requests.joinCircleSchema, response },
    },
    async ({ userId, body }) => show(userId, await joinByLink(platform, userId, body.inviteUrl))
  );
  api.get(
    '/circles/:id',
    { config: { access: 'member' }, schema: { summary: 'A circle', params, response } },
    ({ userId, params: { id } }) => show(userId, id)
  );

  change('PATCH', '', {
    summary: 'Change a circle’s name, time zone or house rules',
    access: 'owner',
    body: requests.circleChangeSchema,
    rule: (body) => (circle, act, open) => editCircle(circle, act, body, open),
  });
  change('PUT', '/schedule', {
    summary: 'Set or resume the schedule, and host its spins',
    access: 'member',
    body: requests.scheduleSchema,
    rule: (body) => (circle, act, open) => setSchedule(circle, act, body, open),
  });
  change('DELETE', '/schedule', {
    summary: 'Stop the schedule',
    access: 'member',
    rule: () => (circle, act, open) => setSchedule(circle, act, null, open),
  });
  change('POST', '/seats', {
    summary: 'Add someone who has no phone to a circle',
    access: 'member',
    body: seatSchema,
    rule:
      ({ name }) =>
      (circle, act, _open, work) =>
        membership.seatInCircle(circle, act, name, work.accountNames(circle.members)),
  });
  change('POST', '/remove', {
    summary: 'Remove someone from a circle. Removing an account also resets the link',
    access: 'owner',
    body: namedMemberSchema,
    rule:
      ({ memberId }) =>
      (circle, act) =>
        membership.removeFromCircle(circle, act, memberId),
  });
  change('POST', '/reset-link', {
    summary: 'Replace a circle’s link',
    access: 'owner',
    rule: () => membership.resetLink,
  });
  change('PUT', '/owner', {
    summary: 'Hand a circle over',
    access: 'owner',
    body: namedMemberSchema,
    rule:
      ({ memberId }) =>
      (circle, act) =>
        membership.handCircleOver(circle, act, memberId),
  });
  change('POST', '/leave', {
    summary: 'Leave a circle',
    access: 'member',
    parts: true,
    rule: () => membership.leaveCircle,
  });
  change('DELETE', '', {
    summary: 'Delete a circle, and cancel its open spin',
    access: 'owner',
    parts: true,
    rule: () => membership.deleteCircle,
  });

  api.delete(
    '/circles/:id/removed/:userId',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Let someone who was removed join by the link again',
        params: params.extend({ userId: z.string() }),
        response,
      },
    },
    async ({ userId, params: path }) => {
      await changeCircle(platform, userId, path.id, (circle, act) =>
        membership.letBack(circle, act, path.userId)
      );
      return show(userId, path.id);
    }
  );
}
