import { build } from 'esbuild';
import path from 'node:path';

import { GENERATED, ROOT } from '../paths';

export async function bundleZod(): Promise<void> {
  await build({
    entryPoints: [path.join(ROOT, 'core/src/z.ts')],
    outfile: path.join(GENERATED, 'zod-mini.js'),
    bundle: true,
    format: 'esm',
  });
}
