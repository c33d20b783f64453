import { seatSchema } from '@meal-decider/core/groups/requests';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineForm } from '~/components/forms/LineForm';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';

interface SeatSheetProps {
  title: string;
  onAdd: (name: string) => Promise<unknown>;
  children?: ReactNode;
  onClose: () => void;
}

/** Names someone who has no phone, for a spin or for a circle. */
export function SeatSheet({ title, onAdd, children, onClose }: SeatSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const [draft, setDraft] = useState('');
  return (
    <Sheet title={title} opensKeyboard hasDraft={draft.trim() !== ''} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('addSeatMessage')}
      </Text>
      {children}
      <LineForm
        autoFocus
        label={t('seatName')}
        schema={seatSchema.shape.name}
        value={draft}
        onChange={setDraft}
        action={t('addSeatAction')}
        onSubmit={onAdd}
      />
    </Sheet>
  );
}
