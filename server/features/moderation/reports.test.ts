import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { serverForTest } from '../../testing/fixtures';
import { runCommand } from '../../testing/process';
import { leave, runJobsNow } from '../deletion/testing/leaver';
import { fetchPhoto, uploadPhoto } from '../media/testing/pictures';

const PLACE = '/places/sample-corner-canteen';

async function tipToReport() {
  const server = await serverForTest({ runJobs: false });
  const [author, ...readers] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const draft = { text: 'Buy my pills', rating: 1, photoUrl: await uploadPhoto(author) };
  const { body: tip } = await author.put(`${PLACE}/tip`, draft);
  return {
    ...{ server, author, readers, tip },
    report: (account, id = tip.id) => account.post('/reports', { kind: 'tip', id }),
    isShown: async () => (await server.get(`${PLACE}/tips`)).body.tips.length === 1,
    rating: async () => (await server.get(PLACE)).body.rating,
    admin: (...args) => runCommand(['reports', ...args], server.storage.env),
  };
}

describe('reports', () => {
  it('hide a thing at the third different account, even through an edit', async () => {
    const { author, readers, report, isShown, rating } = await tipToReport();
    for (const reader of [readers[0], readers[0], readers[0], readers[1]]) {
      expect((await report(reader)).status).toBe(204);
    }
    expect([await isShown(), await rating()]).toEqual([true, 1]);

    await report(readers[2]);
    expect((await author.put(`${PLACE}/tip`, { rating: 2 })).body.hidden).toBe(true);
    expect([await isShown(), await rating()]).toEqual([false, null]);
  });

  it('keep a thing hidden when a reporter’s account is erased', async () => {
    const { server, readers, report, isShown, admin } = await tipToReport();
    await Promise.all(readers.map((reader) => report(reader)));
    await leave(readers[0]);
    await runJobsNow(server);
    expect(await isShown()).toBe(false);
    expect((await admin()).output).toContain('hidden, reports: 2');
  }, 120_000);

  it('are refused from a stranger, from the author, and of nothing', async () => {
    const { server, author, readers, report } = await tipToReport();
    const answers = [
      await report(server),
      await report(author),
      await report(readers[0], randomUUID()),
    ];
    expect(answers.map(({ status }) => status)).toEqual([401, 403, 404]);
  });

  it('are listed, restored and removed by the operator', { timeout: 120_000 }, async () => {
    const { server, author, readers, tip, report, isShown, rating, admin } = await tipToReport();
    await Promise.all(readers.map((reader) => report(reader)));
    expect((await admin()).output).toContain(
      `${tip.id}  tip by @${author.user.handle}, hidden, reports: 3\n    Buy my pills`
    );

    expect(await admin('restore', tip.id)).toEqual({ code: 0, output: 'Restored the tip.\n' });
    await Promise.all(readers.map((reader) => report(reader)));
    expect([await isShown(), await rating()]).toEqual([true, 1]);

    await admin('remove', tip.id);
    expect([await isShown(), await rating()]).toEqual([false, null]);
    expect((await fetchPhoto(server, tip.photoUrl)).status).toBe(404);
    expect(await admin('remove', tip.id)).toEqual({
      code: 1,
      output: `No post or tip has the id ${tip.id}.\n`,
    });
  });
});
