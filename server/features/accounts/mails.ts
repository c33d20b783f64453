import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';

import type { Message } from '../../platform/mail';
import type { Purpose } from './tables';

// Anyone can have these sent to any address, so they hold nothing that the sender typed.

type Words = Pick<Message, 'subject' | 'text'>;

interface Template {
  subject: string;
  opening: string;
  carries: 'link and code' | 'code' | 'nothing';
}

const SIGN_IN: Template = {
  subject: 'Sign in to Meal Decider',
  opening: 'Here is your way in to Meal Decider.',
  carries: 'link and code',
};

const NO_ACCOUNT: Template = {
  subject: 'No Meal Decider account has this address',
  opening:
    'Someone asked for a code to manage a Meal Decider account, but none has this address. If it was you, try another address of yours.',
  carries: 'nothing',
};

const TEMPLATES: Record<Purpose, { withAccount: Template; without: Template }> = {
  'sign-in': { withAccount: SIGN_IN, without: SIGN_IN },
  'sign-up': {
    withAccount: {
      subject: 'You already have a Meal Decider account',
      opening:
        'Someone tried to sign up with this address, which has an account. If it was you, sign in.',
      carries: 'link and code',
    },
    without: {
      subject: 'Finish signing up for Meal Decider',
      opening: 'Confirm this address to create your account.',
      carries: 'link and code',
    },
  },
  reset: {
    withAccount: {
      subject: 'Reset your Meal Decider password',
      opening: 'Sign in with this mail, and then choose a new password.',
      carries: 'link and code',
    },
    without: NO_ACCOUNT,
  },
  delete: {
    withAccount: {
      ...SIGN_IN,
      opening: 'Sign in with this mail. Nothing is deleted until you confirm it on the next page.',
    },
    without: NO_ACCOUNT,
  },
  confirm: {
    withAccount: {
      subject: 'Confirm that it’s you on Meal Decider',
      opening:
        'This code confirms a change to your account, such as a new password or address, or a deletion.',
      carries: 'code',
    },
    without: NO_ACCOUNT,
  },
  'new-address': {
    withAccount: {
      subject: 'This address already has a Meal Decider account',
      opening:
        'Someone tried to move another account to this address. An address has one account, so nothing has changed.',
      carries: 'nothing',
    },
    without: {
      subject: 'Confirm your new address for Meal Decider',
      opening: 'This code moves your Meal Decider account to this address.',
      carries: 'code',
    },
  },
};

interface ProofDetails {
  hasAccount: boolean;
  publicUrl: string;
  token: string;
  code: string;
}

export function proofMail(
  purpose: Purpose,
  { hasAccount, publicUrl, token, code }: ProofDetails
): Words {
  const { subject, opening, carries } = TEMPLATES[purpose][hasAccount ? 'withAccount' : 'without'];
  if (carries === 'nothing') return { subject, text: opening };
  const link = `${publicUrl}/sign-in?token=${token}${purpose === 'reset' ? '&reset=true' : ''}`;
  const paragraphs = [
    opening,
    `Your code: ${code}`,
    carries === 'link and code' && `Or open this link:\n${link}`,
    `It works once, for ${PROOF_MINUTES} minutes. Give it to nobody else. If you did not ask for it, ignore this mail.`,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

export const addressChangedMail = (publicUrl: string): Words => ({
  subject: 'Your Meal Decider account has a new address',
  text: [
    'The Meal Decider account that used this address has moved to another, and this one no longer signs in to it.',
    `If that was not you, tell whoever runs ${publicUrl} at once.`,
  ].join('\n\n'),
});
