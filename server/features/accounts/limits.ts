import { DAY, HOUR, MINUTE } from '../../platform/durations';
import type { RateLimit } from '../../platform/rate-limits';

const limit = (name: string, max: number, windowMs: number, message: string): RateLimit => ({
  name,
  max,
  windowMs,
  message,
});

const FROM_HERE = 'There have been too many tries from this network.';
const WRONG_PASSWORDS = 'There have been too many wrong passwords.';

// A whole office may share one network, so its limits are wide and those of an address are tight.
export const SIGN_UPS_BY_NETWORK = limit('sign-up', 300, 10 * MINUTE, FROM_HERE);
export const MAILS_BY_NETWORK = limit('mail-network', 100, 10 * MINUTE, FROM_HERE);
export const GUESSES_BY_NETWORK = limit('guess-network', 100, 10 * MINUTE, FROM_HERE);

export const MAILS_BY_ADDRESS = limit(
  'mail',
  5,
  15 * MINUTE,
  'Several mails have gone to this address already.'
);
export const CODES_BY_ADDRESS = limit(
  'code',
  20,
  DAY,
  'There have been too many wrong codes, but a mailed sign-in link still works.'
);
/** For codes that confirm a change. Counted apart, so that a stranger cannot use them up. */
export const CODES_BY_ACCOUNT = limit(
  'account-code',
  20,
  DAY,
  'There have been too many wrong codes.'
);
/** Counted for each network apart, so that one stranger cannot lock the owner out. */
export const PASSWORDS_BY_CALLER = limit('password-caller', 10, 15 * MINUTE, WRONG_PASSWORDS);
export const PASSWORDS_BY_ADDRESS = limit('password', 100, HOUR, WRONG_PASSWORDS);
export const CONFIRMATIONS_BY_ACCOUNT = limit('confirm', 10, 15 * MINUTE, WRONG_PASSWORDS);
