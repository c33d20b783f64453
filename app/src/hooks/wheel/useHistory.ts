import { dayOf, type Day } from '@meal-decider/core/common/calendar';
import type { Choice } from '@meal-decider/core/food/choice';
import { PASS_THE_PHONE_ID } from '@meal-decider/core/wheel/diners';
import { useTranslation } from 'react-i18next';

import { useGroupResults } from '~/hooks/groups/useGroupList';
import { dotted } from '~/utils/dotted';
import { whosePick } from '~/utils/groups/wording';

import { useSpinHistory } from './useSpinHistory';

export interface HistoryEntry {
  /** A result's id, or a group's code. */
  id: string;
  isGroup: boolean;
  choice: Choice;
  detail?: string;
  at: number;
}

interface History {
  days: { day: Day; entries: HistoryEntry[] }[];
  loading: boolean;
  hasOwn: boolean;
  /** Why the group results are missing. */
  groupsError: unknown;
  /** Undefined once everything is shown. */
  showEarlier?: () => unknown;
}

/** The results of your own wheels and of your group spins, by day, newest first. */
export function useHistory(): History {
  const { t } = useTranslation('wheel');
  const own = useSpinHistory();
  const groups = useGroupResults();

  const solo = own.days
    .flatMap(({ results }) => results)
    .map(({ id, data: { choice, spunAt, wheelId } }): HistoryEntry => {
      const detail = wheelId === PASS_THE_PHONE_ID ? t('passThePhone.title') : undefined;
      return { id, isGroup: false, choice, detail, at: new Date(spunAt).getTime() };
    });
  const shared = (groups.data ?? []).flatMap(({ code: id, title, result }): HistoryEntry[] => {
    if (!result) return [];
    const detail = dotted(title, whosePick(result));
    return [{ id, isGroup: true, choice: result.choice, detail, at: Date.parse(result.decidedAt) }];
  });

  // Beyond where one list has been read, the other alone would look like all there was.
  const ownEnd = (own.showEarlier && solo.at(-1)?.at) ?? 0;
  const groupsEnd = groups.hasNextPage ? (shared.at(-1)?.at ?? 0) : 0;
  const end = Math.max(ownEnd, groupsEnd);
  const days: History['days'] = [];
  for (const entry of [...solo, ...shared]
    .filter(({ at }) => at >= end)
    .sort((a, b) => b.at - a.at)) {
    const day = dayOf(new Date(entry.at));
    if (days.at(-1)?.day !== day) days.push({ day, entries: [] });
    days.at(-1)?.entries.push(entry);
  }

  return {
    days,
    loading: own.loading || (groups.isLoading && solo.length === 0),
    hasOwn: solo.length > 0,
    groupsError: groups.error,
    showEarlier: groupsEnd > ownEnd ? () => groups.fetchNextPage() : own.showEarlier,
  };
}
