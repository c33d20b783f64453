import { useSyncExternalStore } from 'react';

import { isOnline, onOnlineChange } from '~/services/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
