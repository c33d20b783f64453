import type { Command } from 'commander';

import type { CommandContext } from '../../../platform/feature';
import { OperatorError } from '../../../platform/settings';

export function commands(program: Command, context: CommandContext): void {
  program
    .command('import-recipes <path>')
    .description('add schema.org Recipe JSON-LD, a file or a folder, with the pictures beside it')
    .action(async (target: string) => {
      const { importRecipes } = await import('./import-recipes');
      const { added, updated, skipped } = await context.withPlatform(
        (platform) => importRecipes(platform, target, console.log),
        { create: true }
      );
      console.log(`Recipes added: ${added}, updated: ${updated}, skipped: ${skipped}`);
      if (added + updated === 0) throw new OperatorError('Nothing was imported.');
    });
}
