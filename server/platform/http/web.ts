import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { Refusal } from '@meal-decider/core/common/refusal';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Platform } from '../platform';
import type { Settings } from '../settings';
import { notFound } from './errors';

// The bundle is dist/server/cli.js, and this source file is three folders below the root.
const BUILT_WEB_APP = import.meta.url.endsWith('.ts') ? '../../../dist/web' : '../web';
// A missing script must be a 404, while an id with a dot in it is still one of the app's pages.
const NAMES_A_FILE =
  /\.(js|css|map|json|html|txt|ico|png|jpe?g|webp|svg|ttf|woff2?|wasm|wav|webmanifest)$/;
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

export const webRootOf = ({ webDir }: Settings): string =>
  webDir ?? fileURLToPath(new URL(BUILT_WEB_APP, import.meta.url));

/** The web build. Any address that names no file is one of the app's own, and gets its page. */
export async function serveWeb(web: FastifyInstance, platform: Platform): Promise<void> {
  const { settings, features } = platform;
  const root = webRootOf(settings);
  const secure = settings.publicUrl?.startsWith('https:') ?? false;

  await web.register(helmet, {
    strictTransportSecurity: secure && { includeSubDomains: false },
    // Browsers ignore these two on plain HTTP, and complain about them.
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      directives: {
        // Imported places and recipes may have their photos elsewhere.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });

  if (!existsSync(root)) {
    web.get('/*', () => {
      throw new Refusal(404, 'not_built', 'The web app is not built. Run “npm run build”.');
    });
    return;
  }

  await web.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'allow',
    setHeaders(reply, file) {
      const forGood = NAMED_BY_CONTENT.test(path.basename(file));
      reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const feature of features) feature.pages?.(web, platform);
  web.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const wanted = request.params['*'];
    if (wanted.includes('\0')) throw notFound();
    return reply.sendFile(NAMES_A_FILE.test(wanted) ? wanted : 'index.html');
  });
}
