import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { perScope } from '~/store/scope';
import { isRefusal } from '~/utils/failure';
import { logError } from '~/utils/log';

const isOwnFault = (error: unknown): boolean => isRefusal(error) && error.status < 500;

/** A screen shows the failure. What is not the person's own doing is logged as well. */
const logging = (task: string): { onError(error: unknown): void } => ({
  onError: (error) => void (isOwnFault(error) || logError(task, error)),
});

/** React Query's cache of the server's answers, in memory only. */
export const serverCache = perScope(
  () =>
    new QueryClient({
      queryCache: new QueryCache(logging('fetch from the server')),
      mutationCache: new MutationCache(logging('send to the server')),
      defaultOptions: {
        // Offline, a call fails at once and says so, where the default would wait in silence.
        queries: {
          networkMode: 'always',
          refetchOnReconnect: true,
          retry: (failures, error) => failures < 1 && !isOwnFault(error),
          retryDelay: 400,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    })
);
