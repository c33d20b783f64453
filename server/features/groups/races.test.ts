import { afterAll, expect, it } from 'vitest';

import { startServer } from '../../testing/server';
import { createStorage, ENGINE } from '../../testing/storage';
import { labelsOf, lobbyOf, ok, signUpAll, verdictOf } from './testing/lobby';

// On PostgreSQL the contenders take turns between two servers.
const storage = await createStorage();
const server = await startServer({ storage });
const second = ENGINE === 'postgres' ? await startServer({ storage }) : server;
afterAll(async () => {
  await Promise.all([server.stop(), second.stop()]);
  await storage.remove();
});
const via = (turn: number, { token }: { token: string }) => (turn % 2 ? second : server).as(token);

const crowd = await signUpAll(server, ...Array.from({ length: 26 }, (_, n) => `Colleague ${n}`));
const [host] = crowd;
const meals = (count: number) => Array.from({ length: count }, (_, n) => `Meal ${n}`);

it('gives ten simultaneous spins one result', async () => {
  const { at, state } = await lobbyOf(crowd.slice(0, 12), meals(12));
  const spins = await Promise.all(
    Array.from({ length: 10 }, (_, turn) => ok(via(turn, host).post(`${at}/spin`)))
  );
  const results = spins.map(({ resultPickId, revealAt, version }) => ({
    resultPickId,
    revealAt,
    version,
  }));
  expect(results).toEqual(Array(10).fill({ ...results[0], version: state.version + 1 }));
  expect(results[0].resultPickId).not.toBeNull();
});

it('puts a pick that changes during the spin on the wheel, or refuses it', async () => {
  const members = crowd.slice(0, 9);
  const { at } = await lobbyOf(members, meals(9));
  const change = (n: number) => via(n, members[n]).put(`${at}/pick`, { label: `Changed ${n}` });
  const early = [1, 2, 3, 4].map(change);
  const spinning = ok(host.post(`${at}/spin`));
  const changes = await Promise.all([...early, ...[5, 6, 7, 8].map(change)]);

  const expected = changes.map((answer, index) => {
    expect(['200', '409 already_spun']).toContain(verdictOf(answer));
    return `${answer.status === 200 ? 'Changed' : 'Meal'} ${index + 1}`;
  });
  const spun = await spinning;
  expect(labelsOf(spun)).toEqual(['Meal 0', ...expected]);
  expect(spun.picks.map(({ id }) => id)).toContain(spun.resultPickId);
  expect((await ok(via(1, host).get(at))).picks).toEqual(spun.picks);
});

it('seats 20 when 25 join at once', async () => {
  const { at } = await lobbyOf([host]);
  const joins = await Promise.all(
    crowd.slice(1).map((guest, n) => via(n, guest).post(`${at}/join`))
  );
  expect(joins.map(verdictOf).sort()).toEqual([
    ...Array(19).fill('200'),
    ...Array(6).fill('409 group_full'),
  ]);
  expect((await ok(host.get(at))).members).toHaveLength(20);
});

it('gives a spin that is retried after a timeout the first result', async () => {
  const [, guest] = crowd;
  const { at, state } = await lobbyOf(crowd.slice(0, 12), meals(12));
  const timeout = new AbortController();
  // The caller gives up as the spin commits, before its answer can be sent.
  const stop = server.platform.events.subscribe(`group:${state.code}`, () => timeout.abort());
  const lost = fetch(`${server.url}/api${at}/spin`, {
    method: 'POST',
    headers: { authorization: `Bearer ${host.token}` },
    signal: timeout.signal,
  });
  await expect(lost).rejects.toThrow('aborted');
  stop();

  const { resultPickId, revealAt, version, status } = await ok(guest.get(at));
  expect(status).toBe('spun');
  expect(await ok(via(1, host).post(`${at}/spin`))).toMatchObject({
    resultPickId,
    revealAt,
    version,
  });
});

it('spends one veto when a member sends two at once', async () => {
  const { at, state } = await lobbyOf(crowd.slice(0, 3), meals(3), { oneVetoEach: true });
  const vetoes = await Promise.all(
    [1, 2].map((n) => via(n, host).post(`${at}/veto`, { pickId: state.picks[n].id }))
  );
  expect(vetoes.map(verdictOf).sort()).toEqual(['200', '409 veto_spent']);
});

it('brings a whole table that taps “Same people again” into one lobby', async () => {
  const table = crowd.slice(0, 6);
  const { at } = await lobbyOf(table, meals(2));
  await ok(host.post(`${at}/spin`));
  const nexts = await Promise.all(table.map((eater, n) => ok(via(n, eater).post(`${at}/again`))));
  expect(new Set(nexts.map(({ code }) => code)).size).toBe(1);
  expect((await ok(host.get(`/groups/${nexts[0].code}`))).members).toHaveLength(6);
});
