import { afterEach, describe, expect, test, vi } from 'vitest';

import { DAY } from '../../platform/durations';
import { skipAhead } from '../../testing/clock';
import { serverForFile } from '../../testing/fixtures';
import { gate } from '../../testing/gate';
import { outboxOf } from '../../testing/mail';
import { ENGINE } from '../../testing/storage';
import { fetchPhoto, plainPicture, sendPhoto } from '../media/testing/pictures';
import { newReceiptId } from './hide';
import {
  detailsMarked,
  expectOnlyLedgerKnows,
  FINAL_STATUS,
  leave,
  newMarker,
  receiptOf,
  runJobsNow,
  signUpLeaver,
  wheelsNamed,
} from './testing/leaver';

const server = await serverForFile({ runJobs: false });
const { platform, db } = server;

afterEach(() => vi.restoreAllMocks());

describe('asking', () => {
  test('a wrong or missing password deletes nothing and signs nobody out', async () => {
    const ana = await server.signUp();
    const receiptId = newReceiptId();
    const wrong = await ana.delete('/account', { password: 'not the password', receiptId });
    expect(wrong).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
    for (const body of [{}, undefined]) {
      expect((await ana.delete('/account', body)).body.message).toContain('password or a');
    }
    expect((await ana.get('/account')).status).toBe(200);
    expect((await server.get(`/deletions/${receiptId}`)).status).toBe(404);
  });

  test('a mailed code confirms it, however it is spaced, and another’s code does not', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    await server.post('/auth/magic-link', { email: ana.email, purpose: 'confirm' });
    const [{ code }] = await outboxOf(server.dataDir, ana.email);

    expect((await ben.delete('/account', { code })).status).toBe(403);
    const spaced = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    expect((await ana.delete('/account', { code: spaced })).status).toBe(202);
  });

  test('of two requests at once, one is taken and the other finds the account gone', async () => {
    const ana = await server.signUp();
    const ids = [newReceiptId(), newReceiptId()];
    const answers = await Promise.all(
      ids.map((receiptId) => ana.delete('/account', { password: ana.password, receiptId }))
    );
    expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([
      202,
      'account_deleted',
    ]);
    const receipts = await Promise.all(ids.map((id) => server.get(`/deletions/${id}`)));
    expect(receipts.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('a receipt id that is taken is refused, and nothing is deleted', async () => {
    const receiptId = await leave(await server.signUp());
    const ben = await server.signUp();
    expect((await ben.delete('/account', { password: ben.password, receiptId })).status).toBe(409);
    expect((await ben.get('/account')).status).toBe(200);
  });
});

describe('within the request', () => {
  test('sign-ins, pending links and photo addresses end', async () => {
    const ana = await signUpLeaver(server);
    const { email, password } = ana;
    const otherDevice = server.as(
      (await server.post('/auth/login', { email, password })).body.token
    );
    await server.post('/auth/magic-link', { email });
    const [{ token }] = await outboxOf(server.dataDir, email);

    const receiptId = await leave(ana);

    expect(await receiptOf(server, receiptId)).toMatchObject({ status: 'hidden', erasedAt: null });
    for (const device of [ana, otherDevice]) {
      const answer = await device.get('/sync');
      expect(answer).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
    }
    expect((await server.post('/auth/verify', { token })).body.token).toBeUndefined();
    expect((await server.post('/auth/login', { email, password })).body.token).toBeUndefined();
    expect((await fetchPhoto(server, ana.photos[0])).status).toBe(404);
  });

  test('the address and handle are free, and the new account is empty and unharmed', async () => {
    const old = await signUpLeaver(server);
    await leave(old);
    const again = await server.post('/auth/register', {
      ...detailsMarked(old.marker),
      password: 'another password',
    });
    const fresh = server.as(again.body.token);
    expect(again.body.user).toMatchObject({ handle: old.marker, email: old.email });
    expect((await fresh.get('/sync')).body.changes).toEqual([]);
    await fresh.post('/sync', wheelsNamed('Fresh start', 1));
    await server.post('/auth/magic-link', { email: old.email });

    await runJobsNow(server);

    expect((await fresh.get('/sync')).body.changes).toMatchObject([
      { data: { name: 'Fresh start' } },
    ]);
    expect(await outboxOf(server.dataDir, old.email)).toHaveLength(1);
    expect((await old.get('/account')).body.code).toBe('account_deleted');
  });

  test('an upload in flight leaves nothing behind', async () => {
    const ana = await signUpLeaver(server);
    const slowStore = gate();
    const put = platform.files.put;
    vi.spyOn(platform.files, 'put').mockImplementationOnce(async (...file) => {
      await slowStore.pass();
      return put(...file);
    });
    const upload = sendPhoto(ana, await plainPicture().jpeg().toBuffer());
    await slowStore.reached;

    const receiptId = await leave(ana);
    const erasing = runJobsNow(server);
    const photosLeft = db.selectFrom('photos').select('state').where('owner_id', '=', ana.id);
    await expect.poll(() => photosLeft.execute()).toEqual([{ state: 'storing' }]);
    expect((await receiptOf(server, receiptId)).status).toBe('hidden');
    slowStore.open();

    expect((await upload).body.code).toBe('account_deleted');
    await erasing;
    await expectOnlyLedgerKnows(server, ana);
  });

  test('a write in flight is refused', async () => {
    const ana = await signUpLeaver(server);
    const slowRequest = gate();
    const find = platform.sessions.find.bind(platform.sessions);
    vi.spyOn(platform.sessions, 'find').mockImplementationOnce(async (token) => {
      const session = await find(token);
      await slowRequest.pass();
      return session;
    });
    const write = ana.post('/sync', wheelsNamed(ana.marker, 3));
    await slowRequest.reached;

    await leave(ana);
    await runJobsNow(server);
    slowRequest.open();

    expect((await write).body.code).toBe('account_deleted');
    await expectOnlyLedgerKnows(server, ana);
  });
});

describe('other people’s groups', () => {
  async function lobby() {
    const [host, ben, cleo] = [
      await signUpLeaver(server),
      await server.signUp(),
      await server.signUp(),
    ];
    const { code } = (await host.post('/groups', { title: `${host.marker} night` })).body;
    const at = `/groups/${code}`;
    for (const guest of [ben, cleo]) await guest.post(`${at}/join`);
    await host.put(`${at}/pick`, { label: `Stew ${host.marker}` });
    return { host, ben, cleo, at };
  }

  test('a host mid-lobby is replaced at once, and the others still spin', async () => {
    const { host, ben, cleo, at } = await lobby();
    await ben.put(`${at}/pick`, { label: 'Tacos' });
    await cleo.put(`${at}/pick`, { label: 'Sushi' });

    await leave(host);

    const state = (await cleo.get(at)).body;
    expect(state).toMatchObject({
      hostId: ben.id,
      picks: [{ label: 'Tacos' }, { label: 'Sushi' }],
    });
    expect(JSON.stringify(state)).not.toMatch(new RegExp(`${host.marker}|${host.id}`));
    await runJobsNow(server);
    expect((await ben.post(`${at}/spin`)).body.status).toBe('spun');
    await expectOnlyLedgerKnows(server, host);
  });

  test('a winner’s result stays, without their name or words', async () => {
    const { host, ben, at } = await lobby();
    const { members } = (await host.post(`${at}/seats`, { name: `Gran ${host.marker}` })).body;
    await host.put(`${at}/pick`, { label: `Pie ${host.marker}`, seatId: members.at(-1).id });
    const { resultPickId } = (await host.post(`${at}/spin`)).body;

    await leave(host);
    const hidden = (await ben.get(at)).body;
    await runJobsNow(server);

    for (const state of [hidden, (await ben.get(at)).body]) {
      expect(state).toMatchObject({ status: 'spun', resultPickId });
      expect(state.picks.map(({ id }) => id)).toContain(resultPickId);
      expect(JSON.stringify(state)).toMatch(/former member/i);
      expect(JSON.stringify(state)).not.toMatch(new RegExp(`${host.marker}|${host.id}`));
    }
    await expectOnlyLedgerKnows(server, host);
  });
});

describe('afterwards', () => {
  test('an empty account is erased too', async () => {
    const marker = newMarker();
    const ana = await server.signUp(detailsMarked(marker));
    const receiptId = await leave(ana);
    await runJobsNow(server);
    expect(await receiptOf(server, receiptId)).toMatchObject({ status: FINAL_STATUS, photos: 0 });
    await expectOnlyLedgerKnows(server, { ...ana, marker });
  });

  test('the receipt shows each step, and expires; a device is told years later', async () => {
    const ana = await signUpLeaver(server, 230);
    const { erased } = (await ana.get('/account/deletion-preview')).body;
    expect(erased.filter(({ key }) => ['photos', 'wheels'].includes(key))).toMatchObject([
      { key: 'photos', label: 'Photos', count: 2, part: 'account' },
      { key: 'wheels', label: 'Wheels', count: 230, inWords: '230 wheels', part: 'wheels' },
    ]);
    const receiptId = await leave(ana);
    await runJobsNow(server);

    const receipt = await receiptOf(server, receiptId);
    expect(receipt).toMatchObject({ status: FINAL_STATUS, photos: 2, wipes: ENGINE === 'sqlite' });
    expect(receipt.records + receipt.photos).toBe(
      erased.reduce((sum, { count }) => sum + count, 0)
    );
    const times = [receipt.hiddenAt, receipt.photosErasedAt, receipt.erasedAt].map(Date.parse);
    expect(times).toEqual(times.toSorted());
    expect(Date.parse(receipt.expiresAt) - times[2]).toBe(90 * DAY);

    skipAhead(89 * DAY);
    expect((await server.get(`/deletions/${receiptId}`)).status).toBe(200);
    skipAhead(1000 * DAY);
    expect((await server.get(`/deletions/${receiptId}`)).status).toBe(404);
    await runJobsNow(server);
    expect(await db.selectFrom('deletions').selectAll().execute()).toEqual([]);
    expect((await ana.get('/sync')).body.code).toBe('account_deleted');
  });

  test('wrong passwords are forgotten with the account, and only its own', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];
    const logIn = async ({ email }, password: string) =>
      (await server.post('/auth/login', { email, password })).status;
    for (const account of [ana, ben]) {
      while ((await logIn(account, 'not the password')) !== 429);
    }

    await leave(ana);
    const next = await server.signUp({ email: ana.email });

    expect([await logIn(next, next.password), await logIn(ben, ben.password)]).toEqual([200, 429]);
  });

  test('a token that merely ended does not wipe its device', async () => {
    const ana = await server.signUp();
    await ana.post('/auth/logout');
    expect((await ana.get('/sync')).body.code).toBe('session_ended');
  });
});
