import { useSyncState } from '~/services/sync/start';

/** A text from the last sync that changes whenever the person's Tonight card does. */
export function useTonightHint(): string | undefined {
  return useSyncState(({ tonight }) => tonight);
}
