'use no memo';

import { formatMoney, readAmount } from '@meal-decider/core/budget/money';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '~/components/kit/FormField';
import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';

interface AmountFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  label: string;
  onSubmit: () => void;
}

/** Shows back how the typing was read, since "1,250" differs from one locale to the next. */
export function AmountField<Values extends FieldValues, Parsed>({
  onSubmit,
  ...field
}: AmountFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation('budget');
  const style = useMoneyStyle();
  const { amount } = readAmount(useWatch({ control: field.control, name: field.name }), style);
  const hint = amount
    ? t('readAs', { amount: formatMoney(amount, style) })
    : t('inCurrency', { currency: style.currency });
  return (
    <FormField {...field} autoFocus inputMode="decimal" hint={hint} onSubmitEditing={onSubmit} />
  );
}
