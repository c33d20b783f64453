import type { Day } from '@meal-decider/core/common/calendar';
import { foldText } from '@meal-decider/core/common/text';
import { menus, planSlots } from '@meal-decider/core/planner/collections';
import { changesToApply, menuOfWeek, type ApplyMode } from '@meal-decider/core/planner/menus';
import { slotId, type Menu, type PlanSlot } from '@meal-decider/core/planner/plan';
import { filling, type StoredRecord } from '@meal-decider/core/sync/replica';
import { useTranslation } from 'react-i18next';

import { showNotice } from '~/hooks/kit/notices';
import { ask } from '~/hooks/kit/questions';
import { editWithUndo, removeWithUndo } from '~/hooks/kit/undo';
import { deleting, saveRecord, updating } from '~/hooks/records/edits';
import { useRecords } from '~/hooks/records/useRecords';

interface Menus {
  saved: StoredRecord<Menu>[];
  loading: boolean;
  /** Resolves to false if the name is in use and the person keeps that menu. */
  saveWeek(name: string): Promise<boolean>;
  apply(menu: Menu, mode: ApplyMode): Promise<void>;
  remove(menu: StoredRecord<Menu>): Promise<void>;
}

export function useMenus(monday: Day, slots: readonly PlanSlot[]): Menus {
  const { t } = useTranslation('planner');
  const { records, loading } = useRecords(menus);

  return {
    saved: [...records].sort((a, b) => a.data.name.localeCompare(b.data.name)),
    loading,

    async saveWeek(name) {
      const namesake = records.find(({ data }) => foldText(data.name) === foldText(name));
      const maySave =
        !namesake ||
        (await ask({
          title: t('replaceTitle', { label: namesake.data.name }),
          message: t('menus.replaceMessage'),
          yes: t('replace'),
        }));
      if (!maySave) return false;
      await saveRecord(menus, menuOfWeek(name, monday, slots), namesake?.id);
      showNotice(t('menus.saved', { name }));
      return true;
    },

    async apply(menu, mode) {
      const edits = changesToApply(menu, monday, slots, mode).map(({ time, slot }) =>
        slot && mode === 'fillEmpty'
          ? filling(planSlots, slotId(time), slot)
          : updating(planSlots, slotId(time), () => slot)
      );
      if (edits.length > 0) await editWithUndo(t('menus.applied', { name: menu.name }), edits);
      else showNotice(t('menus.nothingToFill'));
    },

    remove: ({ id, data: { name } }) =>
      removeWithUndo(t('removed', { label: name }), [deleting(menus, id)]),
  };
}
