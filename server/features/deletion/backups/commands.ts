import { BACKUP_DAYS } from '@meal-decider/core/deletion/receipt';
import type { Command } from 'commander';
import path from 'node:path';

import type { CommandContext } from '../../../platform/feature';
import type { Platform } from '../../../platform/platform';
import { OperatorError } from '../../../platform/settings';
import { requireEmbeddedDatabase } from './backup';
import { DEFAULT_FOLDER } from './copy';
import { forgetCopy, knownCopies } from './registry';
import { describeRestore } from './report';
import { restoreBackup } from './restore';
import { backUp, tendCopies } from './tend';

async function forget({ db }: Platform, target: string): Promise<void> {
  const copies = (await knownCopies(db)).filter((copy) =>
    [copy.path, path.dirname(copy.path)].includes(target)
  );
  if (copies.length === 0) throw new OperatorError(`The server knows of no backup at ${target}.`);
  for (const copy of copies) {
    await forgetCopy(db, copy.path);
    console.log(`Forgot ${copy.path}`);
  }
}

export function backupCommands(program: Command, context: CommandContext): void {
  program
    .command('backup')
    .description(`copy the database and photos; the server keeps each copy for ${BACKUP_DAYS} days`)
    .argument('[folder]', 'where the copies are kept', DEFAULT_FOLDER)
    .option('--forget <path>', 'make no copy, and drop one that is gone for good, or its folder')
    .action(async (folder: string, options: { forget?: string }) => {
      requireEmbeddedDatabase(context.settings());
      await context.withPlatform(async (platform) => {
        if (options.forget !== undefined) return forget(platform, path.resolve(options.forget));
        const { made, removed } = await backUp(platform, folder);
        console.log(`Backed up to ${made}`);
        for (const copy of removed) console.log(`Removed ${copy}`);
      });
    });

  program
    .command('restore')
    .description('replace the database with a backup, and say what could not be carried over')
    .argument('<backup>', 'a folder that `backup` made')
    .action(async (typed: string) => {
      requireEmbeddedDatabase(context.settings());
      const backup = path.resolve(typed);
      const report = await restoreBackup(context, backup).catch((error: unknown) => {
        console.error('Nothing was restored, and the database is as it was.');
        throw error;
      });
      console.log(describeRestore(report, backup));
      await context.withPlatform(async (platform) => {
        await platform.jobs.runDue();
        await tendCopies(platform);
      });
    });
}
