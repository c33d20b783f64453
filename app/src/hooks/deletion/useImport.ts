import { Refusal } from '@meal-decider/core/common/refusal';
import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  type ImportReport,
} from '@meal-decider/core/deletion/import-report';
import { useState } from 'react';

import { sendImport } from '~/api/deletion';
import { sendUnsent } from '~/hooks/sync/useSyncStatus';
import { dropPickedZips } from '~/services/deletion/exportFile';
import { pickZip, type PickedZip } from '~/services/deletion/importFile';
import { unlessStalled } from '~/services/deletion/transfer';

import { refreshAfterChange } from './useDeletion';
import { useTransfer, type TransferAttempt } from './useTransfer';

export interface ImportFlow {
  /** Null until a file is picked. */
  zip: PickedZip | null;
  preview: TransferAttempt<ImportReport, PickedZip>;
  run: TransferAttempt<ImportReport, PickedZip>;
  pick(): Promise<void>;
  close(): void;
}

export function useImport(): ImportFlow {
  const [zip, setZip] = useState<PickedZip | null>(null);
  const preview = useTransfer(async (transfer, picked: PickedZip) => {
    if (picked.bytes > MAX_IMPORT_BYTES) throw new Refusal(413, 'too_large', IMPORT_TOO_LARGE);
    // The counts, the tier's limits and the currency are judged by what the server holds.
    await sendUnsent();
    return unlessStalled(transfer, (watched) =>
      sendImport(picked.formPart, watched, { preview: 1 })
    );
  });
  const run = useTransfer((transfer, picked: PickedZip) =>
    unlessStalled(transfer, (watched) => sendImport(picked.formPart, watched)).finally(
      refreshAfterChange
    )
  );

  return {
    ...{ zip, preview, run },
    async pick() {
      const picked = await pickZip();
      if (!picked) return;
      setZip(picked);
      preview.mutate(picked);
    },
    close() {
      preview.cancel();
      run.cancel();
      setZip(null);
      dropPickedZips();
    },
  };
}
