import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Db } from './database/tables';

const SEALED_ID = /^([\da-f-]{36})\.([\w-]{43})$/;

/**
 * The server's signature on an account's id. Other people see that id, but only a device that has
 * signed in has its seal, which can still be checked when nothing else of the account is left.
 */
export async function sealOf(db: Db, userId: string): Promise<string> {
  const { secret } = await db.selectFrom('seal_key').select('secret').executeTakeFirstOrThrow();
  return createHmac('sha256', secret).update(userId).digest('base64url');
}

/** The account that `<id>.<seal>` names, if this server sealed it. */
export async function accountSealedIn(db: Db, sealedId: string): Promise<string | undefined> {
  const [, userId, seal] = SEALED_ID.exec(sealedId) ?? [];
  if (!userId || !seal) return undefined;
  const expected = await sealOf(db, userId);
  return timingSafeEqual(Buffer.from(seal), Buffer.from(expected)) ? userId : undefined;
}
