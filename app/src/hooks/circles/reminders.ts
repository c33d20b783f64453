import { remindersFor, type Reminder } from '@meal-decider/core/circles/reminders';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { showNotice } from '~/hooks/kit/notices';
import { useStored } from '~/hooks/records/useStored';
import { changeSetting, useSettings } from '~/hooks/settings/useSettings';
import { pushService } from '~/services/push/pushService';
import { chooseReminder, reminderChoices } from '~/store/groups/reminderChoices';
import { currentScope, perScope } from '~/store/scope';
import { timeOf } from '~/utils/groups/times';
import { logged } from '~/utils/log';

import type { TonightView } from './useTonight';

/** A closed page shows no notification, so a browser gets a calendar file instead. */
export const CAN_REMIND = Platform.OS !== 'web';

const planning = perScope(() => new Mutex());

async function replaceReminders(reminders: Reminder[], isStale: () => boolean): Promise<void> {
  if (isStale()) return;
  await pushService.cancelWaiting();
  for (const { title, spinAt, remindAt } of reminders) {
    if (isStale()) return;
    const body = t('circles:reminder.body', { time: timeOf(spinAt) });
    await pushService.schedule({ title, body }, new Date(remindAt));
  }
}

/** Keeps the phone's waiting notifications in step with the set times that it knows of. */
export function useReminderPlan(tonight: TonightView | undefined, viewerId: string): void {
  const { value: choices, loading } = useStored(reminderChoices);
  const { notifications } = useSettings();
  const circles = tonight?.circles;
  const spin = tonight?.lobby?.state;
  useEffect(() => {
    if (!CAN_REMIND || !circles || loading) return;
    const wantedIds = (choices ?? []).flatMap(({ id, isOn }) => (isOn && notifications ? id : []));
    const reminders = remindersFor({ circles, spin, wantedIds, viewerId }, Date.now());
    let isStale = false;
    planning()
      .runExclusive(() => replaceReminders(reminders, () => isStale))
      .catch(logged('plan reminders'));
    return () => void (isStale = true);
  }, [choices, circles, loading, notifications, spin, viewerId]);
}

interface ReminderSwitch {
  isOn: boolean;
  /** Whether it has yet to be turned on or off. */
  isUndecided: boolean;
  turn: (isOn: boolean) => Promise<void>;
}

/** For a circle, or a one-off group. Turning it on is what asks for the permission. */
export function useReminder(id: string): ReminderSwitch {
  const { value: choices, loading } = useStored(reminderChoices);
  const { notifications } = useSettings();
  const chosen = choices?.find((choice) => choice.id === id);

  async function turn(isWanted: boolean): Promise<void> {
    const isOn = isWanted && (await currentScope().guard(pushService.requestPermission()));
    if (isWanted && !isOn) showNotice(t('circles:reminder.blocked'));
    if (isOn && !notifications) await changeSetting({ key: 'notifications', value: true });
    await chooseReminder(id, isOn);
  }

  return {
    isOn: notifications && chosen?.isOn === true,
    isUndecided: CAN_REMIND && notifications && !loading && !chosen,
    turn,
  };
}
