import type { UntimedState } from '@meal-decider/core/groups/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tick } from '~/components/kit/Tick';
import { useMove } from '~/hooks/groups/useMove';

import { SeatSheet } from './SeatSheet';

interface SpinSeatSheetProps {
  state: UntimedState;
  onAdded: (seatId: string) => void;
  onClose: () => void;
}

export function SpinSeatSheet({ state, onAdded, onClose }: SpinSeatSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const seats = useMove(state.code, 'seats');
  const [guest, setGuest] = useState(false);

  async function add(name: string): Promise<void> {
    const { members } = await seats.submit({ name, guest });
    const seat = members.findLast(({ seatedBy }) => seatedBy);
    if (seat) onAdded(seat.id);
  }

  return (
    <SeatSheet title={t('addSeat')} onAdd={add} onClose={onClose}>
      {state.circleId && (
        <Tick
          label={t('seatOnce')}
          detail={t('seatOnceDetail')}
          checked={guest}
          onChange={setGuest}
        />
      )}
    </SeatSheet>
  );
}
