import {
  draftOfTip,
  type OwnTip,
  type TipDraft,
  type TipPage,
} from '@meal-decider/core/places/tips';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { fetchTips, putTip } from '~/api/places';
import { ask } from '~/hooks/kit/questions';
import { uploadPhoto } from '~/hooks/photos/usePhotoPicker';
import { mergeForm, type FormEdit } from '~/hooks/records/forms';
import { removeFromServerWithUndo } from '~/hooks/sync/postponedRemovals';
import { sendAllPostponed } from '~/services/sync/postponed';

async function sendTip(placeId: string, edit: FormEdit<TipDraft>): Promise<OwnTip | null> {
  // An earlier tip's removal would otherwise take this one.
  await sendAllPostponed();
  const draft = await mergeForm(edit, async () => {
    const { mine } = await fetchTips(placeId);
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

/** Saves the person's tip. The place's rating follows wherever it shows. */
export function useSaveTip(
  placeId: string
): UseMutationResult<OwnTip | null, Error, FormEdit<TipDraft>> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (edit) => sendTip(placeId, edit),
    onSuccess: () => cache.invalidateQueries({ queryKey: ['places'] }),
  });
}

export async function deleteOwnTip(placeId: string, tip: OwnTip): Promise<void> {
  const agrees = await ask({
    title: t('places:tips.deleteQuestion'),
    message: t('places:tips.deleteMessage'),
    yes: t('kit:delete'),
  });
  const removal = { kind: 'tip', id: placeId, seen: draftOfTip(tip) } as const;
  if (agrees) await removeFromServerWithUndo(t('places:tips.deleted'), removal);
}
