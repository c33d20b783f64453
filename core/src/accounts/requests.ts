import { instantSchema } from '../common/calendar';
import * as z from '../z';
import { destinationSchema } from './destination';
import {
  codeSchema,
  displayNameSchema,
  emailSchema,
  handleSchema,
  newPasswordSchema,
  passwordSchema,
} from './fields';
import { userSchema } from './user';

export const registerSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  /** Needed only where the server sends no mail. */
  password: z.optional(newPasswordSchema),
  handle: z.optional(handleSchema),
  destination: z.optional(destinationSchema),
});

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });

export const magicLinkSchema = z.object({
  email: emailSchema,
  /**
   * Only `sign-in` may make an account. `reset` and `delete` sign in to one that exists, and
   * `confirm` mails a code for someone who is signed in already.
   */
  purpose: z.optional(z.enum(['sign-in', 'reset', 'delete', 'confirm'])),
  destination: z.optional(destinationSchema),
});

export const verifySchema = z
  .object({
    token: z.optional(z.string().check(z.trim(), z.maxLength(200, 'That link is not valid.'))),
    email: z.optional(emailSchema),
    code: z.optional(codeSchema),
    /**
     * A password chosen before the address was proven lasts only if it is given here. Null says
     * that the person has none to give.
     */
    password: z.optional(z.nullable(passwordSchema)),
    /** Answers 409 `password_check`, and uses nothing up, where giving a password would keep one. */
    checkPassword: z.optional(z.boolean()),
  })
  .check(
    z.refine(
      ({ token, email, code }) => Boolean(token ?? (email && code)),
      'Give the link’s token, or the email address and its code.'
    )
  );

export const profileChangeSchema = z.object({
  displayName: z.optional(displayNameSchema),
  /** Null asks for a free handle made from the name. */
  handle: z.optional(z.nullable(handleSchema)),
  avatarUrl: z.optional(z.nullable(z.string().check(z.maxLength(200, 'That is not a photo.')))),
  email: z.optional(
    z.unknown().check(z.refine(() => false, 'A new address needs proof. Change it under Account.'))
  ),
});

/** Proves the account, and mails a code to the new address. */
export const emailChangeSchema = z.object({
  email: emailSchema,
  password: z.optional(passwordSchema),
  code: z.optional(codeSchema),
});

/** Proves the new address. */
export const emailProofSchema = z.object({ email: emailSchema, code: codeSchema });

export const deviceListSchema = z.object({
  devices: z.array(
    z.object({ id: z.string(), name: z.string(), current: z.boolean(), lastUsedAt: instantSchema })
  ),
});

/** Within minutes of signing in by mail, neither the current password nor a code is needed. */
export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: z.optional(passwordSchema),
  code: z.optional(codeSchema),
});

export const mailSentSchema = z.object({
  /** `outbox`: the server sends no mail, and whoever runs it has to pass the message on. */
  delivery: z.enum(['smtp', 'outbox']),
});

export const signedInSchema = z.object({
  user: userSchema,
  token: z.string(),
  /**
   * What else a mailed link or code did. `needs_name`: it made an account with a stand-in name.
   * `older_access_ended`: it was the address's first proof, which ended the password and sign-ins
   * from before. `already_registered`: a sign-up found an account, whose password is unchanged.
   * `password_not_set`: a sign-up's password was not given again, so the account has none.
   */
  notice: z.optional(
    z.enum(['needs_name', 'older_access_ended', 'already_registered', 'password_not_set'])
  ),
  /** As given when the mail was asked for. */
  destination: z.optional(destinationSchema),
});

export type Registration = z.infer<typeof registerSchema>;
export type PasswordSignIn = z.infer<typeof loginSchema>;
export type MagicLinkRequest = z.infer<typeof magicLinkSchema>;
export type Verification = z.infer<typeof verifySchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type EmailChange = z.infer<typeof emailChangeSchema>;
export type EmailProof = z.infer<typeof emailProofSchema>;
export type Device = z.infer<typeof deviceListSchema>['devices'][number];
export type MailSent = z.infer<typeof mailSentSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
