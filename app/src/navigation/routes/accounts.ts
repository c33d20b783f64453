import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export interface AccountsParams {
  /** `token` and `reset` come from a mailed link. */
  SignIn: { step?: 'sign-up' | 'password' | 'mail'; token?: string; reset?: string } | undefined;
  Account: undefined;
}

export const accountsScreens: ScreenTable<AccountsParams> = {
  SignIn: {
    component: deferred(async () => (await import('~/screens/accounts/SignInScreen')).SignInScreen),
    link: 'sign-in',
  },
  Account: {
    component: deferred(
      async () => (await import('~/screens/accounts/AccountScreen')).AccountScreen
    ),
    link: 'account',
  },
};
