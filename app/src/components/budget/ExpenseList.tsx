import type { Expense } from '@meal-decider/core/budget/collections';
import type { StoredRecord } from '@meal-decider/core/sync/replica';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';

import { ExpenseRow } from './ExpenseRow';

const ROWS_IN_SIGHT = 8;

interface ExpenseListProps {
  entries: StoredRecord<Expense>[];
  onEdit: (entry: StoredRecord<Expense>) => void;
  onDelete: (entry: StoredRecord<Expense>) => void;
}

export function ExpenseList({ entries, onEdit, onDelete }: ExpenseListProps): ReactElement {
  const { t } = useTranslation('budget');
  // Swipeable rows are slow to build, so those below the fold follow the first paint.
  const drawnRows = useDeferredValue(Infinity, ROWS_IN_SIGHT);
  return (
    <Card title={t('entries')}>
      {entries.slice(0, drawnRows).map((entry, index) => (
        <ExpenseRow
          key={entry.id}
          expense={entry.data}
          last={index === entries.length - 1}
          onEdit={() => onEdit(entry)}
          onDelete={() => onDelete(entry)}
        />
      ))}
    </Card>
  );
}
