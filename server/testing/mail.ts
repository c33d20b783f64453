import { simpleParser } from 'mailparser';
import { readdir, readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { SMTPServer } from 'smtp-server';

function read(to: string, text: string) {
  const link = /https?:\S+/.exec(text)?.[0];
  const token = link && new URL(link).searchParams.get('token');
  return { to, text, link, token, code: /code: (\d+)/.exec(text)?.[1] };
}

/** The mails to an address in a server's outbox, oldest first. */
export async function outboxOf(dataDir: string, address: string) {
  const folder = path.join(dataDir, 'outbox');
  const names = (await readdir(folder).catch(() => [])).sort();
  const texts = await Promise.all(
    names.map((name) => readFile(path.join(folder, name), 'utf8').catch(() => ''))
  );
  return texts
    .filter((text) => text.startsWith(`To: ${address}\n`))
    .map((text) => read(address, text));
}

/**
 * A real SMTP server on loopback. Give `url` as SMTP_URL; set `refusing` to make it fail. With
 * `starttls` it takes mail only after STARTTLS and a login, under a self-signed certificate.
 */
export async function startSmtp({ starttls = false } = {}) {
  const received: (ReturnType<typeof read> & { subject?: string; from?: string })[] = [];
  const server = new SMTPServer({
    disabledCommands: starttls ? [] : ['AUTH', 'STARTTLS'],
    onAuth: ({ username, password }, { secure }, done) =>
      secure && password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
    disableReverseLookup: true,
    onConnect: (_session, done) => done(smtp.refusing ? new Error('Try later') : undefined),
    async onData(stream, session, done) {
      const { text = '', subject, from } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        received.push({ ...read(address, text), subject, from: from?.text });
      }
      done();
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  // A client that turns the certificate down hangs up, which the server reports as an error.
  server.on('error', () => undefined);
  const host = `127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  const smtp = {
    url: starttls
      ? `smtp://meals:p%40ss@${host}?requireTLS=true&tls.rejectUnauthorized=false`
      : `smtp://${host}`,
    refusing: false,
    received,
    mailsTo: (address: string) => received.filter(({ to }) => to === address),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return smtp;
}
