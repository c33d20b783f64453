import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Set by the vitest project. A benchmark passes its own to `createStorage`. */
export const ENGINE = process.env.TEST_ENGINE === 'postgres' ? 'postgres' : 'sqlite';

/** An empty DATA_DIR and database, which any number of servers may use. */
export interface Storage {
  dataDir: string;
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function administer(statement: string) {
  if (!process.env.TEST_DATABASE_URL) throw new Error('TEST_DATABASE_URL is not set');
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createStorage(engine: 'sqlite' | 'postgres' = ENGINE): Promise<Storage> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'meal-decider-'));
  const env: Record<string, string> = { DATA_DIR: dataDir };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (engine === 'postgres') {
    await administer(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL!), {
      pathname: database,
    }).href;
  }
  return {
    dataDir,
    env,
    async remove() {
      if (engine === 'postgres')
        await administer(`drop database if exists ${database} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
