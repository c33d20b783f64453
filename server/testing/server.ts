import { FEATURES } from '../features';
import type { Feature } from '../platform/feature';
import { Platform } from '../platform/platform';
import { readSettings } from '../platform/settings';
import { serve } from '../serve';
import { createAccount } from './accounts';
import { accountAt, clientOf, type Details } from './client';
import { createStorage, type Storage } from './storage';

export interface ServerOptions {
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  /** Storage to share or reopen. By default the server has its own, removed when it stops. */
  storage?: Storage;
  features?: readonly Feature[];
  /** False leaves jobs alone until `platform.jobs.runDue()`. */
  runJobs?: boolean;
}

/** A real server in this process. Its own `get`, `post` and so on call as a stranger. */
export async function startServer({
  env,
  storage,
  features = FEATURES,
  runJobs,
}: ServerOptions = {}) {
  const used = storage ?? (await createStorage());
  const logs: string[] = [];
  const platform = await Platform.open(readSettings({ PORT: '0', ...used.env, ...env }), features, {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOGS) process.stderr.write(line);
    },
  });
  const { app, url, stop } = await serve(platform, { runJobs });
  let stopped: Promise<void> | undefined;
  return {
    ...clientOf(url),
    ...{ app, url, platform, logs, storage: used, db: platform.db, dataDir: used.dataDir },
    as: (token: string) => clientOf(url, token),
    signUp: async (details?: Details) =>
      accountAt(url, await createAccount(platform, details), details?.password),
    stop: () => (stopped ??= stop().then(() => (storage ? undefined : used.remove()))),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
