import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Db } from './database/tables';

const SIGNED_ID = /^([\da-f-]{36})\.([\w-]{43})$/;

/**
 * The server's signature on an account's id. Other people see that id, but only a device that has
 * signed in has its signature, which can still be checked when nothing else of the account is left.
 */
export async function signatureOf(db: Db, userId: string): Promise<string> {
  const { secret } = await db.selectFrom('seal_key').select('secret').executeTakeFirstOrThrow();
  return createHmac('sha256', secret).update(userId).digest('base64url');
}

/** The account that `<id>.<signature>` names, if this server signed it. */
export async function accountOfSignedId(db: Db, signedId: string): Promise<string | undefined> {
  const [, userId, signature] = SIGNED_ID.exec(signedId) ?? [];
  if (!userId || !signature) return undefined;
  const expected = await signatureOf(db, userId);
  return timingSafeEqual(Buffer.from(signature), Buffer.from(expected)) ? userId : undefined;
}
