import type { PushNotice, PushService } from './types';

const isSupported = typeof Notification !== 'undefined';
/** How to take back each notice that is waiting or on show. */
const cancels: (() => void)[] = [];

function show({ title, body }: PushNotice): void {
  if (!isSupported || Notification.permission !== 'granted') return;
  try {
    const shown = new Notification(title, { body });
    cancels.push(() => shown.close());
  } catch {
    // Chrome on Android has no page notices; the app's own message has already been shown.
  }
}

/** A browser shows a scheduled notice only while the page stays open. */
export const pushService: PushService = {
  requestPermission: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',
  async schedule(notice, at) {
    const timer = setTimeout(() => show(notice), at ? at.getTime() - Date.now() : 0);
    cancels.push(() => clearTimeout(timer));
  },
  notifyBudget80: async (notice) => show(notice),
  async cancelAll() {
    for (const cancel of cancels.splice(0)) cancel();
  },
};
