import { serverCache } from '~/api/serverCache';

export const SOCIAL = 'social';

export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ cursor }: { cursor: string | null }): string | null => cursor,
};

/** Any change to posts, follows or blocks can show in every social list. */
export function refreshSocial(): Promise<void> {
  return serverCache.invalidateQueries({ queryKey: [SOCIAL] });
}
