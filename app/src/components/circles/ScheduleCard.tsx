import { REMIND_BEFORE_MS, UNANSWERED_TO_PAUSE } from '@meal-decider/core/circles/limits';
import type { CircleState } from '@meal-decider/core/circles/state';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { CAN_REMIND, useReminder } from '~/hooks/circles/reminders';
import { describeSchedule } from '~/utils/groups/schedules';
import { timeOf } from '~/utils/groups/times';

import { ScheduleSheet } from './ScheduleSheet';

export function ScheduleCard({ circle }: { circle: CircleState }): ReactElement {
  const { t } = useTranslation('circles');
  const [isOpen, setOpen] = useState(false);
  const reminder = useReminder(circle.id);
  const { schedule, upcoming } = circle;
  const [next] = upcoming;

  const detail = !schedule
    ? t('schedule.noneDetail')
    : schedule.paused || !next
      ? t('schedule.pausedDetail', { count: UNANSWERED_TO_PAUSE })
      : reminder.isOn
        ? t('reminder.at', { time: timeOf(Date.parse(next) - REMIND_BEFORE_MS) })
        : t(CAN_REMIND ? 'reminder.off' : 'calendar.offer');
  return (
    <Card className="!py-1">
      <ListRow
        last
        icon={AlarmClock}
        title={describeSchedule(circle)}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ScheduleSheet circle={circle} onClose={() => setOpen(false)} />}
    </Card>
  );
}
