import { build } from 'esbuild';
import path from 'node:path';

import manifest from '../../package.json' with { type: 'json' };
import { DIST, ROOT } from '../paths';

export async function bundleServer(): Promise<void> {
  await build({
    entryPoints: [path.join(ROOT, 'server/cli.ts')],
    outdir: path.join(DIST, 'server'),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
