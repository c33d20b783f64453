import type { Day } from '@meal-decider/core/common/calendar';
import {
  adding,
  editsOf,
  regenerating,
  removing,
  ticking,
  unticking,
} from '@meal-decider/core/grocery/changes';
import type { ManualItem } from '@meal-decider/core/grocery/item';
import {
  groceryLines,
  isRemoved,
  plannedIngredients,
  type GroceryLine,
} from '@meal-decider/core/grocery/list';
import { groceryItems } from '@meal-decider/core/planner/collections';
import { recipeIdOf } from '@meal-decider/core/planner/plan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showNotice } from '~/hooks/kit/notices';
import { editWithUndo, removeWithUndo } from '~/hooks/kit/undo';
import { saveOrExplain } from '~/hooks/planner/saving';
import { useWeekPlan } from '~/hooks/planner/useWeekPlan';
import { useRecipesById } from '~/hooks/recipes/useRecipesById';
import { editRecords, newRecordId } from '~/hooks/records/edits';
import { useRecords } from '~/hooks/records/useRecords';

import { useCarryOver } from './useCarryOver';

interface GroceryList {
  lines: GroceryLine[];
  loading: boolean;
  /** The labels of planned recipes whose ingredients could not be read, by cause. */
  missing: Record<'gone' | 'offline', string[]>;
  tick(line: GroceryLine, checked: boolean): void;
  remove(line: GroceryLine): Promise<void>;
  add(item: ManualItem): Promise<void>;
  regenerate(): Promise<void>;
}

export function useGroceryList(monday: Day): GroceryList {
  const { t } = useTranslation('planner');
  useCarryOver(monday);
  const plan = useWeekPlan(monday);
  const stored = useRecords(groceryItems, monday);
  const recipes = useRecipesById(plan.slots.flatMap((slot) => recipeIdOf(slot) ?? []));

  const items = useMemo(() => stored.records.map(({ data }) => data), [stored.records]);
  const lines = useMemo(() => {
    const ingredients = plannedIngredients(plan.slots, (id) => recipes.get(id)?.recipe);
    return groceryLines(ingredients, items);
  }, [plan.slots, recipes, items]);

  const labelsOf = (status: 'loading' | 'gone' | 'offline'): string[] => {
    const slots = plan.slots.filter(
      (slot) => recipes.get(recipeIdOf(slot) ?? '')?.status === status
    );
    return [...new Set(slots.map(({ label }) => label))];
  };

  return {
    lines: lines.filter((line) => !isRemoved(line)),
    loading: plan.loading || stored.loading || labelsOf('loading').length > 0,
    missing: { gone: labelsOf('gone'), offline: labelsOf('offline') },

    tick: (line, checked) =>
      void saveOrExplain(editsOf(checked ? ticking(monday, line) : unticking(line))),

    remove: (line) =>
      removeWithUndo(t('removed', { label: line.name }), editsOf(removing(monday, line))),

    async add(item) {
      await editRecords(editsOf(adding(monday, lines, item, newRecordId())));
      showNotice(t('grocery.added', { name: item.name }));
    },

    async regenerate() {
      const change = regenerating(items);
      const count = change.drop.length;
      if (count === 0) showNotice(t('grocery.upToDate'));
      else await editWithUndo(t('grocery.broughtBack', { count }), editsOf(change));
    },
  };
}
