import { isFinished, type Receipt } from '@meal-decider/core/deletion/receipt';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchReceipt } from '~/api/deletion';
import { useStored } from '~/hooks/records/useStored';
import { heldReceipt } from '~/services/deletion/request';

// Most deletions end within seconds; one that has not by then may take hours.
const EAGER_POLLS = 40;
const EAGER_POLL_MS = 500;
const PATIENT_POLL_MS = 15_000;

interface ReceiptView {
  /** Its data is null if there is no such receipt. */
  query: UseQueryResult<Receipt | null>;
  /** This is the device that asked, and it has been wiped. */
  isWipedHere: boolean;
  /** Drops the receipt's id, the last thing that the device keeps. */
  letGo(): Promise<unknown>;
}

export function useReceipt(receiptId: string): ReceiptView {
  const { value: held } = useStored(heldReceipt);
  const query = useQuery({
    queryKey: ['receipt', receiptId],
    queryFn: () => fetchReceipt(receiptId),
    refetchInterval({ state: { data, dataUpdateCount, status } }) {
      if (data === null || (data && isFinished(data))) return false;
      return status !== 'error' && dataUpdateCount < EAGER_POLLS ? EAGER_POLL_MS : PATIENT_POLL_MS;
    },
  });
  return {
    query,
    isWipedHere: held?.receiptId === receiptId && held.askedFor === null,
    letGo: () => heldReceipt.update((kept) => (kept?.receiptId === receiptId ? null : kept)),
  };
}
