import { cleanLine, foldText, typedText } from '../common/text';
import * as z from '../z';

export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 200;
const HANDLE_MIN = 3;
const HANDLE_MAX = 20;
export const CODE_LENGTH = 6;
/** How long a mailed link and its code work. */
export const PROOF_MINUTES = 15;

const EMAIL_MAX = 254;
// Any script is welcome. What is left out could make one address read as several in a header.
const EMAIL = /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/;

export const emailSchema = z.string('Enter your email address.').check(
  z.overwrite((typed) => cleanLine(typed).toLowerCase()),
  z.minLength(1, 'Enter your email address.'),
  z.refine(
    (email) => email.length <= EMAIL_MAX && EMAIL.test(email),
    'Enter an email address such as name@example.com.'
  )
);

/** A password offered as proof. Spaces and case count. */
export const passwordSchema = z
  .string('Enter your password.')
  .check(
    z.minLength(1, 'Enter your password.'),
    z.maxLength(PASSWORD_MAX, `A password has at most ${PASSWORD_MAX} characters.`)
  );

export const newPasswordSchema = z
  .string('Choose a password.')
  .check(
    z.minLength(PASSWORD_MIN, `Use at least ${PASSWORD_MIN} characters for your password.`),
    z.maxLength(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters for your password.`)
  );

export const displayNameSchema = typedText({ what: 'your name', max: 40 });

const bareHandle = (typed: string): string => cleanLine(typed).replace(/^@/, '');

/** The form in which handles are compared. */
export function handleKey(typed: string): string {
  return bareHandle(typed).toLowerCase();
}

const HANDLE_LENGTH = `A handle has ${HANDLE_MIN} to ${HANDLE_MAX} characters.`;

export const handleSchema = z
  .string('Enter a handle.')
  .check(
    z.overwrite(bareHandle),
    z.minLength(HANDLE_MIN, HANDLE_LENGTH),
    z.maxLength(HANDLE_MAX, HANDLE_LENGTH),
    z.regex(/^\w*$/, 'A handle has only the letters a to z, digits and underscores.')
  );

/** A handle made from a name, ending in `suffix`. It never draws on the address, which is private. */
export function suggestHandle(displayName: string, suffix = ''): string {
  const letters = foldText(displayName).replace(/[^a-z\d]/g, '');
  const stem = letters.length >= HANDLE_MIN ? letters : `${letters}eats`;
  return stem.slice(0, HANDLE_MAX - suffix.length) + suffix;
}

/** A code as typed or pasted, without its spaces and dashes, and with full-width digits made plain. */
function tidyCode(typed: string): string {
  return cleanLine(typed.normalize('NFKC')).replace(/[\s\u2010-\u2015-]/g, '');
}

const CODE_SHAPE = `Enter the ${CODE_LENGTH} digits from the mail.`;

export const codeSchema = z
  .string(CODE_SHAPE)
  .check(z.overwrite(tidyCode), z.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_SHAPE));
