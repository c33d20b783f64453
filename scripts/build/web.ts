import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { APP, DIST, EXPO_ENV } from '../paths';
import { runTool } from '../run';
import { filesUnder } from './stale';

export const WEB = path.join(DIST, 'web');

// Web only: on Android, tree shaking drops NativeWind's styles.
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** A quick build skips tree shaking and compression. */
export async function exportWeb(quick: boolean): Promise<void> {
  runTool(['expo', 'export', '--platform', 'web', '--output-dir', WEB], APP, {
    ...EXPO_ENV,
    ...(quick ? {} : TREE_SHAKING),
  });
  if (quick) return;
  const compressible = filesUnder(WEB).filter((file) => /\.(js|css|html|ttf)$/.test(file));
  await Promise.all(compressible.map(precompress));
}
