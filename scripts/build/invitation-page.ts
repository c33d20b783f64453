import { PAGE_RENDERER_FILE } from '@meal-decider/core/invitations/page';
import { build, type BuildOptions } from 'esbuild';
import path from 'node:path';

import { APP } from '../paths';
import { filesUnder } from './stale';

const entry = (name: string): BuildOptions => ({
  entryPoints: [path.join(APP, 'src/invitation-page', name)],
  alias: { '~': path.join(APP, 'src') },
  tsconfigRaw: {},
  bundle: true,
  minify: true,
});

/** Adds to an exported web app the module with which the server writes an invitation's page. */
export async function bundleInvitationPage(web: string): Promise<void> {
  const { outputFiles } = await build({ ...entry('script.ts'), target: 'safari15', write: false });
  const pictures = Object.fromEntries(
    filesUnder(path.join(web, 'assets/generated')).map((file) => [
      path.basename(file).replace(/\..*/, ''),
      `/${path.relative(web, file).replaceAll(path.sep, '/')}`,
    ])
  );
  await build({
    ...entry('render.ts'),
    outfile: path.join(web, PAGE_RENDERER_FILE),
    format: 'esm',
    define: { BUILT: JSON.stringify({ script: outputFiles[0]?.text.trim(), pictures }) },
  });
}
