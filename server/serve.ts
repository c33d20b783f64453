import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { SECOND } from './platform/durations';
import type { Platform } from './platform/platform';

const DRAIN_MS = 20 * SECOND;
const IDLE_SWEEP_MS = 20;
const EVERY_INTERFACE = ['0.0.0.0', '::'];

export interface RunningServer {
  app: FastifyInstance;
  /** Where it listens, such as http://127.0.0.1:3000. */
  url: string;
  /** Answers held requests, finishes other requests and jobs, and closes the platform. */
  stop(): Promise<void>;
}

export async function serve(platform: Platform, { runJobs = true } = {}): Promise<RunningServer> {
  const { host, port, publicUrl } = platform.settings;
  const app = await buildApp(platform);

  async function stop(): Promise<void> {
    platform.beginStopping();
    // A kept-alive connection turns idle once its last answer is out, and would then linger.
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await platform.close();
  }

  try {
    await platform.events.listen();
    await platform.jobs.scheduleRecurring();
    for (const feature of platform.features) await feature.beforeServing?.(platform);
    await app.listen({ host, port, listenTextResolver: () => 'listening' });
    const name = EVERY_INTERFACE.includes(host) ? 'localhost' : host;
    const bound = app.server.address() as AddressInfo;
    const url = `http://${name.includes(':') ? `[${name}]` : name}:${bound.port}`;
    platform.publicUrl = publicUrl ?? url;
    platform.serving = true;
    if (runJobs) await platform.jobs.start();
    return { app, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
