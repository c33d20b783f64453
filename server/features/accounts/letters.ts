import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import type { MagicLinkRequest } from '@meal-decider/core/accounts/requests';

export type Occasion = NonNullable<MagicLinkRequest['purpose']> | 'sign-up' | 'already-registered';

// Anyone can have these sent to any address, so they hold nothing that the sender typed.
const WORDS: Record<Occasion, { subject: string; opening: string }> = {
  'sign-in': {
    subject: 'Sign in to Meal Decider',
    opening: 'Here is your way in to Meal Decider.',
  },
  'sign-up': {
    subject: 'Finish signing up for Meal Decider',
    opening: 'Confirm this address to create your account, with the password that you just chose.',
  },
  'already-registered': {
    subject: 'You already have a Meal Decider account',
    opening:
      'Someone tried to sign up with this address, which has an account. If it was you, sign in.',
  },
  reset: {
    subject: 'Reset your Meal Decider password',
    opening: 'Sign in with this mail, and then choose a new password.',
  },
  confirm: {
    subject: 'Confirm that it’s you on Meal Decider',
    opening: 'This code confirms a change to your account, such as a new password or its deletion.',
  },
};

export function proofLetter(
  occasion: Occasion,
  { publicUrl, token, code }: { publicUrl: string; token: string; code: string }
): { subject: string; text: string } {
  const { subject, opening } = WORDS[occasion];
  const link = `${publicUrl}/sign-in?token=${token}${occasion === 'reset' ? '&reset=true' : ''}`;
  const paragraphs = [
    opening,
    `Your code: ${code}`,
    occasion !== 'confirm' && `Or open this link:\n${link}`,
    `It works once, for ${PROOF_MINUTES} minutes. Give it to nobody else. If you did not ask for it, ignore this mail.`,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
