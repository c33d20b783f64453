import { CODE_LENGTH, PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { MailSent } from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';
import { randomInt } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import { MINUTE } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import { digest, newSecret } from '../../platform/secrets';
import { proofLetter, type Occasion } from './letters';
import { MAILS_BY_ADDRESS, MAILS_BY_NETWORK } from './limits';
import type { ProofsTable } from './tables';

const CODE_TRIES = 5;

export type Proof = ProofsTable;

interface ProofRequest {
  email: string;
  occasion: Occasion;
  network: string;
  signUp?: Pick<Proof, 'display_name' | 'handle' | 'password_hash'>;
}

/** Earlier mails keep working, since mail arrives late and a stranger can ask for one too. */
export async function mailProof(
  { db, mail, limits, log, publicUrl }: Platform,
  { email, occasion, network, signUp }: ProofRequest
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
      mailed: Number(mail.delivery === 'smtp'),
      tries: 0,
      expires_at: expiresAt,
      ...signUp,
    })
    .execute();
  try {
    await mail.send({ to: email, expiresAt, ...proofLetter(occasion, { publicUrl, token, code }) });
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
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!proof) throw proofExpired();
  return proof;
}

/** Uses up a try, so call it outside a transaction that a wrong code would roll back. */
export async function proofOfCode(db: Db, email: string, code: string): Promise<Proof> {
  const open = await db
    .updateTable('sign_in_proofs')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', CODE_TRIES)
    .where('expires_at', '>', Date.now())
    .returningAll()
    .execute();
  const proof = open.find(({ token_hash, code_hash }) => digest(token_hash + code) === code_hash);
  if (proof) return proof;
  if (open.length === 0) throw proofExpired();
  const triesLeft = open.some(({ tries }) => tries < CODE_TRIES);
  const advice = triesLeft ? 'Check the mail and try again.' : 'Ask for a new one.';
  throw new Refusal(403, 'wrong_code', `That code is not right. ${advice}`);
}

/** Ends the address's links and codes, and refuses if another request used this one first. */
export async function spendProof(db: Db, { email, token_hash }: Proof): Promise<void> {
  if (!(await endProofs(db, email)).includes(token_hash)) throw proofExpired();
}

export async function endProofs(db: Db, email: string): Promise<string[]> {
  const ended = await db
    .deleteFrom('sign_in_proofs')
    .where('email', '=', email)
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
