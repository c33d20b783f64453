import { readFileSync } from 'node:fs';

import type { Client } from '../../../testing/client';

/** Downloaded from release 0.1.0. Never make it again. */
export const EXPORT_0_1_0 = readFileSync(new URL('export-0.1.0.zip', import.meta.url));

export function sendImport(client: Client, zip: Uint8Array, query = '') {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(zip)], { type: 'application/zip' }), 'data.zip');
  return client.post(`/account/import${query}`, form);
}
