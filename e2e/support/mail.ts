import { startSmtp } from '../../server/testing/mail';
import { test } from './test';

/** A test whose server sends its mail over STARTTLS to `smtp`. */
export const withMail = test.extend({
  // eslint-disable-next-line no-empty-pattern
  smtp: async ({}, use) => {
    const smtp = await startSmtp({ starttls: true });
    await use(smtp);
    await smtp.stop();
  },
  serverSettings: ({ smtp }, use) => use({ SMTP_URL: smtp.url }),
});
