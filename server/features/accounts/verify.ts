import { destinationSchema } from '@meal-decider/core/accounts/destination';
import type { SignedIn, Verification } from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';

import type { Trx } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { callerHash, type Caller } from './devices';
import { CODES_BY_ADDRESS, CONFIRMATIONS_BY_ACCOUNT, GUESSES_BY_NETWORK } from './limits';
import { passwordMatches } from './passwords';
import {
  endProofs,
  openProofs,
  proofExpired,
  proofOfCode,
  proofOfLink,
  SIGN_IN_PURPOSES,
  spendProof,
  type Proof,
} from './proofs';
import { lockByEmail, startSession } from './sign-in';
import { createUser, findUser, type UserRow } from './users';

/** For an account made by a link alone, until the app has asked for a name. */
const STAND_IN_NAME = 'Guest';

/** What the person who proves an address is known to have typed. */
interface Claim {
  passwordHash: string | null;
  signUp?: Proof;
}

interface Outcome {
  row: UserRow;
  notice?: SignedIn['notice'];
}

/** Signs in, or up, by a mailed link or code. */
export async function verify(
  platform: Platform,
  verification: Verification,
  caller: Caller
): Promise<SignedIn> {
  const proof = await findProof(platform, verification, caller);
  const claim = await claimOf(platform, proof, verification, caller);
  const signedIn = await platform.transact(async (trx) => {
    const known = await lockByEmail(trx, proof.email);
    await spendProof(trx, proof);
    const { row, notice } = known
      ? await proveAccount(platform, trx, known, proof, claim)
      : await createAccount(trx, proof, claim);
    return { ...(await startSession(platform, trx, row, 'mail', caller)), notice };
  });
  await platform.mail.discardFor(proof.email);
  if (!proof.destination) return signedIn;
  return { ...signedIn, destination: destinationSchema.parse(JSON.parse(proof.destination)) };
}

function findProof(
  { db, limits }: Platform,
  { token, email = '', code = '' }: Verification,
  { network }: Caller
): Promise<Proof> {
  if (token) return proofOfLink(db, token);
  return limits.countFailure(
    [
      [GUESSES_BY_NETWORK, network],
      [CODES_BY_ADDRESS, email],
    ],
    () => proofOfCode(db, { email, code, purposes: SIGN_IN_PURPOSES })
  );
}

/**
 * Until an address is proven, anyone can have typed it: into a sign-up that is waiting, or into an
 * account made without mail. So a password from before counts only if the prover gives it again.
 */
async function claimOf(
  { db, limits }: Platform,
  proof: Proof,
  { token, password, checkPassword }: Verification,
  caller: Caller
): Promise<Claim> {
  const account = await findUser(db, 'email', proof.email);
  if (account?.email_proven_at) return { passwordHash: null };

  const open = await openProofs(db, proof.email);
  const candidates: Claim[] = [
    { passwordHash: account?.password_hash ?? null },
    ...open.map((signUp) => ({ passwordHash: signUp.password_hash, signUp })),
  ].filter(({ passwordHash }) => passwordHash !== null);
  const isNameAgreed = new Set(open.flatMap(({ display_name }) => display_name ?? [])).size === 1;
  const withoutPassword = { passwordHash: null, signUp: isNameAgreed ? proof : undefined };
  if (candidates.length === 0 || password === null) return withoutPassword;

  if (password) {
    return limits.countFailure([[CONFIRMATIONS_BY_ACCOUNT, proof.email]], async () => {
      for (const claim of candidates) {
        if (await passwordMatches(claim.passwordHash, password)) return claim;
      }
      throw new Refusal(403, 'wrong_password', 'That password is not right.');
    });
  }
  if (checkPassword) {
    throw new Refusal(409, 'password_check', 'This address has a password. Enter it to keep it.');
  }
  // A code is typed into the form that asked for it, so that form's password need not come again.
  const isOwnForm =
    !token && open.length === 1 && proof.typed_by === callerHash(caller, proof.password_hash);
  return isOwnForm ? { passwordHash: proof.password_hash, signUp: proof } : withoutPassword;
}

async function createAccount(
  trx: Trx,
  { email, purpose, password_hash }: Proof,
  { passwordHash, signUp }: Claim
): Promise<Outcome> {
  if (purpose !== 'sign-in' && purpose !== 'sign-up') throw proofExpired();
  const row = await createUser(trx, {
    email,
    displayName: signUp?.display_name ?? STAND_IN_NAME,
    handle: signUp?.handle,
    passwordHash,
    emailProven: true,
  });
  if (!row) throw proofExpired();
  if (!signUp?.display_name) return { row, notice: 'needs_name' };
  return { row, notice: password_hash && !passwordHash ? 'password_not_set' : undefined };
}

async function proveAccount(
  { sessions }: Platform,
  trx: Trx,
  row: UserRow,
  proof: Proof,
  { passwordHash }: Claim
): Promise<Outcome> {
  if (row.email_proven_at) {
    return { row, notice: proof.password_hash ? 'already_registered' : undefined };
  }
  const proven = { email_proven_at: Date.now(), password_hash: passwordHash };
  await trx.updateTable('users').set(proven).where('id', '=', row.id).execute();
  const endsOlderAccess = row.password_hash !== null && row.password_hash !== passwordHash;
  if (endsOlderAccess) {
    await sessions.endAll(trx, row.id);
    await endProofs(trx, row.email, row.id);
  }
  return { row: { ...row, ...proven }, notice: endsOlderAccess ? 'older_access_ended' : undefined };
}
