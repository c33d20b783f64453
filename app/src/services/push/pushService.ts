import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { logged } from '~/utils/log';

import type { PushNotice, PushService } from './types';

type Channel = 'budget' | 'groups';

async function openChannel(channelId: Channel): Promise<void> {
  // This throws in Expo Go, which lacks the library's channel provider. A notice whose channel is
  // missing still shows, on the library's own.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t(`${channelId}:title`),
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(logged('make a notification channel'));
}

async function show(channelId: Channel, { title, body }: PushNotice, at?: Date): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await openChannel(channelId);
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
      : { channelId },
  });
}

export const pushService: PushService = {
  start() {
    // Without a handler, a notice that arrives while the app is in front is dropped. The app shows
    // its own message then, so the system only keeps it in the list.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  },
  async requestPermission() {
    // Android 13 asks for permission only once a channel exists.
    await openChannel('budget');
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  schedule: (notice, at) => show('groups', notice, at),
  notifyBudget80: (notice) => show('budget', notice),
  cancelWaiting: () => Notifications.cancelAllScheduledNotificationsAsync(),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
