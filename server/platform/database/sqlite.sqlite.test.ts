import Sqlite from 'better-sqlite3';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { serverForFile } from '../../testing/fixtures';

const server = await serverForFile();
const file = server.platform.sqlite!;

/** Starts a write, and shows that it waits while a read is answered. */
async function startBlockedWrite(account) {
  const write = account.patch('/account', { displayName: 'After' });
  expect(await Promise.race([write, sleep(200, 'waiting')])).toBe('waiting');
  expect((await account.get('/account')).body.displayName).toBe('Before');
  return { write };
}

test('while writes are paused, reads go on and the file can be vacuumed', async () => {
  const account = await server.signUp({ displayName: 'Before' });
  const { write } = await file.withWritesPaused(async () => {
    const blocked = await startBlockedWrite(account);
    const other = new Sqlite(file.path);
    expect(other.exec('vacuum').pragma('wal_checkpoint(truncate)')).toEqual([
      { busy: 0, log: 0, checkpointed: 0 },
    ]);
    other.close();
    return blocked;
  });
  expect((await write).body.displayName).toBe('After');
});

test('a lock held by an admin command delays writes and nothing else', async () => {
  const account = await server.signUp({ displayName: 'Before' });
  const other = new Sqlite(file.path).exec('begin immediate');
  const { write } = await startBlockedWrite(account);
  other.exec('commit').close();
  expect((await write).body.displayName).toBe('After');
});
