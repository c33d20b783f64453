import {
  chmodSync,
  chownSync,
  closeSync,
  fsyncSync,
  openSync,
  renameSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

/**
 * Puts a file or folder in another's place, durably, so that a crash leaves one or the other. It
 * takes over the permissions, which a command that runs as root would otherwise change.
 */
export function replaceFile(from: string, to: string): void {
  const old = statSync(to, { throwIfNoEntry: false });
  if (old) chmodSync(from, old.mode);
  if (old && process.getuid?.() === 0) chownSync(from, old.uid, old.gid);
  renameSync(from, to);
  if (process.platform === 'win32') return;
  const folder = openSync(path.dirname(to), 'r');
  try {
    fsyncSync(folder);
  } finally {
    closeSync(folder);
  }
}
