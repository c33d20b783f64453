import type { Act, Group } from '@meal-decider/core/groups/group';
import * as membership from '@meal-decider/core/groups/membership';
import * as picking from '@meal-decider/core/groups/picking';
import * as requests from '@meal-decider/core/groups/requests';
import * as z from 'zod';

import type { Trx } from '../../platform/database/tables';
import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { codeIn, params, response, sendState } from './answers';
import { changeGroup } from './changes';
import { knownChoice } from './known-choice';
import type { LiveGroups } from './live';

interface Move<Body> {
  summary: string;
  /** For the API's description. The rule enforces it. */
  access: 'member' | 'host';
  body?: z.core.$ZodType<Body>;
  rule(group: Group, act: Act, body: Body, trx: Trx): unknown;
}

/** What happens inside a lobby. Each route runs one rule and answers with the new state. */
export function lobbyRoutes(api: Api, platform: Platform, live: LiveGroups): void {
  function move<Body>(method: 'POST' | 'PUT', name: string, definition: Move<Body>): void {
    const { summary, access, body, rule } = definition;
    api.route({
      method,
      url: `/groups/:code/${name}`,
      config: { access },
      schema: { summary, params, response, ...(body && { body }) },
      handler: (request, reply) =>
        sendState(reply, async () => {
          const code = codeIn(request.params);
          await changeGroup(platform, request.userId, code, (group, act, trx) =>
            rule(group, act, request.body as Body, trx)
          );
          return live.read(code, request.userId);
        }),
    });
  }

  move('PUT', 'pick', {
    summary: 'Set your pick, or as host a seat’s',
    access: 'member',
    body: requests.pickRequestSchema,
    rule: async (group, act, request, trx) =>
      picking.pick(group, act, await knownChoice(trx, request), request.seatId),
  });
  move('POST', 'pass', {
    summary: 'Say that anything is fine, or as host say it for a seat',
    access: 'member',
    body: z.nullish(requests.passSchema),
    rule: (group, act, body) => picking.pass(group, act, body?.seatId),
  });
  move('POST', 'veto', {
    summary: 'Strike another’s pick',
    access: 'member',
    body: requests.namedPickSchema,
    rule: (group, act, { pickId }) => picking.veto(group, act, pickId),
  });
  move('PUT', 'diets', {
    summary: 'Share your diets with this group',
    access: 'member',
    body: requests.sharedDietsSchema,
    rule: (group, act, { diets }) => picking.shareDiets(group, act, diets),
  });
  move('POST', 'spin', { summary: 'Draw the winner', access: 'host', rule: picking.spin });
  move('POST', 'seats', {
    summary: 'Add someone who has no phone',
    access: 'host',
    body: requests.seatSchema,
    rule: (group, act, { name }) => membership.addSeat(group, act, name),
  });
  move('POST', 'remove', {
    summary: 'Remove a member, a seat or an invitation',
    access: 'host',
    body: requests.namedMemberSchema,
    rule: (group, act, { memberId }) => membership.removeMember(group, act, memberId),
  });
  move('PUT', 'host', {
    summary: 'Hand the group over',
    access: 'host',
    body: requests.namedMemberSchema,
    rule: (group, act, { memberId }) => membership.handOver(group, act, memberId),
  });
  move('PUT', 'lock', {
    summary: 'Lock or unlock the group',
    access: 'host',
    body: requests.lockSchema,
    rule: (group, act, { locked }) => membership.setLocked(group, act, locked),
  });
  move('POST', 'cancel', { summary: 'Cancel the group', access: 'host', rule: membership.cancel });
}
