import type { Feature } from '../../platform/feature';
import { refuseHalfRestored } from './backups/restore';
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
  migrations,
  data: personalData,
  routes,
  jobs: [runErasure, confirmErasure, wipeStorage, expireReceipts],
  commands,
  wasDeleted: async (platform, userId) => (await fateOf(platform, userId)).deleted,
  async beforeServing(platform) {
    refuseHalfRestored(platform);
    await applyLedger(platform);
  },
};
