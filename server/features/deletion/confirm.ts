import { RECEIPT_DAYS, receiptPath } from '@meal-decider/core/deletion/receipt';

import { DAY, HOUR } from '../../platform/durations';
import type { Job } from '../../platform/jobs/job';
import { findDeletion } from './receipts';
import { dropAddress } from './wipe';

// Short of a day by more than the longest back-off, so that the last try falls within it.
const KEEP_TRYING_MS = DAY - HOUR;

const mailWith = (receiptUrl: string): string =>
  [
    'Your Meal Decider account has been erased, with its records and photos.',
    `Your receipt is at this link for ${RECEIPT_DAYS} days. It holds nothing about you.\n${receiptUrl}`,
    'If you paid for Premium through an app store, cancel the subscription there.',
    'This is our last mail. Your address is dropped once it has been sent.',
  ].join('\n\n');

/** A job of its own, so that a mail server that is down never delays an erasure. */
export const confirmErasure: Job<string> = {
  kind: 'confirm-erasure',
  async run(platform, receiptId) {
    const { email, erased_at } = (await findDeletion(platform.db, receiptId)) ?? {};
    if (!email || !erased_at) return;
    if (platform.mail.delivery === 'smtp' && Date.now() < erased_at + KEEP_TRYING_MS) {
      await platform.mail.send({
        to: email,
        subject: 'Your Meal Decider account has been erased',
        text: mailWith(platform.publicUrl + receiptPath(receiptId)),
        expiresAt: Date.now(),
      });
    }
    await platform.transact((trx) => dropAddress(platform, trx, receiptId));
  },
};
