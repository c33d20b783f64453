import type { OwnTip, TipDraft, TipPage } from '@meal-decider/core/places/tips';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { deleteTip, fetchTips, putTip } from '~/api/places';
import { uploadPhoto } from '~/hooks/photos/usePhotoPicker';

async function sendTip(placeId: string, draft: TipDraft): Promise<OwnTip> {
  return putTip(placeId, {
    ...draft,
    photoUrl: draft.photoUrl && (await uploadPhoto(draft.photoUrl)),
  });
}

export function useTips(placeId: string): UseInfiniteQueryResult<InfiniteData<TipPage>> {
  return useInfiniteQuery({
    queryKey: ['places', 'tips', placeId],
    queryFn: ({ pageParam }) => fetchTips(placeId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
  });
}

/** Saves the person's tip, or with null deletes it. The place's rating follows wherever it shows. */
export function useTipChange(
  placeId: string
): UseMutationResult<OwnTip | null, Error, TipDraft | null> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (draft) => (draft ? sendTip(placeId, draft) : deleteTip(placeId).then(() => null)),
    onSuccess: () => cache.invalidateQueries({ queryKey: ['places'] }),
  });
}
