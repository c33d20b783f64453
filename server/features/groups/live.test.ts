import { HOLD_MS } from '@meal-decider/core/groups/limits';
import { afterEach, expect, it, vi } from 'vitest';

import type { Client } from '../../testing/client';
import { serverForTest, storageForTest } from '../../testing/fixtures';
import type { TestServer } from '../../testing/server';
import { ENGINE } from '../../testing/storage';
import { labelsOf, lobbyOf, memberIdOf, ok, signUpAll, verdictOf } from './testing/lobby';

afterEach(() => void vi.restoreAllMocks());

/** Starts a poll whose hold ends only when the test says so, and waits until it is held. */
async function holdPoll(server: TestServer, client: Client, path: string) {
  const schedule = globalThis.setTimeout;
  let endHold: (() => void) | undefined;
  const timers = vi.spyOn(globalThis, 'setTimeout').mockImplementation(((
    run: () => void,
    ms: number
  ) => {
    if (ms !== HOLD_MS) return schedule(run, ms);
    endHold = run;
  }) as typeof setTimeout);
  const answer = client.get(path);
  await vi.waitUntil(() => endHold);
  timers.mockRestore();
  await server.get('/health');
  return { answer, endHold: endHold! };
}

async function couple(server: TestServer) {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at, state } = await lobbyOf([sam, alex], ['Tacos', 'Sushi']);
  return { sam, alex, at, state, poll: `${at}?after=${state.version}` };
}

it('answers a held poll when the group changes, also through another server', async () => {
  const storage = await storageForTest();
  const server = await serverForTest({ storage });
  const other = ENGINE === 'postgres' ? await serverForTest({ storage }) : server;
  const { sam, alex, at, poll } = await couple(server);
  const { answer } = await holdPoll(other, other.as(alex.token), poll);
  const { resultPickId } = await ok(sam.post(`${at}/spin`));
  expect(await ok(answer)).toMatchObject({ status: 'spun', resultPickId });
});

it('answers with the same version when the hold ends, and at once to a caller who is behind', async () => {
  const server = await serverForTest();
  const { alex, at, state, poll } = await couple(server);
  const idle = await holdPoll(server, alex, poll);
  idle.endHold();
  expect((await ok(idle.answer)).version).toBe(state.version);

  const behind = await holdPoll(server, alex, `${at}?after=${state.version - 1}`);
  expect(labelsOf(await ok(behind.answer))).toEqual(['Tacos', 'Sushi']);
});

it('refuses the held poll of a member who is removed meanwhile', async () => {
  const server = await serverForTest();
  const { sam, alex, at, state, poll } = await couple(server);
  const { answer } = await holdPoll(server, alex, poll);
  await ok(sam.post(`${at}/remove`, { memberId: memberIdOf(state, alex) }));
  expect(verdictOf(await answer)).toBe('403 removed');
});

it('answers held polls as it stops, and has the group after a restart', async () => {
  const storage = await storageForTest();
  const server = await serverForTest({ storage });
  const { alex, at, state, poll } = await couple(server);
  const { answer } = await holdPoll(server, alex, poll);
  await server.stop();
  expect((await ok(answer)).version).toBe(state.version);

  const restarted = await serverForTest({ storage });
  expect((await ok(restarted.as(alex.token).get(at))).picks).toEqual(state.picks);
});
