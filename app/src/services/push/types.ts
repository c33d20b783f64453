export interface PushNotice {
  title: string;
  body: string;
}

/** Notices that the device shows by itself. None of these rejects when the person has said no. */
export interface PushService {
  /** Called once, as the app starts. */
  start(): void;
  /** Asks, if the system still allows asking, and says whether notices may be shown. */
  requestPermission(): Promise<boolean>;
  /** Shows the notice at that moment, or at once. */
  schedule(notice: PushNotice, at?: Date): Promise<void>;
  notifyBudget80(notice: PushNotice): Promise<void>;
  /** Removes the notices that are waiting. */
  cancelWaiting(): Promise<void>;
  /** Removes the notices that are waiting, and those on show. */
  cancelAll(): Promise<void>;
}
