import { OPENS_BEFORE_MS } from '@meal-decider/core/circles/limits';
import { scheduleSchema, type ScheduleRequest } from '@meal-decider/core/circles/requests';
import type { CircleState } from '@meal-decider/core/circles/state';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '~/components/groups/TimeField';
import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { FieldNote } from '~/components/kit/Field';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useReminder } from '~/hooks/circles/reminders';
import { useCircleMoves, useStopSchedule } from '~/hooks/circles/useCircle';
import { deviceTimeZone, zoneName } from '~/utils/groups/times';
import { toggled } from '~/utils/toggled';

import { ReminderOffer } from './ReminderOffer';
import { WeekdayToggles } from './WeekdayToggles';

const SUGGESTED: ScheduleRequest = { weekdays: [1, 2, 3, 4, 5], time: '18:00' };
const HOUR_MS = 3_600_000;

interface ScheduleSheetProps {
  circle: CircleState;
  onClose: () => void;
}

export function ScheduleSheet({ circle, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation(['circles', 'groups', 'kit']);
  const { id, schedule, timeZone, members } = circle;
  const moves = useCircleMoves(id);
  const stop = useStopSchedule(id);
  const reminder = useReminder(id);
  const [edited, setEdited] = useState<ScheduleRequest>();
  const [failure, setFailure] = useState<unknown>();
  const { weekdays, time } = edited ?? schedule ?? SUGGESTED;
  const isRunning = schedule !== null && !schedule.paused && !edited;
  const host = members.find(({ userId }) => userId === schedule?.hostId);
  const viewer = useCurrentUser();

  async function save(): Promise<void> {
    await moves.setSchedule({ weekdays, time });
    onClose();
    if (reminder.isUndecided) await reminder.turn(true);
  }

  // Saving makes the viewer the host, so it is offered only for a change.
  const footer = (
    <>
      <ActionFailure error={failure} />
      {!isRunning && (
        <Button
          label={t(schedule?.paused ? 'schedule.resume' : 'schedule.save')}
          disabled={!scheduleSchema.safeParse({ weekdays, time }).success}
          onPress={() => save().catch(setFailure)}
        />
      )}
      {schedule && (
        <Button
          variant="text"
          label={t('schedule.stop')}
          onPress={() => stop(schedule).then(onClose, setFailure)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('schedule.title')} footer={footer} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('schedule.about', { hours: OPENS_BEFORE_MS / HOUR_MS })}{' '}
        {isRunning && host && host.userId !== viewer?.id
          ? t('schedule.hostedBy', { name: host.displayName })
          : t('schedule.youHost')}
      </Text>
      <WeekdayToggles
        chosen={weekdays}
        onToggle={(day) => setEdited({ weekdays: toggled(weekdays, day), time })}
      />
      <FieldNote error={weekdays.length === 0 ? t('schedule.needsDay') : undefined} />
      <TimeField
        label={
          timeZone === deviceTimeZone()
            ? t('groups:timer.time')
            : t('schedule.timeIn', { zone: zoneName(timeZone) })
        }
        value={time}
        onChange={(chosen) => setEdited({ weekdays, time: chosen })}
      />
      <FieldNote error={time ? undefined : t('groups:timer.incomplete')} />
      {isRunning && <ReminderOffer circle={circle} />}
    </Sheet>
  );
}
