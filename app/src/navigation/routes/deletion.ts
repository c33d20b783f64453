import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface DeletionParams {
  EraseAccount: undefined;
  Receipt: { receiptId: string };
  PrivacyNotice: undefined;
}

export const deletionScreens: ScreenTable<DeletionParams> = {
  EraseAccount: { component: StillToCome, link: 'delete-account' },
  Receipt: { component: StillToCome, link: 'deletions/:receiptId' },
  PrivacyNotice: { component: StillToCome, link: 'privacy' },
};
