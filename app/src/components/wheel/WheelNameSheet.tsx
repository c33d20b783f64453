import { wheelNameSchema } from '@meal-decider/core/wheel/collections';
import type { ListedWheel } from '@meal-decider/core/wheel/wheel-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { wheelName } from '~/hooks/wheel/useWheels';
import { createWheel, renameWheel } from '~/hooks/wheel/wheelEdits';

import { Sheet } from '~/components/kit/Sheet';
import { LineForm } from '~/components/forms/LineForm';

/** Renames the wheel, or names a new one if there is none. */
export function WheelNameSheet({
  wheel,
  onClose,
}: {
  wheel?: ListedWheel;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const current = wheel ? wheelName(wheel) : '';
  const [draft, setDraft] = useState(current);

  async function save(name: string): Promise<void> {
    if (!wheel) await createWheel(name);
    else if (name !== current && !(await renameWheel(wheel, name))) return;
    onClose();
  }

  return (
    <Sheet
      title={t(wheel ? 'renameWheel' : 'newWheel')}
      opensKeyboard
      hasDraft={draft !== current}
      onClose={onClose}>
      <LineForm
        autoFocus
        label={t('wheelName')}
        placeholder={t('wheelNameExample')}
        schema={wheelNameSchema}
        value={draft}
        onChange={setDraft}
        action={t(wheel ? 'kit:save' : 'create')}
        onSubmit={save}
      />
    </Sheet>
  );
}
