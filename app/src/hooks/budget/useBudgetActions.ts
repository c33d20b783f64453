import { budgets, expenses, type Expense } from '@meal-decider/core/budget/collections';
import { formatMoney } from '@meal-decider/core/budget/money';
import type { Month } from '@meal-decider/core/budget/month';
import {
  levelOf,
  overspendBy,
  percentOf,
  remainingOf,
  saveExpense,
  type Standing,
} from '@meal-decider/core/budget/spending';
import type { StoredRecord } from '@meal-decider/core/sync/replica';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '~/hooks/kit/questions';
import { removeWithUndo } from '~/hooks/kit/undo';
import { deleting, saveRecord } from '~/hooks/records/edits';
import { mergeRecordForm, type FormEdit } from '~/hooks/records/forms';
import { noteAmountsIn, useSettings } from '~/hooks/settings/useSettings';
import { pushService } from '~/services/push/pushService';
import type { PushNotice } from '~/services/push/types';
import { replica } from '~/services/records/replica';
import { monthName } from '~/utils/budgetDates';
import { logged } from '~/utils/log';

import { useMoneyStyle } from './useMoneyStyle';

export interface BudgetActions {
  /** The heads-up that a save raised for this month, while it holds and until it is dismissed. */
  headsUpFor(standing: Standing): PushNotice | null;
  dismissHeadsUp(): void;
  setLimit(month: Month, limit: number): Promise<void>;
  /** False if the person chose not to go over the limit, or not to bring a deleted entry back. */
  saveEntry(id: string, edit: FormEdit<Expense>): Promise<boolean>;
  deleteEntry(entry: StoredRecord<Expense>): Promise<void>;
}

/** A device that got its limit by sync has not been asked for permission yet. */
async function notify(notice: PushNotice): Promise<void> {
  if (await pushService.requestPermission()) await pushService.notifyBudget80(notice);
}

export function useBudgetActions(): BudgetActions {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  const { notifications } = useSettings();
  const [warnedOf, setWarnedOf] = useState<Month | null>(null);

  const words = (standing: Standing): Record<'month' | 'total' | 'limit' | 'gap', string> => ({
    month: monthName(standing.month),
    total: formatMoney(standing.total, style),
    limit: formatMoney(standing.limit, style),
    gap: formatMoney(Math.abs(remainingOf(standing)), style),
  });

  const noticeOf = (standing: Standing): PushNotice => ({
    title: t('headsUp.title', { percent: percentOf(standing) }),
    body: t('headsUp.body', words(standing)),
  });

  return {
    headsUpFor: (standing) =>
      standing.month === warnedOf && levelOf(standing) !== 'under' ? noticeOf(standing) : null,
    dismissHeadsUp: () => setWarnedOf(null),

    async setLimit(month, limit) {
      await noteAmountsIn(style.currency);
      await saveRecord(budgets, { month, limit });
      if (notifications) pushService.requestPermission().catch(logged('ask to notify'));
    },

    async saveEntry(id, edit) {
      const over = await overspendBy(replica, { id, data: edit.edited });
      const goesAhead =
        !over ||
        (await ask({
          title: t('overspend.title'),
          message: t('overspend.message', words(over)),
          yes: t('overspend.yes'),
        }));
      const data = goesAhead && (await mergeRecordForm(expenses, id, edit));
      if (!data) return false;
      await noteAmountsIn(style.currency);
      const reached = await saveExpense(replica, { id, data });
      if (reached) setWarnedOf(reached.month);
      if (reached && notifications) notify(noticeOf(reached)).catch(logged('notify'));
      return true;
    },

    deleteEntry: ({ id }) => removeWithUndo(t('deleted'), [deleting(expenses, id)]),
  };
}
