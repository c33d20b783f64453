import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { NoConnectionError } from '~/utils/failure';
import { fetchAhead } from '~/utils/fetchAhead';
import { loadLate } from '~/utils/loadLate';

import { LoadFailure } from './Failure';
import { Skeleton } from './Skeleton';

const WAITING = (
  <View className="grow bg-surface p-4">
    <Skeleton />
  </View>
);

/**
 * A component whose code is left out of the first web bundle and fetched soon after. Unlike
 * `React.lazy`, it shows at once when its code is already there, and can retry a failed fetch.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  waiting: ReactNode = WAITING,
  /** An optional part that cannot be fetched is left out without a word. */
  { isOptional = false } = {}
): ComponentType<Props> {
  let loaded: { Part: ComponentType<Props> } | undefined;
  const fetchPart = async (): Promise<typeof loaded> => (loaded ??= { Part: await loadLate(load) });
  fetchAhead(fetchPart);

  return function Deferred(props: Props): ReactElement {
    const [state, setState] = useState<typeof loaded | { error: unknown }>(loaded);
    useEffect(() => {
      if (!state) fetchPart().then(setState, (error: unknown) => setState({ error }));
    }, [state]);
    if (state && 'error' in state) {
      if (isOptional) return <>{waiting}</>;
      // Only a browser fetches code.
      const error = Platform.OS === 'web' ? new NoConnectionError() : state.error;
      return <LoadFailure error={error} onRetry={() => setState(undefined)} />;
    }
    return state ? <state.Part {...props} /> : <>{waiting}</>;
  };
}
