import { useEffect } from 'react';

import { useStored } from '~/hooks/records/useStored';
import { markWatched, watchedSpins } from '~/store/groups/watchedSpins';
import { logged } from '~/utils/log';

/** Whether this device has shown a spin's result. Undefined until that has been read. */
export function useWasWatched(groupId: string): boolean | undefined {
  const { value, loading } = useStored(watchedSpins);
  return loading ? undefined : value?.includes(groupId) === true;
}

export function useMarkWatched(groupId: string, isShown: boolean): void {
  useEffect(() => {
    if (isShown) markWatched(groupId).catch(logged('note a watched spin'));
  }, [groupId, isShown]);
}
