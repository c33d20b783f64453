import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/kit/IconButton';

import { ActionSheet, type LobbyAction } from './ActionSheet';

interface ActionMenuProps {
  /** Whom the actions are about. */
  name: string;
  actions: (LobbyAction | false)[];
}

/** The dots at the end of a person's row. */
export function ActionMenu({ name, actions }: ActionMenuProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const [isOpen, setOpen] = useState(false);
  const allowed = actions.filter((action) => !!action);
  if (allowed.length === 0) return null;
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('memberMenu', { name })}
        className="-me-2"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ActionSheet title={name} actions={allowed} onClose={() => setOpen(false)} />}
    </>
  );
}
