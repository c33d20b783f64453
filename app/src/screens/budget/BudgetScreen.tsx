import type { Expense } from '@meal-decider/core/budget/collections';
import type { ExpenseDraft } from '@meal-decider/core/budget/forms';
import { firstDayOf, monthOf } from '@meal-decider/core/budget/month';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChart } from '~/components/budget/CategoryChart';
import { ExpenseList } from '~/components/budget/ExpenseList';
import { ExpenseSheet } from '~/components/budget/ExpenseSheet';
import { LimitSheet } from '~/components/budget/LimitSheet';
import { MonthStepper } from '~/components/budget/MonthStepper';
import { StandingCard, TotalCard } from '~/components/budget/StandingCard';
import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { EmptyState } from '~/components/kit/EmptyState';
import { LoadFailure } from '~/components/kit/Failure';
import { SignedInOnly } from '~/components/kit/SignedInOnly';
import { Skeleton } from '~/components/kit/Skeleton';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useBudgetActions } from '~/hooks/budget/useBudgetActions';
import { useMonthSpending } from '~/hooks/budget/useMonthSpending';
import { newRecordId } from '~/hooks/records/edits';
import { useToday } from '~/hooks/wheel/useToday';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';

function MonthlyBudget({ draft }: { draft?: ExpenseDraft }): ReactElement {
  const { t } = useTranslation(['budget', 'kit']);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(draft?.date ?? today));
  const [isSettingLimit, setSettingLimit] = useState(false);
  const [editing, setEditing] = useState<{
    id: string;
    data?: Expense;
    draft?: ExpenseDraft;
  } | null>(() => (draft ? { id: newRecordId(), draft } : null));
  const { data: spending, error, refetch } = useMonthSpending(month);
  const actions = useBudgetActions();
  const standing = spending?.limit ? { ...spending, limit: spending.limit } : null;
  const headsUp = standing && actions.headsUpFor(standing);
  const setLimit = (): void => setSettingLimit(true);

  async function save(id: string, data: Expense): Promise<boolean> {
    const isSaved = await actions.saveEntry(id, { opened: editing?.data, edited: data });
    if (isSaved) setMonth(monthOf(data.date));
    return isSaved;
  }

  // The heads-up stands by the button, so that it is seen however far the list is scrolled.
  const footer = (
    <>
      {headsUp && (
        <Callout kind="warning" icon={BellRing} title={headsUp.title} message={headsUp.body}>
          <Button compact variant="outline" label={t('kit:ok')} onPress={actions.dismissHeadsUp} />
        </Callout>
      )}
      <Button
        icon={Plus}
        variant={spending?.limit === null ? 'outline' : 'primary'}
        label={t('addEntry')}
        onPress={() => setEditing({ id: newRecordId() })}
      />
    </>
  );

  return (
    <InnerFrame title={t('title')} footer={footer}>
      <MonthStepper month={month} onChange={setMonth} />
      {!spending && (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />)}
      {spending?.limit === null && spending.total > 0 && (
        <TotalCard total={spending.total} onSetLimit={setLimit} />
      )}
      {spending?.limit === null && spending.total === 0 && (
        <EmptyState
          icon={Wallet}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: setLimit }}
        />
      )}
      {standing && <StandingCard standing={standing} onEditLimit={setLimit} />}
      {spending && spending.entries.length > 0 ? (
        <>
          <CategoryChart spending={spending} />
          <ExpenseList
            entries={spending.entries}
            onEdit={setEditing}
            onDelete={actions.deleteEntry}
          />
        </>
      ) : (
        Boolean(spending?.limit) && (
          <Text tone="muted" className="py-6 text-center">
            {t('noEntries')}
          </Text>
        )
      )}
      {isSettingLimit && spending && (
        <LimitSheet
          spending={spending}
          onSave={(limit) => actions.setLimit(month, limit)}
          onClose={() => setSettingLimit(false)}
        />
      )}
      {editing && (
        <ExpenseSheet
          expense={editing.data}
          draft={
            editing.draft ?? {
              category: 'dining_out',
              date: monthOf(today) === month ? today : firstDayOf(month),
            }
          }
          onSave={(data) => save(editing.id, data)}
          onClose={() => setEditing(null)}
        />
      )}
    </InnerFrame>
  );
}

export function BudgetScreen({ route }: ScreenProps<'Budget'>): ReactElement {
  const { t } = useTranslation('budget');
  if (useCurrentUser()) return <MonthlyBudget draft={route.params?.draft} />;
  return (
    <InnerFrame title={t('title')}>
      <SignedInOnly reason={t('signInReason')}>{null}</SignedInOnly>
    </InnerFrame>
  );
}
