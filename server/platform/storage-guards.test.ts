import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

import { FEATURES } from '../features';
import { serverForTest, storageForTest } from '../testing/fixtures';
import { runCommand, spawnServer } from '../testing/process';
import { ENGINE } from '../testing/storage';
import { diskStore } from './files/disk';
import { STORE_ID_KEY } from './files/identity';
import { filesPathIn, sqlitePathIn } from './platform';

test('a command that reads data refuses where there is none, and makes none', async () => {
  const { dataDir, env } = await storageForTest();
  expect(await runCommand(['deletions'], env)).toEqual({
    code: 1,
    output: expect.stringContaining('no Meal Decider data'),
  });
  expect(await readdir(dataDir)).toEqual([]);
});

test('a file store that is not the database’s is refused, until `resync` adopts it', async () => {
  const storage = await storageForTest();
  await (await serverForTest({ storage })).stop();
  await diskStore(filesPathIn(storage.dataDir)).put(STORE_ID_KEY, Buffer.from('other'), '');

  await expect(serverForTest({ storage })).rejects.toThrow('not the one that the database belongs');
  expect((await runCommand(['deletions', '--retry'], storage.env)).code).toBe(1);

  expect((await runCommand(['resync'], storage.env)).code).toBe(0);
  expect((await (await serverForTest({ storage })).get('/health')).status).toBe(200);
});

if (ENGINE === 'postgres')
  test('of two servers that share no files, one starts', async () => {
    const storage = await storageForTest();
    const outcomes = await Promise.allSettled(
      ['a', 'b'].map((name) =>
        serverForTest({ storage, env: { DATA_DIR: path.join(storage.dataDir, name) } })
      )
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

if (ENGINE === 'sqlite')
  describe('a SQLite folder', () => {
    test('takes one server, whose lock blocks no command and dies with it', async () => {
      const storage = await storageForTest();
      const first = await spawnServer(storage.env);
      onTestFinished(() => void first.stop('SIGKILL'));

      await expect(serverForTest({ storage })).rejects.toThrow('Another server');
      expect((await runCommand(['deletions'], storage.env)).code).toBe(0);
      expect((await first.get('/health')).status).toBe(200);

      await first.stop('SIGKILL');
      expect((await (await serverForTest({ storage })).get('/health')).status).toBe(200);
    });

    test('is copied before an upgrade, and the copy goes once that has succeeded', async () => {
      const storage = await storageForTest();
      const copy = `${sqlitePathIn(storage.dataDir)}.before-upgrade`;
      const released = await serverForTest({ storage });
      const { email } = await released.signUp();
      await released.stop();
      const upgrade = (up) =>
        serverForTest({
          storage,
          features: [...FEATURES, { name: 'next', migrations: [{ name: 'change', up }] }],
        });

      await expect(upgrade(() => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
      const saved = new Sqlite(copy, { readonly: true });
      expect(saved.prepare('select email from users').all()).toEqual([{ email }]);
      saved.close();

      await upgrade(async () => expect(existsSync(copy)).toBe(true));
      expect(existsSync(copy)).toBe(false);
    });
  });
