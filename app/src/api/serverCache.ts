import { focusManager, notifyManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useSession } from '~/store/session';
import { isRefusal } from '~/utils/failure';

// With the default, a timer, a second tap can arrive before `isPending` has made its button busy.
notifyManager.setScheduler(queueMicrotask);

/** React Query's cache of the server's answers. It lives in memory and belongs to one account. */
export const serverCache = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once and says so, where the default would wait in silence.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(isRefusal(error) && error.status < 500),
      retryDelay: 400,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function keepServerCacheCurrent(): void {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  useSession.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    serverCache.removeQueries({ type: 'inactive' });
    void serverCache.resetQueries();
  });
}
