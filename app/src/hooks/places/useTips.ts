import type { OwnTip, Tip, TipDraft, TipPage } from '@meal-decider/core/places/tips';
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
import { mergeForm, type FormEdit } from '~/hooks/records/forms';

export function draftOfTip(tip: Tip | null): TipDraft {
  const { text = '', rating = null, price = null, photoUrl = null } = tip ?? {};
  return { text, rating, price, photoUrl };
}

async function sendTip(placeId: string, edit: FormEdit<TipDraft>): Promise<OwnTip | null> {
  const draft = await mergeForm(edit, async () => {
    const { mine } = await fetchTips(placeId, undefined);
    return mine && draftOfTip(mine);
  });
  if (!draft) return null;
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
): UseMutationResult<OwnTip | null, Error, FormEdit<TipDraft> | null> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (edit) => (edit ? sendTip(placeId, edit) : deleteTip(placeId).then(() => null)),
    onSuccess: () => cache.invalidateQueries({ queryKey: ['places'] }),
  });
}
