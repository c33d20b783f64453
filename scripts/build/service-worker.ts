import path from 'node:path';
import { generateSW } from 'workbox-build';

/** The server writes these pages itself, and they may show who invites to what. */
const INVITATIONS = /^\/(join|circle)\//;

/** Writes the worker, which stores the files of this build and nothing else. */
export async function writeServiceWorker(web: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(web, 'sw.js'),
    globDirectory: web,
    globPatterns: ['index.html', 'manifest.webmanifest', 'icon-*', '{_expo,assets,fonts}/**/*.*'],
    globIgnores: ['**/*.{br,gz,map}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // A name that follows from the content may come from the browser's own cache.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|\.well-known)(\/|\?|$)/, INVITATIONS],
    runtimeCaching: [
      {
        // The worker gets this function's text, so it can use no constant from here.
        urlPattern: ({ url }) => /^\/(join|circle)\//.test(url.pathname),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
