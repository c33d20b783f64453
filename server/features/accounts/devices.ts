import { deviceListSchema, type Device } from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';
import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Db, SessionsTable } from '../../platform/database/tables';
import type { Api } from '../../platform/feature';
import { sessionOf } from '../../platform/http/access';
import { networkOf } from '../../platform/http/caller';
import type { Platform } from '../../platform/platform';
import { digest } from '../../platform/secrets';
import { lastUseOf, type Session } from '../../platform/sessions';

const USER_AGENT_MAX = 300;
/** What each phone's own HTTP client calls itself. */
const PHONE_APPS: [RegExp, string][] = [
  [/^okhttp\//, 'Android app'],
  [/ CFNetwork\/.* Darwin\//, 'iPhone or iPad app'],
];
// Bowser passes on the name of a browser that it does not know, which could be any text.
const BROWSERS = new Set(Object.values(Bowser.BROWSER_MAP));

export interface Caller {
  network: string;
  deviceName?: string;
}

/** The kind of device, from a fixed list of words: no version, model or address. */
function deviceNameOf(userAgent: string): string | undefined {
  const app = PHONE_APPS.find(([pattern]) => pattern.test(userAgent));
  if (app || !userAgent) return app?.[1];
  const { browser, os } = Bowser.parse(userAgent);
  const name = browser.name && BROWSERS.has(browser.name) ? browser.name : undefined;
  return os.name ? `${name ?? 'Browser'} on ${os.name}` : name;
}

export const callerOf = (request: FastifyRequest): Caller => ({
  network: networkOf(request),
  deviceName: deviceNameOf(request.headers['user-agent']?.slice(0, USER_AGENT_MAX) ?? ''),
});

/** Tells the caller who typed a password from one on another network or kind of device. */
export const callerHash = ({ network, deviceName }: Caller, passwordHash: string | null): string =>
  digest([passwordHash, network, deviceName].join(' '));

const idOf = ({ token_hash }: SessionsTable): string => digest(token_hash).slice(0, 32);

const sessionsOf = (db: Db, { userId }: Session): Promise<SessionsTable[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', userId)
    .where('expires_at', '>', Date.now())
    .orderBy('expires_at', 'desc')
    .execute();

async function listDevices(db: Db, session: Session): Promise<Device[]> {
  const devices = (await sessionsOf(db, session)).map((row) => {
    const current = row.token_hash === session.tokenHash;
    const lastUsedAt = new Date(current ? Date.now() : lastUseOf(row)).toISOString();
    return { id: idOf(row), name: row.device_name ?? 'Unknown device', current, lastUsedAt };
  });
  return devices.sort((a, b) => Number(b.current) - Number(a.current));
}

/** Says how many were signed out. */
function signOutDevices(
  platform: Platform,
  session: Session,
  isChosen: (row: SessionsTable) => boolean
): Promise<number> {
  return platform.writeAs(session.userId, async (trx) => {
    // Of two devices that sign each other out at once, one stays in.
    await platform.sessions.assertLive(trx, session);
    const chosen = (await sessionsOf(trx, session)).filter(isChosen).map((row) => row.token_hash);
    await platform.sessions.revoke(trx, chosen);
    return chosen.length;
  });
}

export function deviceRoutes(api: Api, platform: Platform): void {
  const config = { access: 'self' } as const;
  const response = { 204: z.null() };

  api.get(
    '/account/devices',
    { config, schema: { summary: 'The signed-in devices', response: { 200: deviceListSchema } } },
    async (request) => ({ devices: await listDevices(platform.db, sessionOf(request)) })
  );

  api.delete(
    '/account/devices',
    { config, schema: { summary: 'Sign out every other device', response } },
    async (request, reply) => {
      const session = sessionOf(request);
      await signOutDevices(platform, session, (row) => row.token_hash !== session.tokenHash);
      reply.code(204);
      return null;
    }
  );

  api.delete(
    '/account/devices/:id',
    {
      config: { access: 'owner' },
      schema: { summary: 'Sign out one device', params: z.object({ id: z.string() }), response },
    },
    async (request, reply) => {
      const isNamed = (row: SessionsTable): boolean => idOf(row) === request.params.id;
      if ((await signOutDevices(platform, sessionOf(request), isNamed)) === 0) {
        throw new Refusal(404, 'not_found', 'That device is signed out already.');
      }
      reply.code(204);
      return null;
    }
  );
}
