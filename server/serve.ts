import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { SECOND } from './platform/durations';
import { adoptFileStore, refuseOtherFileStore } from './platform/files/identity';
import type { Platform } from './platform/platform';
import { tryLock, type ProcessLock } from './platform/process-lock';
import { OperatorError } from './platform/settings';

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

/** SQLite's change events and job leases are one process's own, so a second server would miss them. */
function lockFolder({ settings: { dataDir } }: Platform): ProcessLock {
  const lock = tryLock(dataDir, 'server');
  if (lock) return lock;
  throw new OperatorError(
    `Another server, or a restore, is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`
  );
}

export async function serve(platform: Platform, { runJobs = true } = {}): Promise<RunningServer> {
  const { host, port, publicUrl } = platform.settings;
  const app = await buildApp(platform);
  let lock: ProcessLock | undefined;

  async function stop(): Promise<void> {
    platform.beginStopping();
    // A kept-alive connection turns idle once its last answer is out, and would then linger.
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await platform.close();
    lock?.release();
  }

  try {
    if (platform.sqlite) lock = lockFolder(platform);
    await adoptFileStore(platform.db, platform.files, { unlessBound: true });
    await refuseOtherFileStore(platform.db, platform.files);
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
