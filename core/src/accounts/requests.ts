import * as z from '../z';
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
  password: newPasswordSchema,
  handle: z.optional(handleSchema),
});

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });

export const magicLinkSchema = z.object({
  email: emailSchema,
  /** Chooses the mail's words. The link and code of each purpose do the same. */
  purpose: z.optional(z.enum(['sign-in', 'reset', 'confirm'])),
});

export const verifySchema = z
  .object({
    token: z.optional(z.string().check(z.trim(), z.maxLength(200, 'That link is not valid.'))),
    email: z.optional(emailSchema),
    code: z.optional(codeSchema),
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
});

/** Within minutes of signing in by mail, neither the current password nor a code is needed. */
export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: z.optional(passwordSchema),
  code: z.optional(codeSchema),
});

export const mailSentSchema = z.object({
  /** `outbox`: the server sends no mail, and whoever runs it has to pass the letter on. */
  delivery: z.enum(['smtp', 'outbox']),
});

export const signedInSchema = z.object({
  user: userSchema,
  token: z.string(),
  /**
   * What else a mailed link or code did. `needs_name`: it made an account with a stand-in name.
   * `older_access_ended`: it was the address's first proof, which ended the password and sign-ins
   * from before. `already_registered`: a sign-up found an account, whose password is unchanged.
   */
  notice: z.optional(z.enum(['needs_name', 'older_access_ended', 'already_registered'])),
});

export type Registration = z.infer<typeof registerSchema>;
export type PasswordSignIn = z.infer<typeof loginSchema>;
export type MagicLinkRequest = z.infer<typeof magicLinkSchema>;
export type Verification = z.infer<typeof verifySchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type MailSent = z.infer<typeof mailSentSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
