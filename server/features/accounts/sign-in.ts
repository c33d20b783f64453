import type {
  PasswordSignIn,
  MailSent,
  Registration,
  SignedIn,
  Verification,
} from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';

import type { Trx } from '../../platform/database/tables';
import { lockAccount } from '../../platform/database/transactions';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/sessions';
import {
  CODES_BY_ADDRESS,
  GUESSES_BY_NETWORK,
  PASSWORDS_BY_ADDRESS,
  PASSWORDS_BY_CALLER,
  SIGN_UPS_BY_NETWORK,
} from './limits';
import { hashPassword, passwordMatches } from './passwords';
import {
  mailProof,
  proofExpired,
  proofOfCode,
  proofOfLink,
  spendProof,
  type Proof,
} from './proofs';
import { createUser, describeUser, findPerson, findUser, handleTaken, type UserRow } from './users';

/** For an account made by a link alone, until the app has asked for a name. */
const STAND_IN_NAME = 'Guest';

const wrongLogin = (): Refusal =>
  new Refusal(403, 'wrong_password', 'That email address and password do not match.');

async function admit(
  { sessions }: Platform,
  trx: Trx,
  row: UserRow,
  method: Session['method']
): Promise<SignedIn> {
  return { user: await describeUser(trx, row), token: await sessions.start(trx, row.id, method) };
}

/** The address's account as it stands once its row is held. */
async function lockByEmail(trx: Trx, email: string): Promise<UserRow | undefined> {
  const seen = await findUser(trx, 'email', email);
  return seen && (await lockAccount(trx, seen.id)) ? findUser(trx, 'id', seen.id) : undefined;
}

/** With SMTP, the account is made only when the mail's link or code comes back. */
export async function register(
  platform: Platform,
  { email, password, displayName, handle }: Registration,
  network: string
): Promise<SignedIn | MailSent> {
  const { db, limits, mail } = platform;
  await limits.spend(SIGN_UPS_BY_NETWORK, network);
  const passwordHash = await hashPassword(password);

  if (mail.delivery === 'smtp') {
    if (handle && (await findPerson(db, handle))) throw handleTaken();
    const known = await findUser(db, 'email', email);
    return mailProof(platform, {
      email,
      network,
      occasion: known?.email_proven_at ? 'already-registered' : 'sign-up',
      signUp: { display_name: displayName, handle: handle ?? null, password_hash: passwordHash },
    });
  }

  return platform.transact(async (trx) => {
    const row = await createUser(trx, {
      email,
      displayName,
      handle,
      passwordHash,
      emailProven: false,
    });
    if (!row) {
      throw new Refusal(409, 'email_taken', 'That email address has an account. Sign in instead.');
    }
    if (handle && row.handle !== handle) throw handleTaken();
    return admit(platform, trx, row, 'password');
  });
}

export async function logIn(
  platform: Platform,
  { email, password }: PasswordSignIn,
  network: string
): Promise<SignedIn> {
  const checkedHash = await platform.limits.countFailure(
    [
      [PASSWORDS_BY_CALLER, `${email} ${network}`],
      [GUESSES_BY_NETWORK, network],
      [PASSWORDS_BY_ADDRESS, email],
    ],
    async () => {
      const stored = (await findUser(platform.db, 'email', email))?.password_hash;
      if (!(await passwordMatches(stored, password))) throw wrongLogin();
      return stored;
    }
  );
  return platform.transact(async (trx) => {
    // The password may have been changed or ended while it was being checked.
    const row = await lockByEmail(trx, email);
    if (!row || row.password_hash !== checkedHash) throw wrongLogin();
    return admit(platform, trx, row, 'password');
  });
}

export async function verify(
  platform: Platform,
  { token, email = '', code = '' }: Verification,
  network: string
): Promise<SignedIn> {
  const { db, limits, mail } = platform;
  const proof = token
    ? await proofOfLink(db, token)
    : await limits.countFailure(
        [
          [GUESSES_BY_NETWORK, network],
          [CODES_BY_ADDRESS, email],
        ],
        () => proofOfCode(db, email, code)
      );
  const signedIn = await platform.transact(async (trx) => {
    const known = await lockByEmail(trx, proof.email);
    await spendProof(trx, proof);
    const { row, notice } = known
      ? await welcomeBack(platform, trx, known, proof)
      : await welcome(trx, proof);
    return { ...(await admit(platform, trx, row, 'mail')), notice };
  });
  await mail.discardFor(proof.email);
  return signedIn;
}

interface Arrival {
  row: UserRow;
  notice?: SignedIn['notice'];
}

async function welcome(trx: Trx, proof: Proof): Promise<Arrival> {
  const row = await createUser(trx, {
    email: proof.email,
    displayName: proof.display_name ?? STAND_IN_NAME,
    handle: proof.handle,
    passwordHash: proof.password_hash,
    emailProven: proof.mailed === 1,
  });
  if (!row) throw proofExpired();
  return { row, notice: proof.display_name ? undefined : 'needs_name' };
}

async function welcomeBack(
  platform: Platform,
  trx: Trx,
  row: UserRow,
  proof: Proof
): Promise<Arrival> {
  if (row.email_proven_at || !proof.mailed) {
    return { row, notice: proof.password_hash ? 'already_registered' : undefined };
  }
  // Anyone could have signed up with this address before the server sent mail.
  const proven = { email_proven_at: Date.now(), password_hash: proof.password_hash };
  await trx.updateTable('users').set(proven).where('id', '=', row.id).execute();
  await platform.sessions.endAll(trx, row.id);
  return { row: { ...row, ...proven }, notice: 'older_access_ended' };
}
