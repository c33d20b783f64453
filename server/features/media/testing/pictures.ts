import sharp from 'sharp';

import type { Client } from '../../../testing/client';

export const plainPicture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: '#ca251b' } });

export function sendPhoto(client: Client, bytes: Buffer, name = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), name);
  return client.post('/media', form);
}

/** Uploads a small photo and gives its address. */
export async function uploadPhoto(client: Client): Promise<string> {
  const { status, body } = await sendPhoto(client, await plainPicture().jpeg().toBuffer());
  if (status !== 200) throw new Error(`The upload answered ${status}: ${JSON.stringify(body)}`);
  return body.url;
}

export const fetchPhoto = (client: Client, url: string) => client.get(url.slice('/api'.length));

export async function keysIn(
  files: { keys(folder: string): AsyncIterable<string> },
  folder: string
) {
  const keys = [];
  for await (const key of files.keys(folder)) keys.push(key);
  return keys.sort();
}
