import { Refusal } from '@meal-decider/core/common/refusal';

import type { Platform } from '../../platform/platform';
import { CODES_BY_ACCOUNT, CONFIRMATIONS_BY_ACCOUNT } from './limits';
import { passwordMatches } from './passwords';
import { proofOfCode, SIGN_IN_PURPOSES, spendProof } from './proofs';
import { signedInUser } from './users';

/**
 * Refuses with 403 unless the password, or a code mailed by `POST /auth/magic-link`, is the
 * account's. A right code is used up. Call it outside transactions.
 */
export async function confirmIdentity(
  { db, limits }: Platform,
  userId: string,
  { password, code }: { password?: string; code?: string }
): Promise<void> {
  const { email, password_hash } = await signedInUser(db, userId);
  if (code) {
    const guess = (): ReturnType<typeof proofOfCode> =>
      proofOfCode(db, { email, code, purposes: ['confirm', ...SIGN_IN_PURPOSES] });
    await spendProof(db, await limits.countFailure([[CODES_BY_ACCOUNT, userId]], guess));
  } else if (password) {
    await limits.countFailure([[CONFIRMATIONS_BY_ACCOUNT, userId]], async () => {
      if (await passwordMatches(password_hash, password)) return;
      throw new Refusal(403, 'wrong_password', 'That password is not right.');
    });
  } else {
    throw new Refusal(403, 'confirmation_needed', 'Confirm with your password or a mailed code.');
  }
}
