import { hash, verify } from '@node-rs/argon2';

import { unavailable } from '../../platform/http/errors';
import { newSecret } from '../../platform/secrets';

// OWASP's argon2id settings. The library's default algorithm is argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** About two seconds of work. Past that, waiting callers would only time out. */
const MAX_WAITING = 256;

let waiting = 0;
let decoy: Promise<string> | undefined;

async function inLine<T>(work: () => Promise<T>): Promise<T> {
  if (waiting >= MAX_WAITING) throw unavailable();
  waiting += 1;
  try {
    return await work();
  } finally {
    waiting -= 1;
  }
}

/** Keyboards differ in how they compose accents, so passwords are normalised first. */
export function hashPassword(password: string): Promise<string> {
  return inLine(() => hash(password.normalize('NFKC'), COST));
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string
): Promise<boolean> {
  const against = stored ?? (await (decoy ??= hash(newSecret(), COST)));
  return inLine(() => verify(against, password.normalize('NFKC')));
}
