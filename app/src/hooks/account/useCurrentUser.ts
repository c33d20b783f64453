import type { User } from '@meal-decider/core/accounts/user';

import { useSession } from '~/store/session';

export function useCurrentUser(): User | null {
  return useSession(({ user }) => user);
}
