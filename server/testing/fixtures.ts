import { afterAll, onTestFinished } from 'vitest';

import { startServer, type ServerOptions } from './server';
import { createStorage } from './storage';

/** One server for a whole test file: `const server = await serverForFile()`, at the top level. */
export async function serverForFile(options?: ServerOptions) {
  const server = await startServer(options);
  afterAll(server.stop);
  return server;
}

export async function serverForTest(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}

export async function storageForTest() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage;
}
