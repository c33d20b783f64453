import { cuisineName } from '@meal-decider/core/food/cuisines';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { t } from 'i18next';

import { dotted } from '~/utils/dotted';

export function describeMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('recipes:minutes', { minutes });
  return minutes ? t('recipes:hoursAndMinutes', { hours, minutes }) : t('recipes:hours', { hours });
}

/** "30 min · Indian" */
export function describeRecipe({ cookMinutes, cuisine }: Recipe): string {
  return dotted(cookMinutes && describeMinutes(cookMinutes), cuisineName(cuisine));
}
