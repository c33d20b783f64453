import { AwsClient } from 'aws4fetch';

import { SECOND } from '../durations';
import type { S3Settings } from '../settings';
import { checkedKey, type FileStore } from './file-store';

const TIMEOUT_MS = 10 * SECOND;

export class FileStoreError extends Error {
  constructor(readonly code: string) {
    super(`The file store failed (${code})`);
  }
}

export function s3Store({ endpoint, bucket, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const base = `${endpoint.replace(/\/+$/, '')}/${bucket}`;

  /** The answer's body, or undefined if the key does not exist. */
  async function call(target: string, init: RequestInit = {}): Promise<Buffer | undefined> {
    let response: Response;
    let body: Buffer;
    try {
      response = await client.fetch(base + target, {
        ...init,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      body = Buffer.from(await response.arrayBuffer());
    } catch {
      throw new FileStoreError('unreachable');
    }
    if (response.ok) return body;
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? String(response.status);
    if (code === 'NoSuchKey') return undefined;
    throw new FileStoreError(code);
  }

  return {
    async put(key, body, contentType) {
      const headers = { 'content-type': contentType };
      await call(`/${checkedKey(key)}`, { method: 'PUT', body, headers });
    },
    get: async (key) => call(`/${checkedKey(key)}`),
    delete: async (key) => void (await call(`/${checkedKey(key)}`, { method: 'DELETE' })),
    async *keys(folder) {
      const prefix = folder ? `${checkedKey(folder)}/` : '';
      for (let after: string | undefined = ''; after !== undefined;) {
        const page: string = String(
          await call(`?list-type=2&prefix=${prefix}&start-after=${after}`)
        );
        const keys = page.match(/(?<=<Key>)[^<]+/g) ?? [];
        yield* keys;
        after = page.includes('<IsTruncated>true') ? keys.at(-1) : undefined;
      }
    },
  };
}
