import type { FastifyInstance } from 'fastify';

import linkPaths from '../../../core/src/invitations/app-link-paths.json' with { type: 'json' };
import { notFound } from '../../platform/http/errors';
import type { Settings } from '../../platform/settings';

/** Opens `url` in the Android app, or without the app stays on it. Safari offers an app by itself. */
export function androidAppUrl(
  { androidApp }: Settings,
  url: string,
  userAgent = ''
): string | undefined {
  if (!androidApp || !url.startsWith('https://') || !userAgent.includes('Android'))
    return undefined;
  const fallback = `S.browser_fallback_url=${encodeURIComponent(url)}`;
  return `${url.replace('https', 'intent')}#Intent;scheme=https;package=${androidApp.id};${fallback};end`;
}

/** The files by which iOS and Android check that an app may open this server's links. */
export function appLinkRoutes(web: FastifyInstance, { iosAppId, androidApp }: Settings): void {
  if (iosAppId) {
    const components = linkPaths.map((prefix) => ({ '/': `${prefix}*` }));
    web.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }
  if (androidApp) {
    web.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.id,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
  for (const path of ['/.well-known/*', '/apple-app-site-association']) {
    web.get(path, () => {
      throw notFound();
    });
  }
}
