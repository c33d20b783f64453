import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface AccountsParams {
  SignIn: undefined;
  Account: undefined;
}

export const accountsScreens: ScreenTable<AccountsParams> = {
  SignIn: { component: StillToCome, link: 'sign-in' },
  Account: { component: StillToCome, link: 'account' },
};
