import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { PushNotice, PushService } from './types';

const channelId = 'budget';

// Without a handler, a notice that arrives while the app is in front is dropped. The app shows its
// own message then, so the system only keeps it in the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 asks for permission only once a channel exists. Elsewhere this does nothing.
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: t('budget:title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

async function schedule({ title, body }: PushNotice, at?: Date): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
      : { channelId },
  });
}

export const pushService: PushService = {
  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  schedule,
  notifyBudget80: (notice) => schedule(notice),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
