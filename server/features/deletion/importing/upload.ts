import { Refusal } from '@meal-decider/core/common/refusal';
import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@meal-decider/core/deletion/import-report';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import { freeBytesIn } from '../../../platform/disk-space';
import { allowLargeUpload } from '../../../platform/http/body-deadline';
import { tooLarge } from './refusals';

/** Room for the multipart envelope around a file of the largest size. */
const ENVELOPE_BYTES = 64 * 1024;

const noFile = (): Refusal =>
  new Refusal(400, 'import_missing', 'Send the whole zip as the multipart field “file”.');

async function checkRoom(declaredBytes: number, folder: string): Promise<void> {
  if (declaredBytes > MAX_IMPORT_BYTES + ENVELOPE_BYTES) throw tooLarge(IMPORT_TOO_LARGE);
  // Once for the zip, and once for what comes out of it.
  if (2 * declaredBytes > (await freeBytesIn(folder))) {
    throw tooLarge('The server’s disk has no room for that file. Tell whoever runs it.');
  }
}

/** A zip is read from its end, so it waits in a file: a nameless one, which a crash cannot leave. */
export async function withUpload<T>(
  request: FastifyRequest,
  folder: string,
  work: (zip: FileHandle) => Promise<T>
): Promise<T> {
  await checkRoom(Number(request.headers['content-length'] ?? 0), folder);
  allowLargeUpload(request);
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw noFile();

  const name = path.join(folder, `import-${randomUUID()}`);
  const zip = await open(name, 'wx+', 0o600);
  try {
    await rm(name);
    await writeFile(zip, part.file).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall === 'write' ? error : noFile();
    });
    if (part.file.truncated) throw tooLarge(IMPORT_TOO_LARGE);
    return await work(zip);
  } finally {
    await zip.close();
  }
}
