import { expect, onTestFinished, test } from 'vitest';

import { lobbyOf } from './features/groups/testing/lobby';
import { serverForTest, storageForTest } from './testing/fixtures';
import { runCommand, spawnServer } from './testing/process';

test('SIGTERM answers held polls, and the next start carries on', async () => {
  const storage = await storageForTest();
  const server = await spawnServer(storage.env);
  onTestFinished(() => server.stop('SIGKILL'));
  const host = await server.signUp();
  const { at, state } = await lobbyOf([host], ['Tacos']);

  const held = host.get(`${at}?after=${state.version}`);
  for (let call = 0; call < 5; call += 1) await host.get(at);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await held).toMatchObject({ status: 200, body: { version: state.version } });

  const next = await serverForTest({ storage });
  expect((await next.as(host.token).get(at)).body.picks).toEqual(state.picks);
});

test('a wrong setting or a port in use stops the start with one plain line', async () => {
  const { url } = await serverForTest();
  const { env } = await storageForTest();
  expect(await runCommand(['serve'], { ...env, PORT: 'eighty' })).toEqual({
    code: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
  expect(await runCommand(['serve'], { ...env, PORT: new URL(url).port })).toEqual({
    code: 1,
    output: 'That port is in use. Set PORT to another.\n',
  });
});
