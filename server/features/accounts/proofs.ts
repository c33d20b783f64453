import type { Destination } from '@meal-decider/core/accounts/destination';
import { CODE_LENGTH, PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { MailSent } from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';
import { randomInt } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import { MINUTE } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { digest, newSecret } from '../../platform/secrets';
import { MAILS_BY_ADDRESS, MAILS_BY_NETWORK } from './limits';
import { proofMail } from './mails';
import type { ProofsTable, Purpose } from './tables';
import { findUser } from './users';

const CODE_TRIES = 5;

/** The purposes whose link or code signs in. */
export const SIGN_IN_PURPOSES: Purpose[] = ['sign-in', 'sign-up', 'reset', 'delete'];

export type Proof = ProofsTable;

interface ProofRequest {
  email: string;
  purpose: Purpose;
  network: string;
  destination?: Destination;
  signUp?: Pick<Proof, 'display_name' | 'handle' | 'password_hash' | 'typed_by'>;
  /** The account that is moving to this address. */
  accountId?: string;
}

/**
 * Earlier mails keep working, since mail arrives late and a stranger can ask for one too. Only the
 * mail itself tells whether the address has an account.
 */
export async function mailProof(
  { db, mail, limits, log, publicUrl }: Platform,
  { email, purpose, network, destination, signUp, accountId }: ProofRequest
): Promise<MailSent> {
  await limits.spend(MAILS_BY_NETWORK, network);
  await limits.spend(MAILS_BY_ADDRESS, email);

  const token = newSecret();
  const tokenHash = digest(token);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = Date.now() + PROOF_MINUTES * MINUTE;
  await db
    .insertInto('sign_in_proofs')
    .values({
      token_hash: tokenHash,
      email,
      code_hash: digest(tokenHash + code),
      purpose,
      user_id: accountId,
      destination: destination && JSON.stringify(destination),
      tries: 0,
      expires_at: expiresAt,
      ...signUp,
    })
    .execute();
  const hasAccount = (await findUser(db, 'email', email)) !== undefined;
  const words = proofMail(purpose, { hasAccount, publicUrl, token, code });
  try {
    await mail.send({ to: email, accountId, expiresAt, ...words });
  } catch (err) {
    log.error({ err }, 'a sign-in mail could not be sent');
    await db.deleteFrom('sign_in_proofs').where('token_hash', '=', tokenHash).execute();
    await limits.refund(MAILS_BY_ADDRESS, email);
    throw new Refusal(
      503,
      'mail_failed',
      'The mail could not be sent. Check the address, and try again in a moment.'
    );
  }
  return { delivery: mail.delivery };
}

export const proofExpired = (): Refusal =>
  new Refusal(
    403,
    'proof_expired',
    'That link or code has expired or been used. Ask for a new one.'
  );

export async function proofOfLink(db: Db, token: string): Promise<Proof> {
  const proof = await db
    .selectFrom('sign_in_proofs')
    .selectAll()
    .where('token_hash', '=', digest(token))
    .where('purpose', 'in', SIGN_IN_PURPOSES)
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!proof) throw proofExpired();
  return proof;
}

export function openProofs(db: Db, email: string): Promise<Proof[]> {
  return db
    .selectFrom('sign_in_proofs')
    .selectAll()
    .where('email', '=', email)
    .where('expires_at', '>', Date.now())
    .execute();
}

/** Uses up a try, so call it outside a transaction that a wrong code would roll back. */
export async function proofOfCode(
  db: Db,
  { email, code, purposes }: { email: string; code: string; purposes: Purpose[] }
): Promise<Proof> {
  const open = await db
    .updateTable('sign_in_proofs')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', 'in', purposes)
    .where('tries', '<', CODE_TRIES)
    .where('expires_at', '>', Date.now())
    .returningAll()
    .execute();
  const proof = open.find(({ token_hash, code_hash }) => digest(token_hash + code) === code_hash);
  if (proof) {
    // A right code may be sent again, with the password that it turns out to need.
    await db
      .updateTable('sign_in_proofs')
      .set((row) => ({ tries: row('tries', '-', 1) }))
      .where('token_hash', '=', proof.token_hash)
      .execute();
    return proof;
  }
  if (open.length === 0) throw proofExpired();
  const triesLeft = open.some(({ tries }) => tries < CODE_TRIES);
  const advice = triesLeft ? 'Check the mail and try again.' : 'Ask for a new one.';
  throw new Refusal(403, 'wrong_code', `That code is not right. ${advice}`);
}

/** Ends the address's links and codes, and refuses if another request used this one first. */
export async function spendProof(db: Db, { email, token_hash }: Proof): Promise<void> {
  if (!(await endProofs(db, email)).includes(token_hash)) throw proofExpired();
}

/** Given an account, it also ends that account's move to another address. */
export async function endProofs(db: Db, email: string, accountId = ''): Promise<string[]> {
  const ended = await db
    .deleteFrom('sign_in_proofs')
    .where((row) => row.or([row('email', '=', email), row('user_id', '=', accountId)]))
    .returning('token_hash')
    .execute();
  return ended.map(({ token_hash }) => token_hash);
}

export const dropExpiredProofs: Job = {
  kind: 'drop-expired-proofs',
  everyMs: MINUTE,
  async run({ db }) {
    await db.deleteFrom('sign_in_proofs').where('expires_at', '<=', Date.now()).execute();
  },
};
