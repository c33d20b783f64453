import { Refusal } from '@meal-decider/core/common/refusal';
import { signedIdIn } from '@meal-decider/core/deletion/signed-id';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { accountDeleted } from '../database/transactions';
import type { Platform } from '../platform';
import { accountOfSignedId } from '../signatures';
import { deviceSignedOut, sessionEnded, type Session } from '../sessions';

/**
 * Who may call a route. The token is checked here, before the body is read. From `owner` down, the
 * handler checks the rest, and refuses anybody else with 403 or 404.
 */
export const ACCESS_RULES = {
  anyone: 'Anyone. A token is ignored.',
  optional: 'Anyone. With a token, the answer takes that account into account.',
  'signed-in': 'Any signed-in account.',
  self: 'Any signed-in account, on its own data only.',
  owner: 'The account that owns the thing named.',
  follower: 'The account that owns the thing named, and its followers.',
  member: 'Members of the group.',
  host: 'The host of the group.',
} as const;

export type Access = keyof typeof ACCESS_RULES;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Null on an `anyone` route, and on an `optional` one without a token. */
    session: Session | null;
    /** The caller's account. Reading it without a session refuses with 401. */
    readonly userId: string;
  }
}

const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.');

export function sessionOf(request: FastifyRequest): Session {
  if (!request.session) throw signedOut();
  return request.session;
}

/** Makes every route below `api` state an access rule, and enforces its sign-in. */
export function enforceAccess(api: FastifyInstance, platform: Platform): void {
  async function refuseDead(token: string): Promise<never> {
    const userId = await accountOfSignedId(platform.db, signedIdIn(token));
    for (const feature of platform.features) {
      if (userId && (await feature.wasDeleted?.(platform, userId))) throw accountDeleted();
    }
    throw (await platform.sessions.wasRevoked(token)) ? deviceSignedOut() : sessionEnded();
  }

  async function requireToken(request: FastifyRequest): Promise<void> {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signedOut();
    request.session = (await platform.sessions.find(token)) ?? (await refuseDead(token));
  }

  async function acceptToken(request: FastifyRequest): Promise<void> {
    if (request.headers.authorization) await requireToken(request);
  }

  api.decorateRequest('session', null);
  api.decorateRequest('userId', {
    getter(this: FastifyRequest) {
      return sessionOf(this).userId;
    },
  });
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${String(route.method)} ${route.url} states no access rule`);
    if (access === 'anyone') return;
    route.onRequest = [
      access === 'optional' ? acceptToken : requireToken,
      route.onRequest ?? [],
    ].flat();
  });
}
