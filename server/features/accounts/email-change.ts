import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { EmailChange, EmailProof, MailSent } from '@meal-decider/core/accounts/requests';
import type { User } from '@meal-decider/core/accounts/user';
import { Refusal } from '@meal-decider/core/common/refusal';

import { isUniqueViolation } from '../../platform/database/faults';
import { DAY, MINUTE } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/sessions';
import { confirmIdentity } from './confirm-identity';
import { CODES_BY_ACCOUNT } from './limits';
import { addressChangedMail } from './mails';
import { endProofs, mailProof, openProofs, proofExpired, proofOfCode, spendProof } from './proofs';
import { describeUser, signedInUser } from './users';

/** A job, so that the notice still goes if the mail server is down at the moment of the change. */
export const notifyOldAddress: Job<{ to: string; accountId: string }> = {
  kind: 'notify-old-address',
  giveUpAfterMs: DAY,
  run: ({ mail, publicUrl }, recipient) =>
    mail.send({
      ...recipient,
      ...addressChangedMail(publicUrl),
      expiresAt: Date.now() + PROOF_MINUTES * MINUTE,
    }),
};

/** Asking again for a move that is waiting needs no second proof of the account. */
export async function requestEmailChange(
  platform: Platform,
  { userId }: Session,
  { email, ...identity }: EmailChange,
  network: string
): Promise<MailSent> {
  if ((await signedInUser(platform.db, userId)).email === email) {
    throw new Refusal(400, 'same_email', 'That is your address already.');
  }
  const isWaiting = (await openProofs(platform.db, email)).some((open) => open.user_id === userId);
  if (!isWaiting || identity.password || identity.code) {
    await confirmIdentity(platform, userId, identity);
  }
  return mailProof(platform, { email, network, purpose: 'new-address', accountId: userId });
}

export async function confirmEmailChange(
  platform: Platform,
  session: Session,
  { email, code }: EmailProof
): Promise<User> {
  const { db, jobs, limits, mail, sessions } = platform;
  const { userId } = session;
  const proof = await limits.countFailure([[CODES_BY_ACCOUNT, userId]], () =>
    proofOfCode(db, { email, code, purposes: ['new-address'] })
  );
  if (proof.user_id !== userId) throw proofExpired();

  return platform.writeAs(userId, async (trx) => {
    await sessions.assertLive(trx, session);
    await spendProof(trx, proof);
    const before = await signedInUser(trx, userId);
    const moved = { email, email_proven_at: Date.now() };
    try {
      await trx.updateTable('users').set(moved).where('id', '=', userId).execute();
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new Refusal(409, 'email_taken', 'That email address has an account.');
    }
    // A deletion looks only for the address that the account has by then.
    await endProofs(trx, before.email, userId);
    await limits.forgetAll(trx, before.email);
    await mail.discardFor(before.email, userId);
    await jobs.enqueue(trx, notifyOldAddress, { to: before.email, accountId: userId }, { userId });
    return describeUser(trx, { ...before, ...moved });
  });
}
