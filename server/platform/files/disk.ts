import { mkdir, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { codeOf } from '../log';
import { checkedKey, type FileStore } from './file-store';

/** A new file's name is durable only once its folder is flushed, which Windows does by itself. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

function unlessMissing<T>(reading: Promise<T>): Promise<T | undefined> {
  return reading.catch((error: unknown) => {
    if (codeOf(error) === 'ENOENT') return undefined;
    throw error;
  });
}

export function diskStore(folder: string): FileStore {
  const pathOf = (key: string): string => path.join(folder, checkedKey(key));
  return {
    async put(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), bytes, { flush: true });
      await flushFolder(path.dirname(pathOf(key)));
    },
    get: async (key) => unlessMissing(readFile(pathOf(key))),
    delete: async (key) => rm(pathOf(key), { force: true }),
    async *keys(within) {
      const start = within ? pathOf(within) : folder;
      const listing = readdir(start, { recursive: true, withFileTypes: true });
      for (const entry of (await unlessMissing(listing)) ?? []) {
        if (!entry.isFile()) continue;
        const file = path.relative(folder, path.join(entry.parentPath, entry.name));
        yield file.replaceAll(path.sep, '/');
      }
    },
  };
}
