import { randomHex128 } from '@meal-decider/core/common/random';
import type { DataPart } from '@meal-decider/core/deletion/parts';
import type {
  DeletionPreview,
  DeletionRequest,
  PrivacyNotice,
} from '@meal-decider/core/deletion/request';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { fetchDeletionPreview, fetchPrivacyNotice } from '~/api/deletion';
import { serverCache } from '~/api/serverCache';
import { ask } from '~/hooks/kit/questions';
import { sendUnsent, syncNow } from '~/hooks/sync/useSyncStatus';
import { erasePart } from '~/services/deletion/erasePart';
import { downloadExport } from '~/services/deletion/exportFile';
import { requestDeletion } from '~/services/deletion/request';
import { unlessStalled } from '~/services/deletion/transfer';
import { fillSecurely } from '~/utils/secureRandom';

import { useTransfer, type TransferAttempt } from './useTransfer';

export type DeletionAttempt = UseMutationResult<
  void,
  Error,
  { accountId: string; proof: DeletionRequest }
>;

export type PartAttempt = UseMutationResult<void, Error, DeletionRequest>;

/** What the server holds once it has been sent what waited, and how many edits it still lacks. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview & { unsent: number }> {
  return useQuery({
    queryKey: ['deletion-preview'],
    async queryFn() {
      const unsent = await sendUnsent();
      return { ...(await fetchDeletionPreview()), unsent };
    },
    gcTime: 0,
  });
}

/** After the server has changed the account's data by itself. */
export function refreshAfterChange(): void {
  void syncNow();
  void serverCache().invalidateQueries();
}

export function usePrivacyNotice(): UseQueryResult<PrivacyNotice> {
  return useQuery({ queryKey: ['privacy'], queryFn: fetchPrivacyNotice });
}

async function mayDownload(signal: AbortSignal): Promise<boolean> {
  const count = await sendUnsent();
  if (count === 0 || signal.aborted) return !signal.aborted;
  return ask({
    title: t('deletion:unsent.title', { count }),
    message: t('deletion:unsent.notDownloaded', { count }),
    yes: t('deletion:unsent.anyway'),
  });
}

export function useDataExport(): TransferAttempt<void, void> {
  return useTransfer(async (transfer) => {
    if (!(await mayDownload(transfer.signal))) return;
    const handOver = await unlessStalled(transfer, downloadExport);
    await handOver();
  });
}

export function usePartErasure(part: DataPart, onErased: (receiptId: string) => void): PartAttempt {
  const [receiptId] = useState(() => randomHex128(fillSecurely));
  return useMutation({
    mutationFn: (proof) => erasePart(part, { ...proof, receiptId }),
    onSuccess() {
      refreshAfterChange();
      onErased(receiptId);
    },
  });
}

export function useDeletionAttempt(): DeletionAttempt {
  return useMutation({ mutationFn: ({ accountId, proof }) => requestDeletion(accountId, proof) });
}
