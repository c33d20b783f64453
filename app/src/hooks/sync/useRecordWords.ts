import { formatMoney } from '@meal-decider/core/budget/money';
import type { RecordWords } from '@meal-decider/core/sync/collection';
import { t } from 'i18next';

import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';
import { dayName, monthName } from '~/utils/budgetDates';

export function useRecordWords(): RecordWords {
  const style = useMoneyStyle();
  return {
    day: dayName,
    month: monthName,
    money: (amount) => formatMoney(amount, style),
    diet: (diet) => t(`kit:diets.${diet}`),
  };
}
