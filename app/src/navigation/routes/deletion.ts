import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface DeletionParams {
  YourData: undefined;
  DataPart: { part: string };
  EraseAccount: undefined;
  Receipt: { receiptId: string };
  PrivacyNotice: undefined;
}

export const deletionScreens: ScreenTable<DeletionParams> = {
  YourData: {
    component: deferred(
      async () => (await import('~/screens/deletion/YourDataScreen')).YourDataScreen
    ),
    link: 'your-data',
  },
  DataPart: {
    component: deferred(
      async () => (await import('~/screens/deletion/DataPartScreen')).DataPartScreen
    ),
    link: 'your-data/:part',
  },
  EraseAccount: {
    component: deferred(
      async () => (await import('~/screens/deletion/EraseAccountScreen')).EraseAccountScreen
    ),
    link: 'delete-account',
  },
  Receipt: {
    component: deferred(
      async () => (await import('~/screens/deletion/ReceiptScreen')).ReceiptScreen
    ),
    link: 'deletions/:receiptId',
  },
  PrivacyNotice: {
    component: deferred(
      async () => (await import('~/screens/deletion/PrivacyNoticeScreen')).PrivacyNoticeScreen
    ),
    link: 'privacy',
  },
};
