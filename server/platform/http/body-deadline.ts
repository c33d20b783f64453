import type { FastifyInstance, FastifyRequest } from 'fastify';

import { MINUTE } from '../durations';

const BODY_MS = 2 * MINUTE;
/** The HTTP server's own limit, which cannot differ by route. */
export const LARGE_UPLOAD_MS = 60 * MINUTE;

const deadlines = new WeakMap<FastifyRequest, NodeJS.Timeout>();

/** Cuts off a request whose body takes too long to arrive. */
export function cutOffSlowBodies(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, next) => {
    const { raw, headers } = request;
    if (headers['content-length'] ?? headers['transfer-encoding']) {
      const deadline = setTimeout(() => raw.complete || raw.destroy(), BODY_MS).unref();
      deadlines.set(request, deadline);
      raw.once('close', () => clearTimeout(deadline));
    }
    next();
  });
}

/** Gives this request's body the longer limit. Call it only for a caller who is known. */
export function allowLargeUpload(request: FastifyRequest): void {
  clearTimeout(deadlines.get(request));
}
