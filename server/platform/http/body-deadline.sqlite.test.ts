import Fastify from 'fastify';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';

import { gate } from '../../testing/gate';
import { MINUTE } from '../durations';
import { allowLargeUpload, cutOffSlowBodies } from './body-deadline';

test.each([
  ['/small', 'ECONNRESET'],
  ['/large', 'ab'],
])('a body for %s that pauses for three minutes ends in %s', async (path, outcome) => {
  const [app, arrival] = [Fastify(), gate()];
  cutOffSlowBodies(app);
  app.addContentTypeParser('application/zip', (_request, body, done) => done(null, body));
  app.post('/*', (incoming) => {
    if (incoming.url === '/large') allowLargeUpload(incoming);
    void arrival.pass();
    return text(incoming.raw);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const headers = { 'content-type': 'application/zip' };
  const upload = request(url + path, { method: 'POST', headers, agent: false });
  upload.write('a');
  await arrival.reached;
  vi.advanceTimersByTime(3 * MINUTE).useRealTimers();
  upload.end('b');

  const answer = once(upload, 'response').then(([response]) => text(response));
  expect(await answer.catch(({ code }) => code)).toBe(outcome);
});
