import { seatInSpin } from '@meal-decider/core/circles/spins';
import { membersWho, type Act, type Group } from '@meal-decider/core/groups/group';
import { handOver, takeOver } from '@meal-decider/core/groups/hosting';
import * as membership from '@meal-decider/core/groups/membership';
import * as picking from '@meal-decider/core/groups/picking';
import * as requests from '@meal-decider/core/groups/requests';
import { setTimer } from '@meal-decider/core/groups/timer';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { codeIn, params, response, sendState } from './answers';
import { changeGroup } from './changes';
import { knownChoice, surpriseDishes } from './known-choice';
import { liveGroupsOf } from './live';
import type { UnitOfWork } from './unit-of-work';

interface Move<Body> {
  summary: string;
  /** For the API's description. The rule enforces it. */
  access: 'member' | 'host';
  body?: z.core.$ZodType<Body>;
  rule(group: Group, act: Act, body: Body, work: UnitOfWork): unknown;
}

/** What happens inside a lobby. Each route runs one rule and answers with the new state. */
export function lobbyRoutes(api: Api, platform: Platform): void {
  const live = liveGroupsOf(platform);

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
          await changeGroup(platform, request.userId, code, (group, act, work) =>
            rule(group, act, request.body as Body, work)
          );
          return live.read(code, request.userId);
        }),
    });
  }

  move('PUT', 'pick', {
    summary: 'Set your pick, or as host that of someone at your phone',
    access: 'member',
    body: requests.pickRequestSchema,
    rule: async (group, act, request, { trx }) =>
      picking.pick(group, act, await knownChoice(trx, request), request),
  });
  move('POST', 'surprise', {
    summary: 'Pick a recipe by chance, among those that suit the shared diets',
    access: 'member',
    body: z.nullish(requests.passSchema),
    rule: (group, act, body) => picking.surprise(group, act, surpriseDishes(), body ?? {}),
  });
  move('POST', 'pass', {
    summary: 'Say that anything is fine, or as host say it for someone at your phone',
    access: 'member',
    body: z.nullish(requests.passSchema),
    rule: (group, act, body) => picking.pass(group, act, body ?? {}),
  });
  move('POST', 'veto', {
    summary: 'Strike another’s pick',
    access: 'member',
    body: requests.namedPickSchema,
    rule: (group, act, { pickId }) => picking.veto(group, act, pickId),
  });
  move('PUT', 'diets', {
    summary: 'Share your diets, or a seat’s, with this group',
    access: 'member',
    body: requests.sharedDietsSchema,
    rule: (group, act, { diets, seatId }) => picking.shareDiets(group, act, diets, seatId),
  });
  move('POST', 'spin', { summary: 'Draw the winner', access: 'host', rule: picking.spin });
  move('POST', 'go-with', {
    summary: 'Take the only pick as the result, with no wheel and no win',
    access: 'host',
    body: requests.namedPickSchema,
    rule: (group, act, { pickId }) => picking.goWith(group, act, pickId),
  });
  move('PUT', 'timer', {
    summary: 'Have the server spin at a time, when everyone has picked, or both',
    access: 'host',
    body: requests.timerSchema,
    rule: setTimer,
  });
  move('POST', 'take-over', {
    summary: 'Host a circle’s spin in place of a host who is away',
    access: 'member',
    rule: takeOver,
  });
  move('POST', 'seats', {
    summary: 'Add someone who has no phone',
    access: 'host',
    body: requests.seatSchema,
    rule(group, act, request, work) {
      const circle = work.circleOf(group);
      const names = work.accountNames([
        ...membersWho(group, 'joined', 'invited'),
        ...(circle?.members ?? []),
      ]);
      if (circle) seatInSpin(group, circle, act, request, names);
      else membership.addSeat(group, act, request.name, names);
    },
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
    rule: (group, act, { memberId }) => handOver(group, act, memberId),
  });
  move('PUT', 'lock', {
    summary: 'Lock or unlock the group',
    access: 'host',
    body: requests.lockSchema,
    rule: (group, act, { locked }) => membership.setLocked(group, act, locked),
  });
  move('POST', 'cancel', { summary: 'Cancel the group', access: 'host', rule: membership.cancel });
}
