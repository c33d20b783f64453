import { currentScope, perScope, type Timer } from '~/store/scope';
import { logError } from '~/utils/log';
import { once } from '~/utils/once';

import type { PushNotice, PushService } from './types';

const isSupported = typeof Notification !== 'undefined';
const waiting = perScope((): Timer[] => []);
const onShow = once((): Notification[] => []);

function show({ title, body }: PushNotice): void {
  if (!isSupported || Notification.permission !== 'granted') return;
  try {
    onShow().push(new Notification(title, { body }));
  } catch (error) {
    // Chrome on Android has no page notices; the app's own message has already been shown.
    logError('show a notification', error);
  }
}

async function cancelWaiting(): Promise<void> {
  for (const timer of waiting().splice(0)) timer.stop();
}

/** A browser shows a scheduled notice only while the page stays open. */
export const pushService: PushService = {
  start() {},
  requestPermission: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',
  async schedule(notice, at) {
    const timer = currentScope().timer();
    timer.start(at ? at.getTime() - Date.now() : 0, () => show(notice));
    waiting().push(timer);
  },
  notifyBudget80: async (notice) => show(notice),
  cancelWaiting,
  async cancelAll() {
    await cancelWaiting();
    for (const shown of onShow().splice(0)) shown.close();
  },
};
