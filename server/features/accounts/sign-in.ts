import type {
  PasswordSignIn,
  MailSent,
  Registration,
  SignedIn,
} from '@meal-decider/core/accounts/requests';
import { Refusal } from '@meal-decider/core/common/refusal';

import type { Trx } from '../../platform/database/tables';
import { lockAccount } from '../../platform/database/transactions';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../platform/sessions';
import { callerHash, type Caller } from './devices';
import {
  GUESSES_BY_NETWORK,
  PASSWORDS_BY_ADDRESS,
  PASSWORDS_BY_CALLER,
  SIGN_UPS_BY_NETWORK,
} from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { mailProof } from './proofs';
import { createUser, describeUser, findPerson, findUser, handleTaken, type UserRow } from './users';

const wrongLogin = (): Refusal =>
  new Refusal(403, 'wrong_password', 'That email address and password do not match.');

export async function startSession(
  { sessions }: Platform,
  trx: Trx,
  row: UserRow,
  method: Session['method'],
  { deviceName }: Caller
): Promise<SignedIn> {
  const token = await sessions.start(trx, row.id, method, deviceName);
  return { user: await describeUser(trx, row), token };
}

/** The address's account as it stands once its row is held. */
export async function lockByEmail(trx: Trx, email: string): Promise<UserRow | undefined> {
  const seen = await findUser(trx, 'email', email);
  return seen && (await lockAccount(trx, seen.id)) ? findUser(trx, 'id', seen.id) : undefined;
}

/** With SMTP, the account is made only when the mail's link or code comes back. */
export async function register(
  platform: Platform,
  { email, password, displayName, handle, destination }: Registration,
  caller: Caller
): Promise<SignedIn | MailSent> {
  const { db, limits, mail } = platform;
  const { network } = caller;
  await limits.spend(SIGN_UPS_BY_NETWORK, network);
  const passwordHash = password ? await hashPassword(password) : null;

  if (mail.delivery === 'smtp') {
    if (handle && (await findPerson(db, handle))) throw handleTaken();
    return mailProof(platform, {
      email,
      network,
      destination,
      purpose: 'sign-up',
      signUp: {
        display_name: displayName,
        handle: handle ?? null,
        password_hash: passwordHash,
        typed_by: passwordHash && callerHash(caller, passwordHash),
      },
    });
  }

  if (!passwordHash) throw new Refusal(400, 'invalid', 'Choose a password.');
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
    return startSession(platform, trx, row, 'password', caller);
  });
}

export async function logIn(
  platform: Platform,
  { email, password }: PasswordSignIn,
  caller: Caller
): Promise<SignedIn> {
  const { network } = caller;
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
    return startSession(platform, trx, row, 'password', caller);
  });
}
