import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SECOND } from './durations';
import type { Logger } from './log';
import type { Settings } from './settings';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
  /** Set when the address is not that account's own, so that its deletion finds the copy. */
  accountId?: string;
  /** When a copy in the outbox is removed. */
  expiresAt: number;
}

// Together these stay under the 15 s after which the app gives up on a call.
const SMTP_TIMEOUTS = {
  connectionTimeout: 4 * SECOND,
  greetingTimeout: 4 * SECOND,
  socketTimeout: 6 * SECOND,
};

/** Sends by SMTP, or without it leaves each message as a file for the operator to pass on. */
export class Mail {
  readonly delivery: 'smtp' | 'outbox';
  readonly outbox: string;

  constructor(
    private readonly settings: Settings,
    private readonly log: Logger
  ) {
    this.delivery = settings.smtpUrl ? 'smtp' : 'outbox';
    this.outbox = path.join(settings.dataDir, 'outbox');
  }

  /** Throws if the mail server does not take the message. Nothing is queued. */
  async send({ to, subject, text, accountId, expiresAt }: Message): Promise<void> {
    const { smtpUrl, mailFrom, publicUrl = 'http://localhost' } = this.settings;
    if (smtpUrl) {
      const { createTransport } = await import('nodemailer');
      await createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }).sendMail({
        from: mailFrom ?? `Meal Decider <no-reply@${new URL(publicUrl).hostname}>`,
        to: { name: '', address: to },
        subject,
        text,
      });
      return;
    }
    // The name goes in the log, so it says nothing of the address.
    const file = path.join(this.outbox, `${expiresAt}-${randomUUID()}.txt`);
    const headers = [`To: ${to}`, `Subject: ${subject}`];
    if (accountId) headers.push(`Account: ${accountId}`);
    await mkdir(this.outbox, { recursive: true });
    await writeFile(file, `${headers.join('\n')}\n\n${text}\n`, { mode: 0o600 });
    this.log.warn(`SMTP_URL is not set, so a mail was left in ${file}`);
  }

  /** Removes from the outbox what is for an address, or about an account. */
  discardFor(address: string, accountId?: string): Promise<void> {
    return this.discard(async (name) => {
      // A file that has gone since it was listed matches nothing.
      const text = await readFile(path.join(this.outbox, name), 'utf8').catch(() => '');
      return text.startsWith(`To: ${address}\n`) || text.includes(`\nAccount: ${accountId}\n`);
    });
  }

  discardExpired(): Promise<void> {
    return this.discard(async (name) => parseInt(name, 10) <= Date.now());
  }

  private async discard(matches: (fileName: string) => Promise<boolean>): Promise<void> {
    await mkdir(this.outbox, { recursive: true });
    for (const name of await readdir(this.outbox)) {
      if (await matches(name)) await rm(path.join(this.outbox, name), { force: true });
    }
  }
}
