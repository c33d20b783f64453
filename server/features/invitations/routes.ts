import compress from '@fastify/compress';
import {
  invitationSchema,
  pathOf,
  type InvitationLink,
} from '@meal-decider/core/invitations/invitation';
import { PAGE_RENDERER_FILE, type PageRenderer } from '@meal-decider/core/invitations/page';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import { webRootOf } from '../../platform/http/web';
import type { Platform } from '../../platform/platform';
import { androidAppUrl } from './app-links';
import { findInvitation, spinLinkOf } from './find';

const PRIVATE_PAGE = { 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' };

export function invitationRoutes(api: Api, { db }: Platform): void {
  const config = { access: 'anyone' } as const;
  const response = { 200: invitationSchema };

  api.get(
    '/invitations/join/:code',
    {
      config,
      schema: {
        summary: 'What a spin’s link shows before sign-in',
        params: z.object({ code: z.string() }),
        querystring: z.object({ key: z.string().optional() }),
        response,
      },
    },
    async ({ params, query }) => {
      const link = spinLinkOf(params.code, query.key);
      return link ? findInvitation(db, link) : { stage: 'unavailable' as const };
    }
  );

  api.get(
    '/invitations/circle/:key',
    {
      config,
      schema: {
        summary: 'What a circle’s link shows before sign-in',
        params: z.object({ key: z.string() }),
        response,
      },
    },
    ({ params }) => findInvitation(db, { kind: 'circle', key: params.key })
  );
}

export async function invitationPages(web: FastifyInstance, platform: Platform): Promise<void> {
  await web.register(compress, { encodings: ['gzip'], globalDecompression: false });
  const { db, settings } = platform;
  const root = webRootOf(settings);

  async function sendPage(
    request: FastifyRequest,
    reply: FastifyReply,
    link: InvitationLink | null
  ): Promise<string> {
    reply.headers(PRIVATE_PAGE).type('text/html; charset=utf-8');
    const shell = await readFile(path.join(root, 'index.html'), 'utf8');
    // A bare code has nothing to show, and is also the address of a member's lobby.
    if (!link?.key) return shell;

    const rendererUrl = pathToFileURL(path.join(root, PAGE_RENDERER_FILE)).href;
    const { renderPage, script } = (await import(rendererUrl)) as PageRenderer;
    const policy = String(reply.getHeader('content-security-policy'));
    const allowed = `script-src 'sha256-${hash('sha256', script, 'base64')}' `;
    reply.header('content-security-policy', policy.replace('script-src ', allowed));

    const { publicUrl } = platform;
    const appUrl = androidAppUrl(settings, publicUrl + pathOf(link), request.headers['user-agent']);
    return renderPage({
      shell,
      link,
      invitation: await findInvitation(db, link),
      publicUrl,
      appUrl,
    });
  }

  web.get<{ Params: { code: string }; Querystring: { key?: unknown } }>(
    '/join/:code',
    (request, reply) => sendPage(request, reply, spinLinkOf(request.params.code, request.query.key))
  );
  web.get<{ Params: { key: string } }>('/circle/:key', (request, reply) =>
    sendPage(request, reply, { kind: 'circle', key: request.params.key })
  );
}
