import { emailSchema } from '@meal-decider/core/accounts/fields';
import { receiptPath } from '@meal-decider/core/deletion/receipt';
import type { Command } from 'commander';

import type { CommandContext } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { OperatorError } from '../../platform/settings';
import { backupCommands } from './backups/commands';
import { listCopiesOutOfReach } from './backups/report';
import { tendCopies } from './backups/tend';
import { deleteAccount, newReceiptId } from './hide';
import { listUnfinished, retryUnfinished } from './unfinished';
import { wipePostgres } from './wipe-postgres';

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
  const copies = await listCopiesOutOfReach(platform.db);
  if (unfinished.length + copies.length === 0) console.log('No deletion is unfinished.');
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
  for (const { line } of copies) console.log(line);
  const late = [...unfinished, ...copies].filter(({ overdue }) => overdue).length;
  if (late > 0) throw new OperatorError(`Overdue deletions: ${late}.`);
}

export function commands(program: Command, context: CommandContext): void {
  program
    .command('deletions')
    .description(
      'list unfinished deletions and backups out of reach; exit with 1 if one is overdue'
    )
    .option('--retry', 'run their next steps now')
    .option('--delete <email>', 'delete the account of someone who wrote in; there is no undo')
    .action((options: { retry?: boolean; delete?: string }) =>
      context.withPlatform(async (platform) => {
        if (options.delete !== undefined) await deleteByAddress(platform, options.delete);
        if (options.retry) await retryUnfinished(platform);
        if (options.retry || options.delete) await platform.jobs.runDue();
        if (options.retry) await tendCopies(platform, { hurry: true });
        await report(platform);
      })
    );

  program
    .command('wipe')
    .description('clear erased bytes from PostgreSQL’s files; it locks each table in turn')
    .action(async () => {
      if (!context.settings().databaseUrl) {
        throw new OperatorError('The server wipes SQLite itself. `deletions --retry` does so now.');
      }
      console.log(`Wiped. Receipts that now say so: ${await context.withPlatform(wipePostgres)}.`);
    });

  backupCommands(program, context);
}
