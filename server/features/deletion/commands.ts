import { emailSchema } from '@meal-decider/core/accounts/fields';
import { BACKUP_DAYS, receiptPath } from '@meal-decider/core/deletion/receipt';
import type { Command } from 'commander';
import path from 'node:path';

import type { CommandContext } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { OperatorError } from '../../platform/settings';
import { makeBackup, removeOldBackups, requireEmbeddedDatabase } from './backups/backup';
import { restoreBackup } from './backups/restore';
import { deleteAccount, newReceiptId } from './hide';
import { listUnfinished, retryUnfinished } from './unfinished';

async function deleteByAddress(platform: Platform, typed: string): Promise<void> {
  const user = await platform.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', emailSchema.safeParse(typed).data ?? '')
    .where('deleting_at', 'is', null)
    .executeTakeFirst();
  if (!user) throw new OperatorError('No account has that email address.');
  const receiptId = newReceiptId();
  await deleteAccount(platform, user.id, receiptId);
  console.log(
    `The account is deleted. Its receipt: ${platform.publicUrl}${receiptPath(receiptId)}`
  );
}

async function report(platform: Platform): Promise<void> {
  const unfinished = await listUnfinished(platform);
  if (unfinished.length === 0) console.log('No deletion is unfinished.');
  for (const { receiptId, askedAt, waitsFor, overdue, job, jobKey } of unfinished) {
    const tried = await platform.db
      .selectFrom('jobs')
      .select(['failures', 'last_error'])
      .where('id', '=', `${job.kind}:${jobKey}`)
      .executeTakeFirst();
    const columns = [
      receiptId,
      `asked ${new Date(askedAt).toISOString()}`,
      `waits for the ${waitsFor}`,
      tried?.failures && `failures: ${tried.failures} (${tried.last_error})`,
      overdue && 'OVERDUE',
    ];
    console.log(columns.filter(Boolean).join('  '));
  }
  const late = unfinished.filter(({ overdue }) => overdue).length;
  if (late > 0) throw new OperatorError(`Overdue deletions: ${late}.`);
}

export function commands(program: Command, context: CommandContext): void {
  program
    .command('deletions')
    .description('list unfinished deletions, and exit with 1 if one is overdue')
    .option('--retry', 'run their next steps now')
    .option('--delete <email>', 'delete the account of someone who wrote in; there is no undo')
    .action((options: { retry?: boolean; delete?: string }) =>
      context.withPlatform(async (platform) => {
        if (options.delete !== undefined) await deleteByAddress(platform, options.delete);
        if (options.retry) await retryUnfinished(platform);
        if (options.retry || options.delete) await platform.jobs.runDue();
        await report(platform);
      })
    );

  program
    .command('backup')
    .description(`copy the database and photos, and remove copies older than ${BACKUP_DAYS} days`)
    .argument('[folder]', 'where the copies are kept', 'backups')
    .action(async (folder: string) => {
      requireEmbeddedDatabase(context.settings());
      // First, so that a copy does not outlive its days when the new one fails.
      for (const name of await removeOldBackups(folder)) console.log(`Removed ${name}`);
      const made = await context.withPlatform((platform) => makeBackup(platform, folder));
      console.log(`Backed up to ${made}`);
    });

  program
    .command('restore')
    .description('replace the database with a backup; deleted accounts stay deleted')
    .argument('<backup>', 'a folder that `backup` made')
    .action(async (backup: string) => {
      requireEmbeddedDatabase(context.settings());
      await restoreBackup(context, path.resolve(backup));
      console.log('Restored. Accounts that were deleted since the backup stay deleted.');
    });
}
