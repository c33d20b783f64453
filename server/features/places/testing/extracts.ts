import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TestServer } from '../../../testing/server';
import { importPlaces } from '../import/import-places';

/** Imports these bytes as a file of that name. */
export async function importBytes(server: TestServer, bytes: Buffer, name = 'town.osm.pbf') {
  const file = path.join(server.dataDir, name);
  await writeFile(file, bytes);
  return importPlaces(server.platform, file, () => undefined);
}

export async function namesFound(
  client: Pick<TestServer, 'get'>,
  query: string
): Promise<string[]> {
  const { status, body } = await client.get(`/places?${query}`);
  if (status !== 200) throw new Error(`The search answered ${status}: ${body.message}`);
  return body.places.map(({ name }: { name: string }) => name);
}
