import { seatSchema } from '@meal-decider/core/groups/requests';
import type { LobbyMember } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';
import { Sheet } from '~/components/kit/Sheet';
import { LineForm } from '~/components/forms/LineForm';
import { useMove } from '~/hooks/groups/useMove';

interface SeatSheetProps {
  code: string;
  onAdded: (seat: LobbyMember) => void;
  onClose: () => void;
}

export function SeatSheet({ code, onAdded, onClose }: SeatSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const seats = useMove(code, 'seats');
  const [draft, setDraft] = useState('');

  async function add(name: string): Promise<void> {
    const { members } = await seats.submit({ name });
    const seat = members.find(({ seatedBy, displayName }) => seatedBy && displayName === name);
    if (seat) onAdded(seat);
  }

  return (
    <Sheet title={t('addSeat')} opensKeyboard hasDraft={draft.trim() !== ''} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('addSeatMessage')}
      </Text>
      <LineForm
        autoFocus
        label={t('seatName')}
        schema={seatSchema.shape.name}
        value={draft}
        onChange={setDraft}
        action={t('addSeatAction')}
        onSubmit={add}
      />
    </Sheet>
  );
}
