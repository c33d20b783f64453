import type { Command } from 'commander';
import { resolve } from 'node:path';

import type { CommandContext } from '../../../platform/feature';
import type { OnProgress } from './extract';

/** Prints a line at each tenth of each step, which reads as well in a log as in a terminal. */
function progressPrinter(): OnProgress {
  let last = '';
  return (step, share) => {
    const line = `${step}: ${Math.floor(share * 10) * 10}%`;
    if (line !== last) console.error(line);
    last = line;
  };
}

export function commands(program: Command, context: CommandContext): void {
  program
    .command('import-places <file>')
    .description('load restaurants, cafes and fast food from an OpenStreetMap .osm.pbf extract')
    .action(async (file: string) => {
      const { importPlaces } = await import('./import-places');
      const { places, newAreas, delisted } = await context.withPlatform(
        (platform) => importPlaces(platform, resolve(file), progressPrinter()),
        { create: true }
      );
      const total = [...places.values()].reduce((sum, count) => sum + count, 0);
      const count = (kind: string): number => places.get(kind) ?? 0;
      console.log(
        `Places imported: ${total} (restaurants ${count('restaurant')}, cafes ${count('cafe')}, fast food ${count('fast-food')})`
      );
      console.log(`New streets and districts: ${newAreas}`);
      console.log(`Places no longer listed: ${delisted}`);
    });
}
