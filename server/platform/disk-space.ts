import { statfs } from 'node:fs/promises';

import { codeOf } from './log';
import { OperatorError } from './settings';

export const MEGABYTE = 1024 * 1024;

export class NotEnoughSpace extends OperatorError {
  readonly code = 'ENOSPC';
}

export function isDiskFull(error: unknown): boolean {
  return /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_WRITE|53100)$/.test(codeOf(error) ?? '');
}

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Refuses before a large write, which would otherwise take the room that the server needs. */
export async function requireSpace(folder: string, bytes: number): Promise<void> {
  const needed = bytes * 1.1 + MEGABYTE;
  const free = await freeBytesIn(folder);
  if (free >= needed) return;
  throw new NotEnoughSpace(
    `This needs ${Math.ceil(needed / MEGABYTE)} MB free in ${folder}, which has ${Math.floor(free / MEGABYTE)} MB.`
  );
}
