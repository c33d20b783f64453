import { currencyName } from '@meal-decider/core/budget/money';
import { priceSigns } from '@meal-decider/core/places/place';

import { useMoneyStyle } from '~/hooks/budget/useMoneyStyle';

/** Writes a price level in the person's currency. */
export function usePriceSigns(): (price: number) => string {
  const name = currencyName(useMoneyStyle());
  return (price) => priceSigns(price, name);
}
