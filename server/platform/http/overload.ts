import type { FastifyInstance } from 'fastify';

import type { Platform } from '../platform';
import { unavailable } from './errors';

const TICK_MS = 250;
const LATE_MS = 750;
// One long pause, such as a laptop's sleep, is not overload.
const LATE_TICKS = 3;

/** Answers 503 before doing any work while the server is stopping, full or falling behind. */
export function refuseOverload(app: FastifyInstance, { settings, stopping }: Platform): void {
  let open = 0;
  let lateTicks = 0;
  let lastTick = performance.now();

  const timer = setInterval(() => {
    const now = performance.now();
    lateTicks = now - lastTick > TICK_MS + LATE_MS ? lateTicks + 1 : 0;
    lastTick = now;
  }, TICK_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));

  const onClosed = (): void => void (open -= 1);
  app.addHook('onRequest', (_request, reply, next) => {
    if (stopping.aborted || open >= settings.maxRequests || lateTicks >= LATE_TICKS) {
      reply.header('access-control-allow-origin', '*');
      return next(unavailable());
    }
    open += 1;
    reply.raw.on('close', onClosed);
    next();
  });
}
