import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { cableTo } from '../testing/cable';
import { serverForTest, storageForTest } from '../testing/fixtures';
import { gate } from '../testing/gate';

async function setUp() {
  const storage = await storageForTest();
  const cable = await cableTo(storage.env.DATABASE_URL);
  onTestFinished(cable.remove);
  const server = await serverForTest({ storage, env: { DATABASE_URL: cable.url } });
  return { storage, cable, server, account: await server.signUp({ displayName: 'Before' }) };
}

test('an outage gives 503 and signs nobody out, and the server recovers by itself', async () => {
  const { storage, cable, server, account } = await setUp();
  const heard = vi.fn();
  server.platform.events.subscribe('dinner', heard);

  cable.cut();
  for (const answer of [
    await server.get('/health'),
    await account.get('/account'),
    await account.patch('/account', { displayName: 'Lost' }),
  ]) {
    expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }

  cable.mend();
  expect((await account.get('/account')).body.displayName).toBe('Before');
  // First for whatever was missed, and then for what another server does.
  await expect.poll(() => heard.mock.calls.length).toBe(1);
  const other = await serverForTest({ storage });
  await other.platform.events.publish(other.db, 'dinner');
  await expect.poll(() => heard.mock.calls.length).toBe(2);
});

test('a transaction that is cut off leaves nothing behind', async () => {
  const { cable, server, account } = await setUp();
  const held = gate();
  const write = server.platform.writeAs(account.id, async (trx) => {
    await trx.updateTable('users').set({ display_name: 'Half' }).execute();
    await held.pass();
  });
  await held.reached;
  cable.mend();
  held.open();
  await expect(write).rejects.toThrow();
  await expect
    .poll(async () => (await account.patch('/account', {})).body.displayName)
    .toBe('Before');
});

test('a database that stops answering gives 503 too', async () => {
  const { cable, account } = await setUp();
  cable.freeze();
  expect((await account.get('/account')).status).toBe(503);
  cable.mend();
  await expect.poll(async () => (await account.get('/account')).status).toBe(200);
});

test('a server that freezes with a row locked delays that account alone, and not for long', async () => {
  const { storage, server, account } = await setUp();
  const other = await serverForTest({ storage });
  const bystander = await other.signUp();
  const frozen = gate();
  const write = server.platform.writeAs(account.id, frozen.pass);
  await frozen.reached;
  const rename = () => other.as(account.token).patch('/account', { displayName: 'After' });

  expect(await rename()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await bystander.patch('/account', { displayName: 'Fine' })).status).toBe(200);
  const { rows } = await sql`
    select current_setting('statement_timeout') as statement,
      current_setting('idle_in_transaction_session_timeout') as idle`.execute(other.db);
  expect(rows).toEqual([{ statement: '9s', idle: '10s' }]);
  await expect.poll(async () => (await rename()).status).toBe(200);

  frozen.open();
  await expect(write).rejects.toThrow();
});
