import { hashPassword } from '../features/accounts/passwords';
import { createUser, describeUser } from '../features/accounts/users';
import type { Platform } from '../platform/platform';
import { detailsFor, type Details } from './client';

const hashes = new Map<string, Promise<string>>();

/** Writes a signed-in account to the database: quick, and free of rate limits and mail. */
export async function createAccount(platform: Platform, given?: Details) {
  const { password, ...details } = detailsFor(given);
  if (!hashes.has(password)) hashes.set(password, hashPassword(password));
  const passwordHash = await hashes.get(password)!;
  const emailProven = platform.mail.delivery === 'smtp';
  return platform.transact(async (trx) => {
    const row = await createUser(trx, { ...details, passwordHash, emailProven });
    if (!row) throw new Error(`${details.email} is taken`);
    const token = await platform.sessions.start(trx, row.id, 'password');
    return { user: await describeUser(trx, row), token };
  });
}
