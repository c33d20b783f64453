// What the commands print about backups.
import type { Db } from '../../../platform/database/tables';
import { DAY } from '../../../platform/durations';
import { expiryOf } from './backup';
import { madeAtOf } from './copy';
import { knownCopies } from './registry';
import type { RestoreReport } from './restore';

export interface CopyOutOfReach {
  line: string;
  /** It has owed an erasure, or been past its days, for over a day. */
  overdue: boolean;
}

export async function listCopiesOutOfReach(db: Db): Promise<CopyOutOfReach[]> {
  const missed = await db
    .selectFrom('backup_erasures')
    .select(['path', 'at'])
    .where('state', '=', 'out-of-reach')
    .execute();
  return (await knownCopies(db))
    .filter(({ problem }) => problem)
    .map((copy) => {
      const owedSince = missed.filter(({ path }) => path === copy.path).map(({ at }) => at);
      const overdue = Math.min(expiryOf(copy), ...owedSince) + DAY < Date.now();
      const columns = [
        `Backup out of reach: ${copy.path}`,
        copy.problem,
        `erasures it lacks: ${owedSince.length}`,
        overdue && 'OVERDUE',
      ];
      return { line: columns.filter(Boolean).join('  '), overdue };
    });
}

export function describeRestore(report: RestoreReport, backup: string): string {
  const { carried, notCarried, oldDataUnusable, lostAccounts, missingPhotos } = report;
  const why = oldDataUnusable ?? 'the database here could not tell';
  return [
    `Restored the backup of ${new Date(report.backupMadeAt).toISOString()}.`,
    'Every sign-in has ended. Devices keep their records, and send them back at the next sign-in.',
    report.hadOwnLedger
      ? 'Accounts and parts that were erased since the backup stay erased.'
      : 'The server’s own ledger was not here. Erasures that the backups within reach record still hold, but an erasure that reached none of them is undone.',
    carried.length > 0 && `Carried over: ${carried.join('; ')}.`,
    notCarried.length > 0 &&
      `Could not carry over, because ${why}: ${notCarried.join('; ')}. These are as they were in the backup.`,
    `Lost: accounts made since the backup${lostAccounts === undefined ? '' : ` (${lostAccounts})`}, and newer posts, tips, follows, reports, Premium and other changes to profiles, groups and circles.`,
    missingPhotos > 0 && `Photos that are neither in the backup nor here: ${missingPhotos}.`,
    !madeAtOf(backup) &&
      `${backup} does not have the name that \`backup\` gave it, so the server will neither erase from it nor remove it.`,
  ]
    .filter(Boolean)
    .join('\n');
}
