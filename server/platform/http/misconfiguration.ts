import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Platform } from '../platform';
import { isLoopback } from './caller';

const FORWARDED_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip', 'x-forwarded-host'];

const isForwarded = ({ headers }: FastifyRequest): boolean =>
  FORWARDED_HEADERS.some((name) => name in headers);

/** Logs, once each, the missing settings that only a request can reveal. */
export function logMisconfiguration(app: FastifyInstance, platform: Platform): void {
  const { settings, log } = platform;
  let watchProxy = settings.trustProxy === 0;
  let watchLinks = !settings.publicUrl;
  const listensOutside = !isLoopback(settings.host);

  app.addHook('onRequest', (request, _reply, next) => {
    if (watchProxy && isForwarded(request)) {
      watchProxy = false;
      log.warn(
        'Requests come through a proxy, but TRUST_PROXY is not set, so all callers share the limits of one.'
      );
    }
    if (watchLinks && (listensOutside || isForwarded(request) || !isLoopback(request.hostname))) {
      watchLinks = false;
      // `--lan`, or a HOST that is one interface's address, gives links that others can open.
      if (isLoopback(new URL(platform.publicUrl).hostname)) {
        log.warn(
          `Other machines can reach this server, but PUBLIC_URL is not set, so its links point at ${platform.publicUrl}.`
        );
      }
    }
    next();
  });
}
