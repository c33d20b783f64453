import type { PostDraft, PostPage } from '@meal-decider/core/social/posts';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { fetchPosts, sendPost } from '~/api/social';
import { ask } from '~/hooks/kit/questions';
import { uploadPhoto } from '~/hooks/photos/usePhotoPicker';
import { shareRecipeFirst } from '~/hooks/recipes/ownRecipeActions';
import { newRecordId } from '~/hooks/records/edits';
import { removeFromServerWithUndo } from '~/hooks/sync/postponedRemovals';

import { askAbout, BY_CURSOR, refreshSocial, SOCIAL } from './socialCache';

/** One person's posts or, without a handle, the feed. */
export function usePosts(handle?: string): UseInfiniteQueryResult<InfiniteData<PostPage>> {
  return useInfiniteQuery({
    queryKey: [SOCIAL, 'posts', handle],
    queryFn: ({ pageParam }) => askAbout(handle ?? '', fetchPosts(handle, pageParam)),
    ...BY_CURSOR,
  });
}

async function publish(draft: PostDraft): Promise<boolean> {
  if (draft.recipeId && !(await shareRecipeFirst(draft.recipeId))) return false;
  await sendPost({ ...draft, photoUrl: await uploadPhoto(draft.photoUrl) });
  void refreshSocial();
  return true;
}

/** Posts a draft with a local photo. Gives false if the person keeps its recipe private instead. */
export function usePublish(): UseMutationResult<boolean, Error, PostDraft> {
  // One id for every try, so that a retry after a lost answer does not post twice.
  const [clientId] = useState(newRecordId);
  return useMutation({ mutationFn: (draft) => publish({ ...draft, clientId }) });
}

export async function deleteOwnPost(id: string): Promise<void> {
  const agrees = await ask({
    title: t('social:post.deleteQuestion'),
    message: t('social:post.deleteMessage'),
    yes: t('kit:delete'),
  });
  if (agrees) await removeFromServerWithUndo(t('social:post.deleted'), { kind: 'post', id });
}
