import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Api } from './platform/feature';
import { serveApi } from './platform/http/api';
import { cutOffSlowBodies, LARGE_UPLOAD_MS } from './platform/http/body-deadline';
import { answerFailure, notFound } from './platform/http/errors';
import { logMisconfiguration } from './platform/http/misconfiguration';
import { refuseOverload } from './platform/http/overload';
import { serveWeb } from './platform/http/web';
import type { Platform } from './platform/platform';

/** A route that takes more states its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 64 * 1024;

export async function buildApp(platform: Platform): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = platform.log;
  const app = Fastify({
    loggerInstance: log,
    // An address holds codes and positions, so requests are not logged and need no logger each.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: trustedProxies(platform.settings.trustProxy),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: LARGE_UPLOAD_MS,
    return503OnClosing: false,
    frameworkErrors: answerFailure,
  });

  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  cutOffSlowBodies(app);
  await refuseOverload(app, platform);
  logMisconfiguration(app, platform);
  await app.register((api: Api) => serveApi(api, platform), { prefix: '/api' });
  await app.register((web) => serveWeb(web, platform));
  return app;
}

function trustedProxies(
  setting: number | string
): string | false | ((address: string, hop: number) => boolean) {
  if (typeof setting === 'string') return setting;
  return setting > 0 && ((_address, hop) => hop < setting);
}
