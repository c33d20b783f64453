import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Api } from '../feature';
import type { Platform } from '../platform';
import { enforceAccess } from './access';
import { notFound } from './errors';
import { serveHealth } from './health';
import { describeRoutes } from './openapi';

// Smaller answers fit in the first round trip, so compressing them only costs time.
const COMPRESS_FROM_BYTES = 8192;
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** Many clients send a JSON content type with every POST, also with those that have no body. */
function acceptEmptyJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done))
  );
}

function serveOpenApi(api: Api): void {
  api.get(
    '/openapi.json',
    {
      config: { access: 'anyone' },
      schema: { summary: 'This document', response: { 200: z.unknown() } },
    },
    async () => api.swagger()
  );
}

/** Everything under /api. */
export async function serveApi(api: Api, platform: Platform): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(api);
  // Any origin may call, because a token is sent by the caller and never by the browser itself.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  api.addHook('onRequest', (_request, reply, next) => {
    reply.headers(API_HEADERS);
    next();
  });
  enforceAccess(api, platform);
  await describeRoutes(api);
  api.get('/*', { config: { access: 'anyone' }, schema: { hide: true } }, () => {
    throw notFound();
  });

  serveHealth(api, platform);
  serveOpenApi(api);
  for (const feature of platform.features) {
    await api.register(async (scope: Api) => feature.routes?.(scope, platform));
  }
}
