import { cleanLine } from '@meal-decider/core/common/text';
import type { Command } from 'commander';

import type { CommandContext } from '../../platform/feature';
import { listReported, review, type ReportedThing } from './reports';

function describe(thing: ReportedThing, publicUrl: string): string {
  const state = thing.hidden_at === null ? 'still shown' : 'hidden';
  return [
    `${thing.id}  ${thing.kind} by @${thing.handle}, ${state}, reports: ${thing.reports}`,
    cleanLine(thing.text),
    thing.photo_url && publicUrl + thing.photo_url,
  ]
    .filter(Boolean)
    .join('\n    ');
}

export function commands(program: Command, context: CommandContext): void {
  const reports = program.command('reports').description('review reported posts and tips');
  reports
    .command('list', { isDefault: true })
    .description('list what awaits review')
    .action(() =>
      context.withPlatform(async (platform) => {
        const lines = (await listReported(platform)).map((thing) =>
          describe(thing, platform.publicUrl)
        );
        console.log(lines.join('\n') || 'Nothing awaits review.');
      })
    );

  const verdicts = [
    ['restore', 'show it again and dismiss its reports', 'Restored'],
    ['remove', 'delete it and its photo for good', 'Removed'],
  ] as const;
  for (const [verdict, description, done] of verdicts) {
    reports
      .command(`${verdict} <id>`)
      .description(description)
      .action(async (id: string) => {
        const kind = await context.withPlatform((platform) =>
          review(platform, id.trim().toLowerCase(), verdict)
        );
        console.log(`${done} the ${kind}.`);
      });
  }
}
