import { removeDatabase } from '../../platform/database/sqlite-thread';
import type { Feature } from '../../platform/feature';
import { stagedPathIn } from './backups/restore';
import { backupMigrations, backupTables } from './backups/tables';
import { tendBackups } from './backups/tend';
import { commands } from './commands';
import { confirmErasure } from './confirm';
import { runErasure } from './erase';
import { applyLedger, fateOf } from './hide';
import { personalData } from './personal-data';
import { expireReceipts } from './receipts';
import { routes } from './routes';
import { migrations } from './tables';
import { wipeStorage } from './wipe';

export const deletion: Feature = {
  name: 'deletion',
  migrations: [...migrations, ...backupMigrations],
  data: [...personalData, ...backupTables],
  routes,
  jobs: [runErasure, confirmErasure, wipeStorage, tendBackups, expireReceipts],
  commands,
  wasDeleted: async (platform, userId) => (await fateOf(platform, userId)).deleted,
  async beforeServing(platform) {
    // A restore that crashed leaves this behind, where no erasure would reach it.
    await removeDatabase(stagedPathIn(platform.settings.dataDir));
    await applyLedger(platform);
  },
};
