'use no memo';

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { limitFormSchema } from '@meal-decider/core/budget/forms';
import { amountText } from '@meal-decider/core/budget/money';
import { HEADS_UP_PERCENT, type MonthSpending } from '@meal-decider/core/budget/spending';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '~/components/forms/FormSheet';
import { Text } from '~/components/kit/Text';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';
import { monthName } from '~/utils/budgetDates';

import { AmountField } from './AmountField';

interface LimitSheetProps {
  spending: MonthSpending;
  onSave: (limit: number) => Promise<void>;
  onClose: () => void;
}

export function LimitSheet({ spending, onSave, onClose }: LimitSheetProps): ReactElement {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  const [opened] = useState(spending.limit);
  const [failure, setFailure] = useState<unknown>();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(limitFormSchema(style)),
    defaultValues: { limit: opened === null ? '' : amountText(opened, style) },
  });
  const save = handleSubmit(({ limit }) =>
    limit === opened ? onClose() : onSave(limit).then(onClose, setFailure)
  );
  const state = { isDirty: formState.isDirty, isSubmitting: formState.isSubmitting };
  return (
    <FormSheet opensKeyboard title={t('limitTitle')} {...{ state, failure, onClose }} onSave={save}>
      <AmountField control={control} name="limit" label={t('limit')} onSubmit={save} />
      <Text variant="small" tone="muted">
        {t('limitNote', { month: monthName(spending.month), percent: HEADS_UP_PERCENT })}
      </Text>
    </FormSheet>
  );
}
