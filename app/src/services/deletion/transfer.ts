import { Refusal } from '@meal-decider/core/common/refusal';
import { t } from 'i18next';

import { currentScope } from '~/store/scope';

export const STALL_MS = 30_000;

export interface Transfer {
  signal: AbortSignal;
  /** The total is unknown for a zip that is made as it is sent. */
  onProgress(bytes: number, total?: number): void;
}

/** Once a file is sent, the server may work on it for this long before it answers. */
const ANSWER_MS = 10 * 60_000;

/** Runs a download or upload of any length, and gives it up when its bytes stop moving. */
export async function unlessStalled<T>(
  { signal, onProgress }: Transfer,
  work: (transfer: Transfer) => Promise<T>
): Promise<T> {
  const scope = currentScope();
  const [ending, watchdog] = [new AbortController(), scope.timer()];
  const end = (): void => ending.abort();
  signal.addEventListener('abort', end);
  scope.onEnd(end);
  if (signal.aborted) end();
  watchdog.start(STALL_MS, end);
  try {
    return await scope.guard(
      work({
        signal: ending.signal,
        onProgress(bytes, total) {
          watchdog.start(bytes === total ? ANSWER_MS : STALL_MS, end);
          onProgress(bytes, total);
        },
      })
    );
  } catch (error) {
    if (signal.aborted || !ending.signal.aborted) throw error;
    throw new Refusal(504, 'stalled', t('deletion:transfer.stalled'));
  } finally {
    watchdog.stop();
  }
}
