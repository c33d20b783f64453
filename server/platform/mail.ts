import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SECOND } from './durations';
import type { Logger } from './log';
import { digest } from './secrets';
import type { Settings } from './settings';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** When a copy in the outbox is removed. */
  expiresAt: number;
}

// Together these stay under the 15 s after which the app gives up on a call.
const SMTP_TIMEOUTS = {
  connectionTimeout: 4 * SECOND,
  greetingTimeout: 4 * SECOND,
  socketTimeout: 6 * SECOND,
};

const addressTag = (address: string): string => digest(address).slice(0, 16);

/** Sends by SMTP, or without it leaves each letter as a file for the operator to pass on. */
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

  /** Throws if the mail server does not take the letter. Nothing is queued. */
  async send({ to, subject, text, expiresAt }: Letter): Promise<void> {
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
    const file = path.join(this.outbox, `${expiresAt}-${addressTag(to)}-${randomUUID()}.txt`);
    await mkdir(this.outbox, { recursive: true });
    await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`, { mode: 0o600 });
    this.log.warn(`SMTP_URL is not set, so a mail was left in ${file}`);
  }

  /** Removes an address's letters from the outbox. */
  discardFor(address: string): Promise<void> {
    return this.discard((name) => name.split('-')[1] === addressTag(address));
  }

  discardExpired(): Promise<void> {
    return this.discard((name) => parseInt(name, 10) <= Date.now());
  }

  private async discard(matches: (fileName: string) => boolean): Promise<void> {
    await mkdir(this.outbox, { recursive: true });
    for (const name of (await readdir(this.outbox)).filter(matches)) {
      await rm(path.join(this.outbox, name), { force: true });
    }
  }
}
