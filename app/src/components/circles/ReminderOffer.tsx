import { REMIND_BEFORE_MS } from '@meal-decider/core/circles/limits';
import type { CircleState } from '@meal-decider/core/circles/state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tick } from '~/components/kit/Tick';
import { useReminder } from '~/hooks/circles/reminders';
import { showFailure } from '~/hooks/kit/notices';

export function ReminderOffer({ circle }: { circle: CircleState }): ReactElement {
  const { t } = useTranslation('circles');
  const { isOn, turn } = useReminder(circle.id);
  return (
    <Tick
      label={t('reminder.start')}
      detail={t('reminder.detail', { minutes: REMIND_BEFORE_MS / 60_000 })}
      checked={isOn}
      onChange={(isWanted) => void turn(isWanted).catch(showFailure)}
    />
  );
}
