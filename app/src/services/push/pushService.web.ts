import { once } from '~/utils/once';

import type { PushNotice, PushService } from './types';

const isSupported = typeof Notification !== 'undefined';
const waiting = once((): ReturnType<typeof setTimeout>[] => []);
const onShow = once((): Notification[] => []);

function show({ title, body }: PushNotice): void {
  if (!isSupported || Notification.permission !== 'granted') return;
  try {
    onShow().push(new Notification(title, { body }));
  } catch {
    // Chrome on Android has no page notices; the app's own message has already been shown.
  }
}

async function cancelWaiting(): Promise<void> {
  for (const timer of waiting().splice(0)) clearTimeout(timer);
}

/** A browser shows a scheduled notice only while the page stays open. */
export const pushService: PushService = {
  start() {},
  requestPermission: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',
  async schedule(notice, at) {
    waiting().push(setTimeout(() => show(notice), at ? at.getTime() - Date.now() : 0));
  },
  notifyBudget80: async (notice) => show(notice),
  cancelWaiting,
  async cancelAll() {
    await cancelWaiting();
    for (const shown of onShow().splice(0)) shown.close();
  },
};
