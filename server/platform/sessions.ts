import { Refusal } from '@meal-decider/core/common/refusal';

import { batchReads } from './database/batch-reads';
import type { Db, SessionsTable, Trx } from './database/tables';
import { DAY, MINUTE } from './durations';
import type { Logger } from './log';
import { signatureOf } from './signatures';
import { digest, newSecret } from './secrets';

/** A sign-in ends after this long without use. */
export const SESSION_IDLE_DAYS = 180;
const LIFETIME_MS = SESSION_IDLE_DAYS * DAY;
/** A session's use is written down no more often than this. */
const RENEW_AFTER_MS = 10 * MINUTE;

export interface Session {
  userId: string;
  tokenHash: string;
  method: SessionsTable['method'];
  createdAt: number;
  expiresAt: number;
}

export const sessionEnded = (): Refusal =>
  new Refusal(401, 'session_ended', 'Your sign-in has ended. Sign in again to continue.');

/** Tells the device to clear the account's data as well. */
export const deviceSignedOut = (): Refusal =>
  new Refusal(401, 'device_signed_out', 'This device was signed out from another one.');

export const lastUseOf = ({ expires_at }: Pick<SessionsTable, 'expires_at'>): number =>
  expires_at - LIFETIME_MS;

/** Bearer tokens. Each call reads the database, so an ended sign-in is dead on every server. */
export class Sessions {
  private readonly renewing = new Set<string>();
  private readonly read = batchReads(async (hashes) => {
    const sessions = await this.db
      .selectFrom('sessions')
      .select([
        'user_id as userId',
        'token_hash as tokenHash',
        'method',
        'created_at as createdAt',
        'expires_at as expiresAt',
      ])
      .where('token_hash', 'in', hashes)
      .execute();
    return new Map(sessions.map((session) => [session.tokenHash, session]));
  });

  constructor(
    private readonly db: Db,
    private readonly log: Logger
  ) {}

  /** Returns the new token. The transaction must hold the account's row. */
  async start(
    trx: Trx,
    userId: string,
    method: Session['method'],
    deviceName?: string
  ): Promise<string> {
    const token = `${userId}.${newSecret()}.${await signatureOf(trx, userId)}`;
    const now = Date.now();
    await trx
      .insertInto('sessions')
      .values({
        token_hash: digest(token),
        user_id: userId,
        method,
        device_name: deviceName,
        created_at: now,
        expires_at: now + LIFETIME_MS,
      })
      .execute();
    return token;
  }

  async find(token: string): Promise<Session | undefined> {
    const session = await this.read(digest(token));
    const left = session ? session.expiresAt - Date.now() : 0;
    if (!session || left <= 0) return undefined;
    if (left < LIFETIME_MS - RENEW_AFTER_MS) this.renew(session.tokenHash);
    return session;
  }

  async assertLive(trx: Trx, { tokenHash }: Session): Promise<void> {
    const rows = trx.selectFrom('sessions').select('user_id').where('token_hash', '=', tokenHash);
    await rows.executeTakeFirstOrThrow(sessionEnded);
  }

  async end(db: Db, { tokenHash }: Session): Promise<void> {
    await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  }

  async endAll(db: Db, userId: string, except?: Session): Promise<void> {
    await db
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .where('token_hash', '!=', except?.tokenHash ?? '')
      .execute();
  }

  /** Ends sessions so that their devices hear of it, whenever they next connect. */
  async revoke(trx: Trx, tokenHashes: string[]): Promise<void> {
    const expires_at = Date.now() + LIFETIME_MS;
    for (const tokenHash of tokenHashes) {
      const ended = await trx
        .deleteFrom('sessions')
        .where('token_hash', '=', tokenHash)
        .returning(['token_hash', 'user_id'])
        .executeTakeFirst();
      if (ended)
        await trx
          .insertInto('revoked_sessions')
          .values({ ...ended, expires_at })
          .execute();
    }
  }

  async wasRevoked(token: string): Promise<boolean> {
    const revoked = await this.db
      .selectFrom('revoked_sessions')
      .select('user_id')
      .where('token_hash', '=', digest(token))
      .executeTakeFirst();
    return revoked !== undefined;
  }

  /** Not awaited, so that a read never waits for a write. */
  private renew(tokenHash: string): void {
    if (this.renewing.has(tokenHash)) return;
    this.renewing.add(tokenHash);
    this.db
      .updateTable('sessions')
      .set({ expires_at: Date.now() + LIFETIME_MS })
      .where('token_hash', '=', tokenHash)
      .execute()
      .catch((err: unknown) => this.log.warn({ err }, 'cannot renew a sign-in'))
      .finally(() => this.renewing.delete(tokenHash));
  }
}
