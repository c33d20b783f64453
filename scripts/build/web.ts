import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { APP, DIST, WEB_ENV } from '../paths';
import { runTool } from '../run';
import { writeServiceWorker } from './service-worker';
import { filesUnder } from './stale';

export const WEB = path.join(DIST, 'web');

// Web only: on Android, tree shaking drops NativeWind's styles.
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const STYLESHEET = /<link rel="stylesheet"[^>]*>/g;

/** Takes out of the way what Expo has put before the first paint, and before the first screen. */
async function unblockPage(): Promise<void> {
  const file = path.join(WEB, 'index.html');
  const page = await readFile(file, 'utf8');
  const unblocked = page
    .replace(STYLESHEET, '')
    .replace('<script ', `${page.match(STYLESHEET)?.join('') ?? ''}$&`)
    // See app/src/services/browser/lateCode.ts.
    .replace(
      /<script src="([^"]*__common[^"]*)" defer><\/script>/,
      '<meta name="shared-code" content="$1">'
    );
  await writeFile(file, unblocked);
}

/** A quick build skips tree shaking and compression. */
export async function exportWeb(quick: boolean): Promise<void> {
  runTool(['expo', 'export', '--platform', 'web', '--output-dir', WEB], APP, {
    ...WEB_ENV,
    ...(quick ? {} : TREE_SHAKING),
  });
  await unblockPage();
  await writeServiceWorker(WEB);
  if (quick) return;
  const compressible = filesUnder(WEB).filter((file) => /\.(js|css|html)$/.test(file));
  await Promise.all(compressible.map(precompress));
}
