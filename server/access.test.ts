import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { wheels } from '@meal-decider/core/wheel/collections';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { lobbyOf } from './features/groups/testing/lobby';
import { uploadPhoto } from './features/media/testing/pictures';
import { change } from './features/sync/testing/changes';
import { ACCESS_RULES } from './platform/http/access';
import { serverForFile } from './testing/fixtures';

const server = await serverForFile();
const document = (await server.get('/openapi.json')).body;
const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path: path.slice('/api'.length),
    access: operation['x-access'],
    bodyFields: Object.keys(
      operation.requestBody?.content['application/json']?.schema.properties ?? {}
    ),
  }))
);

/** In every text of the owner's that an unrelated account has no right to. */
const SECRET = 'privatesupper';
const OPEN = ['anyone', 'optional'];
const RESTRICTED = ['owner', 'follower', 'member', 'host'];

/** An owner with private things, and a call to the route that is aimed at them. */
async function aimAtOwner({ method, path, bodyFields }) {
  const [owner, friend] = [await server.signUp(), await server.signUp()];
  await owner.post('/sync', { changes: [change(wheels, { name: SECRET })] });
  const { at, state } = await lobbyOf([owner, friend], [SECRET, 'Soup'], {
    title: SECRET,
    oneVetoEach: true,
  });
  const photoUrl = await uploadPhoto(owner);
  const post = (await owner.post('/posts', { photoUrl, caption: SECRET })).body;

  const circle = (await owner.post('/circles', { name: SECRET, timeZone: 'UTC' })).body;

  const ids = { circles: circle.id, posts: post.id, places: SAMPLE_PLACES[0].id };
  const params = {
    code: state.code,
    handle: owner.user.handle,
    file: photoUrl.split('/').at(-1),
    id: ids[path.split('/')[1]],
  };
  const fields = {
    label: 'Pizza',
    name: 'Gran',
    diets: [],
    locked: true,
    weekdays: [1],
    time: '18:00',
    pickId: state.picks[0].id,
    memberId: state.members[1].id,
  };
  const address = path.replace(/\{(\w+)\}/g, (_, name) => params[name] ?? randomUUID());
  const body = bodyFields.length
    ? Object.fromEntries(bodyFields.map((name) => [name, fields[name]]))
    : undefined;

  const holdings = async () => [
    (await owner.get('/account')).body,
    (await owner.get('/sync')).body.changes,
    (await owner.get('/feed')).body.posts,
    (await owner.get(at)).body.version,
    (await owner.get(`/circles/${circle.id}`)).body,
  ];
  return { owner, holdings, callAs: (client) => client.call(method, address, body) };
}

test('the document lists the routes of every feature', () => {
  expect(routes.map(({ method, path }) => `${method} ${path}`)).toEqual(
    expect.arrayContaining(['POST /auth/login', 'GET /sync', 'POST /groups/{code}/spin'])
  );
});

describe.each(routes)('$method $path', (route) => {
  test(`keeps to its rule: ${route.access}`, async () => {
    expect(Object.keys(ACCESS_RULES)).toContain(route.access);
    const { owner, holdings, callAs } = await aimAtOwner(route);
    const before = await holdings();

    const stranger = await callAs(server);
    const forged = await callAs(server.as(`${owner.id}.${'A'.repeat(43)}`));
    const other = await callAs(await server.signUp());
    expect(stranger.status === 401).toBe(!OPEN.includes(route.access));
    expect(forged.status === 401).toBe(route.access !== 'anyone');
    // A 400 here means that the route needs a value which `aimAtOwner` does not know yet.
    if (RESTRICTED.includes(route.access)) expect([403, 404]).toContain(other.status);

    // A group's code is its key, so joining is the one way in.
    const isJoining = route.path === '/groups/{code}/join';
    for (const { status, body } of [stranger, forged, other]) {
      const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      expect(status).toBeLessThan(500);
      expect(text).not.toContain(owner.email);
      if (!isJoining) expect(text).not.toContain(SECRET);
    }
    if (!isJoining) expect(await holdings()).toEqual(before);
  });
});
