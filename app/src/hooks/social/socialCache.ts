import { handleKey } from '@meal-decider/core/accounts/fields';
import type { Post, PostPage } from '@meal-decider/core/social/posts';
import type { InfiniteData } from '@tanstack/react-query';

import { serverCache } from '~/api/serverCache';
import { isRefusal } from '~/utils/failure';

export const SOCIAL = 'social';

export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ cursor }: { cursor: string | null }): string | null => cursor,
};

/** Any change to posts, follows or blocks can show in every social list. */
export function refreshSocial(): Promise<void> {
  return serverCache().invalidateQueries({ queryKey: [SOCIAL] });
}

/** Passes a call's answer on. If it says that the person is gone, their posts go from every list. */
export async function askAbout<Answer>(handle: string, call: Promise<Answer>): Promise<Answer> {
  try {
    return await call;
  } catch (error) {
    if (isRefusal(error, 'person_not_found')) dropPostsOf(handle);
    throw error;
  }
}

function dropPostsOf(handle: string): void {
  const isOthers = ({ author }: Post): boolean => handleKey(author.handle) !== handleKey(handle);
  serverCache().setQueriesData<InfiniteData<PostPage>>(
    { queryKey: [SOCIAL, 'posts'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, posts: page.posts.filter(isOthers) })),
      }
  );
}
