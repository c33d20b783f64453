import { BACKUP_DAYS, RECEIPT_DAYS } from '@meal-decider/core/deletion/receipt';

import type { DataDeclaration } from '../../platform/personal-data';

// What a deletion itself leaves. A living account has nothing here to count or to erase.
const outlivesTheAccount = {
  personal: true as const,
  part: 'account' as const,
  holdings: [],
  erase: async () => 0,
};

export const personalData: DataDeclaration[] = [
  {
    ...outlivesTheAccount,
    name: 'deletions',
    what: 'The receipt of a deletion: its times and totals, and your address until the confirmation mail has gone',
    why: 'To finish the deletion and show you that it is done',
    keptFor: `The address for a day after the erasure at most; the rest, which names nobody, for ${RECEIPT_DAYS} days`,
    stays: `Your receipt stays for ${RECEIPT_DAYS} days. It holds only times and totals.`,
  },
  {
    ...outlivesTheAccount,
    name: 'ledger',
    outsideDatabase: true,
    what: 'The random id of a deleted account, and nothing else',
    why: 'So that your other devices wipe themselves, and no backup brings the account back',
    keptFor: 'For good',
    stays:
      'Your account’s random id stays on a list, so that no backup can bring the account back.',
  },
  {
    ...outlivesTheAccount,
    name: 'backups',
    engine: 'sqlite',
    outsideDatabase: true,
    what: 'Backups of the server’s data, if whoever runs it makes them',
    why: 'To recover from a failure',
    keptFor: `${BACKUP_DAYS} days. What you erase goes from them within a day`,
    stays:
      'A backup that the server cannot reach holds a copy until it can. Your receipt says if there is one.',
  },
  {
    ...outlivesTheAccount,
    name: 'database_files',
    engine: 'postgres',
    outsideDatabase: true,
    what: 'Erased bytes in the database’s own files, and any backups of it',
    why: 'The database reuses that space only in time, and its backups are made outside this app',
    keptFor: 'Until whoever runs the server wipes those files and removes those backups',
    stays:
      'Erased bytes stay in the database’s files, where the app cannot read them, until whoever runs the server runs its wipe command. Their backups hold a copy until they remove them.',
  },
];
