import type { Category } from '@meal-decider/core/budget/collections';
import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';

import type { LucideIcon } from '~/components/kit/Icon';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  dining_out: Utensils,
  groceries: ShoppingBasket,
  coffee: Coffee,
  delivery: Bike,
  other: Receipt,
};
