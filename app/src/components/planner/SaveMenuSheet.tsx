import type { Day } from '@meal-decider/core/common/calendar';
import { menuNameSchema, type PlanSlot } from '@meal-decider/core/planner/plan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '~/components/kit/Sheet';
import { LineForm } from '~/components/forms/LineForm';
import { useMenus } from '~/hooks/planner/useMenus';

export interface MenuSheetProps {
  monday: Day;
  slots: readonly PlanSlot[];
  onClose: () => void;
}

export function SaveMenuSheet({ monday, slots, onClose }: MenuSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'kit']);
  const { saveWeek } = useMenus(monday, slots);
  const [name, setName] = useState('');

  return (
    <Sheet title={t('menus.save')} opensKeyboard hasDraft={name.trim() !== ''} onClose={onClose}>
      <LineForm
        autoFocus
        label={t('menus.name')}
        placeholder={t('menus.nameExample')}
        schema={menuNameSchema}
        value={name}
        onChange={setName}
        action={t('kit:save')}
        onSubmit={async (cleaned) => (await saveWeek(cleaned)) && onClose()}
      />
    </Sheet>
  );
}
