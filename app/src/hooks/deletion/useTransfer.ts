import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Transfer } from '~/services/deletion/transfer';

export interface Progress {
  bytes: number;
  total?: number;
}

export type TransferAttempt<Result, Input> = UseMutationResult<Result | undefined, Error, Input> & {
  progress: Progress;
  cancel(): void;
};

/** A download or upload that shows its progress. Cancelling it, or leaving, ends it with no result. */
export function useTransfer<Result, Input = void>(
  work: (transfer: Transfer, input: Input) => Promise<Result>
): TransferAttempt<Result, Input> {
  const [progress, setProgress] = useState<Progress>({ bytes: 0 });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const attempt = useMutation({
    async mutationFn(input: Input) {
      running.current = new AbortController();
      const { signal } = running.current;
      setProgress({ bytes: 0 });
      const onProgress = (bytes: number, total?: number): void => setProgress({ bytes, total });
      return work({ signal, onProgress }, input).catch((error: unknown) =>
        signal.aborted ? undefined : Promise.reject(error)
      );
    },
  });

  function cancel(): void {
    running.current?.abort();
    attempt.reset();
  }
  return { ...attempt, progress, cancel };
}
