import { build } from 'esbuild';
import path from 'node:path';

import manifest from '../../package.json' with { type: 'json' };
import { DIST, ROOT } from '../paths';
import { filesUnder } from './stale';

export async function bundleServer(): Promise<void> {
  const workers = filesUnder(path.join(ROOT, 'server')).filter((file) =>
    file.endsWith('.worker.ts')
  );
  await build({
    entryPoints: [path.join(ROOT, 'server/cli.ts'), ...workers],
    outdir: path.join(DIST, 'server'),
    entryNames: '[name]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
