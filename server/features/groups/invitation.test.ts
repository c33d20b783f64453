import { expect, it } from 'vitest';

import { DAY, HOUR } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { spinInvitation } from './invitation';
import { lobbyOf, ok, signUpAll } from './testing/lobby';

const server = await serverForFile({ runJobs: false });

it('shows a spin to its key alone, and its result for a day', async () => {
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const { at, state } = await lobbyOf([sam, alex], ['Dal', 'Dal']);
  const other = await lobbyOf([sam]);
  const keyOf = ({ inviteUrl }) => new URL(inviteUrl).searchParams.get('key')!;
  const shown = (key = keyOf(state)) => spinInvitation(server.db, state.code, key);
  expect(await shown()).toEqual({
    title: 'Friday dinner',
    inviter: 'Sam',
    people: 2,
    spinAt: null,
    result: null,
  });
  expect([await shown(''), await shown(keyOf(other.state))]).toEqual([undefined, undefined]);

  await ok(sam.put(`${at}/lock`, { locked: true }));
  expect(await shown()).toBeUndefined();
  await ok(sam.put(`${at}/lock`, { locked: false }));
  await ok(sam.post(`${other.at}/cancel`));
  expect(await spinInvitation(server.db, other.state.code, keyOf(other.state))).toBeUndefined();

  skipAhead(20 * HOUR);
  await ok(sam.post(`${at}/spin`));
  skipAhead(DAY - HOUR);
  expect((await shown())?.result?.choice.label).toBe('Dal');
  skipAhead(2 * HOUR);
  expect(await shown()).toBeUndefined();
});
