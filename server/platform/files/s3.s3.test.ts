import { expect, test } from 'vitest';

import { createBucket } from '../../testing/s3';
import { readSettings } from '../settings';
import { s3Store } from './s3';

const settings = readSettings(await createBucket()).s3!;
const store = s3Store(settings);

async function keysIn(folder?: string) {
  const keys = [];
  for await (const key of store.keys(folder)) keys.push(key);
  return keys;
}

test('a file is stored, read and removed, and removing it again is harmless', async () => {
  const bytes = Buffer.from([0xff, 0xd8, 0, 0x80]);
  await store.put('photos/a.jpg', bytes, 'image/jpeg');
  expect(await store.get('photos/a.jpg')).toEqual(bytes);
  await store.delete('photos/a.jpg');
  await store.delete('photos/a.jpg');
  expect(await store.get('photos/a.jpg')).toBeUndefined();
});

test('a folder is listed past the first page of a thousand', async () => {
  const keys = Array.from({ length: 1010 }, (_, n) => `ledger/${1000 + n}`);
  for (let from = 0; from < keys.length; from += 10) {
    await Promise.all(
      keys.slice(from, from + 10).map((key) => store.put(key, Buffer.alloc(0), 'text/plain'))
    );
  }
  await store.put('ledgers', Buffer.from('x'), 'text/plain');
  expect(await keysIn('ledger')).toEqual(keys);
  expect(await keysIn()).toHaveLength(1011);
});

test('a wrong key or bucket is a failure, never an empty store', async () => {
  await expect(s3Store({ ...settings, secretAccessKey: 'wrong' }).get('a')).rejects.toThrow(
    'SignatureDoesNotMatch'
  );
  await expect(s3Store({ ...settings, bucket: 'missing' }).get('a')).rejects.toThrow(
    'NoSuchBucket'
  );
});
