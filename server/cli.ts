#!/usr/bin/env node
import { Command } from 'commander';
import { networkInterfaces } from 'node:os';

import { version } from '../package.json';
import { FEATURES } from './features';
import { isOutage } from './platform/database/faults';
import { isDamage } from './platform/database/sqlite-thread';
import type { CommandContext } from './platform/feature';
import { adoptFileStore, refuseOtherFileStore } from './platform/files/identity';
import { FileStoreError } from './platform/files/s3';
import { codeOf } from './platform/log';
import { Platform } from './platform/platform';
import { OperatorError, readSettings } from './platform/settings';
import { serve } from './serve';

const context: CommandContext = {
  settings: () => readSettings(process.env),
  features: FEATURES,
  async withPlatform(work, { create, adoptFiles } = {}) {
    const platform = await Platform.open(context.settings(), FEATURES, process.stderr, {
      mustExist: !create,
    });
    try {
      await (adoptFiles ? adoptFileStore : refuseOtherFileStore)(platform.db, platform.files);
      return await work(platform);
    } finally {
      await platform.close();
    }
  },
};

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new OperatorError('This machine is on no local network.');
  return found.address;
}

async function serveUntilSignal({ lan }: { lan?: boolean }): Promise<void> {
  const settings = context.settings();
  if (settings.smtpUrl && !settings.publicUrl && !lan) {
    console.warn(
      'PUBLIC_URL is not set, so mailed links will point at this machine’s own address.'
    );
  }
  const lanHost = lan ? lanAddress() : undefined;
  const platform = await Platform.open(lan ? { ...settings, host: '0.0.0.0' } : settings, FEATURES);
  const server = await serve(platform);
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  console.log(`Meal Decider is running at ${server.url}`);
  if (lanHost) {
    platform.publicUrl = settings.publicUrl ?? server.url.replace('localhost', lanHost);
    const { default: qr } = await import('qrcode');
    console.log(`On a phone in the same network, open ${platform.publicUrl}`);
    console.log(await qr.toString(platform.publicUrl, { type: 'terminal', small: true }));
  }
  await signalled;
  await server.stop();
}

/** The words for a failure that the operator can mend, or undefined for a fault of ours. */
function explain(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = codeOf(error) ?? '';
  if (code === 'EADDRINUSE') return 'That port is in use. Set PORT to another.';
  if (error instanceof OperatorError || error instanceof FileStoreError) return error.message;
  if (isDamage(error)) return `The database is damaged (${error.message}). Restore a backup.`;
  if (isOutage(error) || /^(28|3D)/.test(code)) {
    return `The database cannot be used: ${error.message || code}.`;
  }
  const isPlain = error.name === 'Refusal' || 'syscall' in error;
  return isPlain ? error.message : undefined;
}

const program = new Command('meal-decider').version(version);
program
  .command('serve')
  .description('serve the API and the web app')
  .option('--lan', 'open it to the local network and print a QR code')
  .action(serveUntilSignal);
for (const feature of FEATURES) feature.commands?.(program, context);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error) ?? error);
  process.exitCode = 1;
}
