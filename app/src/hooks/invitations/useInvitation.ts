import {
  pathOf,
  type Invitation,
  type InvitationLink,
} from '@meal-decider/core/invitations/invitation';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { showFailure } from '~/hooks/kit/notices';
import { invitationQuery } from '~/services/invitations/arrive';
import { servedPage } from '~/services/invitations/servedPage';
import type { PageStatus } from '~/services/invitations/types';
import { formatDate } from '~/utils/formatDate';
import { timeAndDay } from '~/utils/invitations/timeAndDay';
import { headlineOf, type Headline } from '~/utils/invitations/wording';

import { useKeptPick, type KeptPick } from './useKeptPick';

const REFRESH_MS = { open: 5000, spinning: 1000, decided: 30_000, unavailable: 30_000 };

export interface LiveInvitation extends KeptPick {
  query: UseQueryResult<Invitation>;
  headline?: Headline;
  /** Of the server's first screen. It counts as absent once it shows a stage that has passed. */
  page: PageStatus;
}

/** What a link shows, kept current, and the pick that is made at it. */
export function useInvitation(link: InvitationLink): LiveInvitation {
  const { t } = useTranslation('invitation');
  const isSignedIn = useCurrentUser() !== null;
  const isFocused = useIsFocused();
  const pick = useKeptPick(pathOf(link));
  const [served] = useState(servedPage.invitation);
  // A sign-up that has begun is not taken away. Whatever happened meanwhile shows after it.
  const isLive = isFocused && !pick.kept;
  const query = useQuery({
    ...invitationQuery(link),
    initialData: served,
    refetchOnMount: !served,
    refetchOnWindowFocus: isLive,
    refetchOnReconnect: isLive,
    refetchInterval: ({ state: { data } }) => isLive && REFRESH_MS[data?.stage ?? 'open'],
  });
  const { data } = query;
  const headline = data && headlineOf(data, t, (instant) => timeAndDay(instant, formatDate));

  const status = useSyncExternalStore(servedPage.subscribe, servedPage.status);
  const isCurrent = data === served || (data?.stage === 'open' && served?.stage === 'open');
  const page = isCurrent ? status : 'absent';
  useEffect(() => {
    if (headline && page !== 'absent') servedPage.update(headline, isSignedIn);
  }, [headline, page, isSignedIn]);

  const keepDraft = useEffectEvent(() => {
    const draft = servedPage.draft();
    if (draft) pick.keep(draft).catch(showFailure);
  });
  useEffect(() => {
    if (page === 'submitted') keepDraft();
  }, [page]);

  return { ...pick, query, headline, page };
}
