import type { Destination } from '@meal-decider/core/accounts/destination';
import { labelSchema } from '@meal-decider/core/food/choice';
import { useEffect } from 'react';

import { useStored } from '~/hooks/records/useStored';
import type { PickDraft } from '~/invitation-page/form';
import { forgetPick, keepPick, keptPickAt, keptPicks } from '~/services/invitations/keptPick';
import { logged } from '~/utils/log';

export interface KeptPick {
  kept: Destination | null;
  loading: boolean;
  keep(draft: Pick<PickDraft, 'text' | 'isAnything'>): Promise<void>;
  forget(): Promise<void>;
}

/** What was picked at the invitation with this address, once Continue has been pressed there. */
export function useKeptPick(path: string): KeptPick {
  const { value, loading } = useStored(keptPicks);
  useEffect(() => {
    keptPickAt(path).catch(logged('drop an expired pick'));
  }, [path]);
  return {
    kept: value?.path === path ? { path, pick: value.pick } : null,
    loading,
    keep: ({ text, isAnything }) =>
      keepPick({ path, pick: isAnything ? null : labelSchema.safeParse(text).data }),
    forget: forgetPick,
  };
}
