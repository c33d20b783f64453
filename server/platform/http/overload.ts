import underPressure from '@fastify/under-pressure';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { SECOND } from '../durations';
import type { Platform } from '../platform';
import { networkOf } from './caller';
import { unavailable } from './errors';

const LATE_MS = 750;
/** The delay is a mean over this long, so that one pause is not overload. */
export const PRESSURE_SAMPLE_MS = 3 * SECOND;
/** Large enough for a campus behind one address. */
const SHARE_OF_ONE_NETWORK = 1 / 4;

function refusal(reply: FastifyReply): Error {
  reply.header('access-control-allow-origin', '*');
  return unavailable();
}

/** Answers 503 before doing any work while the server is stopping, full or falling behind. */
export async function refuseOverload(
  app: FastifyInstance,
  { settings, stopping }: Platform
): Promise<void> {
  await app.register(underPressure, {
    maxEventLoopDelay: LATE_MS,
    sampleInterval: PRESSURE_SAMPLE_MS,
    pressureHandler: (_request, reply) => Promise.reject(refusal(reply)),
  });

  const share = Math.ceil(settings.maxRequests * SHARE_OF_ONE_NETWORK);
  const openByNetwork = new Map<string, number>();
  let open = 0;

  function count(network: string, change: 1 | -1): void {
    open += change;
    const held = (openByNetwork.get(network) ?? 0) + change;
    if (held > 0) openByNetwork.set(network, held);
    else openByNetwork.delete(network);
  }

  app.addHook('onRequest', (request, reply, next) => {
    const network = networkOf(request);
    const isFull = open >= settings.maxRequests || (openByNetwork.get(network) ?? 0) >= share;
    if (stopping.aborted || isFull) return next(refusal(reply));
    count(network, 1);
    reply.raw.on('close', () => count(network, -1));
    next();
  });
}
