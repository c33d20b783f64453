import type { Expense } from '@meal-decider/core/budget/collections';
import { formatMoney } from '@meal-decider/core/budget/money';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '~/components/kit/Icon';
import { IconButton } from '~/components/kit/IconButton';
import { ListRow } from '~/components/kit/ListRow';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';
import { useRunOnce } from '~/hooks/kit/useRunOnce';
import { dayName } from '~/utils/budgetDates';
import { dotted } from '~/utils/dotted';

import { CATEGORY_ICONS } from './categoryIcons';

interface ExpenseRowProps {
  expense: Expense;
  last: boolean;
  onEdit: () => void;
  onDelete: () => unknown;
}

const behindRow = (): ReactElement => (
  <View className="w-24 items-center justify-center rounded-field bg-primary">
    <Icon icon={Trash} tone="onDark" />
  </View>
);

export function ExpenseRow({ expense, last, onEdit, onDelete }: ExpenseRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const amount = formatMoney(expense.amount, useMoneyStyle());
  const category = t(`categories.${expense.category}`);
  // A browser ends a mouse drag with a click, which must not open the entry.
  const isSwiping = useRef(false);
  const remove = useRunOnce(onDelete);
  return (
    <Swipeable
      renderRightActions={behindRow}
      rightThreshold={72}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}>
      <View className="bg-surface">
        <ListRow
          icon={CATEGORY_ICONS[expense.category]}
          title={`${amount} · ${category}`}
          detail={dotted(dayName(expense.date), expense.placeName, expense.note)}
          last={last}
          onPress={() => isSwiping.current || onEdit()}
          trailing={
            <IconButton
              icon={Trash}
              label={t('deleteEntry', { amount, category })}
              onPress={remove}
            />
          }
        />
      </View>
    </Swipeable>
  );
}
