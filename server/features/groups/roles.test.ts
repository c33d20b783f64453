import type { GroupState } from '@meal-decider/core/groups/state';
import { expect, it } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { lobbyOf, memberIdOf, ok, signUpAll, verdictOf } from './testing/lobby';

const server = await serverForFile();
const [host, member, removed, stranger, other] = await signUpAll(
  server,
  ...['Host', 'Member', 'Removed', 'Stranger', 'Other']
);
const ROLES = { host, member, removed, stranger };

const FOR_MEMBERS = ['200', '200', '403 removed', '404 not_a_member'];
const FOR_HOST = ['200', '403 host_only', '403 removed', '404 not_a_member'];
const seatId = ({ members }: GroupState) => members.find(({ seatedBy }) => seatedBy)!.id;
const otherId = (state: GroupState) => ({ memberId: memberIdOf(state, other) });

const ACTIONS: [string, string[], ((state: GroupState) => unknown)?][] = [
  ['GET ', FOR_MEMBERS],
  ['GET ?after=0', FOR_MEMBERS],
  ['GET /picker', FOR_MEMBERS],
  ['POST /join', ['200', '200', '403 removed', '200']],
  ['PUT /pick', FOR_MEMBERS, () => ({ label: 'Soup' })],
  ['PUT /pick?seat', FOR_HOST, (state) => ({ label: 'Soup', seatId: seatId(state) })],
  [
    'PUT /pick?other',
    ['409 own_answer', ...FOR_HOST.slice(1)],
    (state) => ({ label: 'Soup', forMemberId: memberIdOf(state, other) }),
  ],
  ['POST /surprise', FOR_MEMBERS],
  ['POST /pass', FOR_MEMBERS],
  ['POST /pass?seat', FOR_HOST, (state) => ({ seatId: seatId(state) })],
  ['POST /veto', FOR_MEMBERS, ({ picks }) => ({ pickId: picks[2].id })],
  ['PUT /diets', FOR_MEMBERS, () => ({ diets: ['vegan'] })],
  ['POST /leave', ['204', '204', '403 removed', '404 not_a_member']],
  ['POST /again', FOR_MEMBERS],
  ['POST /spin', FOR_HOST],
  [
    'POST /go-with',
    ['409 not_the_only_pick', ...FOR_HOST.slice(1)],
    ({ picks }) => ({ pickId: picks[0].id }),
  ],
  ['PUT /timer', FOR_HOST, () => ({ whenAllPicked: true })],
  ['POST /take-over', ['200', '403 only_in_circles', ...FOR_MEMBERS.slice(2)]],
  ['POST /seats', FOR_HOST, () => ({ name: 'Grandpa' })],
  ['POST /remove', FOR_HOST, otherId],
  ['PUT /host', FOR_HOST, otherId],
  ['PUT /lock', FOR_HOST, () => ({ locked: true })],
  ['POST /cancel', FOR_HOST],
];

async function freshLobby() {
  const everyone = [host, member, other, removed];
  const { at, state } = await lobbyOf(everyone, ['Tacos', 'Sushi', 'Dal'], { oneVetoEach: true });
  await ok(host.post(`${at}/remove`, { memberId: memberIdOf(state, removed) }));
  return { at, state: await ok(host.post(`${at}/seats`, { name: 'Nana' })) };
}

it.each(ACTIONS)(
  '%s as host, member, removed member and stranger',
  async (call, expected, body) => {
    const [method, path] = call.split(' ');
    const verdicts = [];
    for (const caller of Object.values(ROLES)) {
      const { at, state } = await freshLobby();
      const before = path === '/again' ? await ok(host.post(`${at}/spin`)) : state;
      const answer = await caller.call(method, at + path, body?.(state));
      verdicts.push(verdictOf(answer));
      if (answer.status < 400) continue;
      expect((await ok(host.get(at))).version).toBe(before.version);
      expect((await server.call(method, at + path, body?.(state))).status).toBe(401);
    }
    expect(verdicts).toEqual(expected);
  }
);

it('has a row above for every route of a group', async () => {
  const routes = Object.entries((await server.get('/openapi.json')).body.paths)
    .filter(([path]) => path.startsWith('/api/groups/{code}'))
    .flatMap(([path, methods]) =>
      Object.keys(methods!).map((method) => `${method.toUpperCase()} ${path.split('}')[1]}`)
    );
  expect(new Set(routes)).toEqual(new Set(ACTIONS.map(([call]) => call.split('?')[0])));
});

it('does not tell a stranger whether a group exists', async () => {
  const { at } = await freshLobby();
  expect((await stranger.get(at)).body).toEqual((await stranger.get('/groups/000000')).body);
});
