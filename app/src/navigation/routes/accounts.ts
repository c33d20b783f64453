import { deferred } from '~/components/kit/deferred';

import type { ScreenTable } from '../screenTable';

export type SignInStep = 'sign-up' | 'password' | 'mail' | 'reset' | 'name' | 'new-password';

export interface AccountsParams {
  /**
   * The whole of the screen's state, so that a reload carries on. `next` is the address to go on to.
   * `token` and `reset` come from a mailed link.
   */
  SignIn: { step?: SignInStep; next?: string; token?: string; reset?: string } | undefined;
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
