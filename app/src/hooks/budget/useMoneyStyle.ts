import type { MoneyStyle } from '@meal-decider/core/budget/money';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useSettings } from '~/hooks/settings/useSettings';

export function useMoneyStyle(): MoneyStyle {
  const { currency } = useSettings();
  const [{ languageTag, decimalSeparator }] = useLocales();
  return useMemo(
    () => ({ currency, locale: languageTag, decimalSeparator: decimalSeparator ?? '.' }),
    [currency, languageTag, decimalSeparator]
  );
}
