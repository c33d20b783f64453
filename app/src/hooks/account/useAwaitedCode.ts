import { PROOF_MINUTES } from '@meal-decider/core/accounts/fields';
import { mailSentSchema } from '@meal-decider/core/accounts/requests';
import { DEVICE_STORES } from '@meal-decider/core/deletion/device-stores';
import * as z from '@meal-decider/core/z';
import { useEffect } from 'react';

import { useStored } from '~/hooks/records/useStored';
import { defineStore } from '~/services/storage';
import { logged } from '~/utils/log';

const schema = z.extend(mailSentSchema, {
  email: z.string(),
  /** From a sign-up. Its password is never stored. */
  displayName: z.optional(z.string()),
  expiresAt: z.number(),
});

export type AwaitedCode = Omit<z.infer<typeof schema>, 'expiresAt'>;

const awaitedCodes = defineStore({ ...DEVICE_STORES.awaitedCode, schema });

export async function forgetAwaitedCodes(): Promise<void> {
  for (const form of await awaitedCodes.keys()) await awaitedCodes.remove(form);
}

interface Awaiting {
  awaited: AwaitedCode | null;
  loading: boolean;
  remember(awaited: AwaitedCode): Promise<void>;
  forget(): Promise<void>;
}

/** The mail that a form is waiting for. It outlives a reload, since people leave to read it. */
export function useAwaitedCode(form: string): Awaiting {
  const { value, loading } = useStored(awaitedCodes, form);
  // Only on opening: a form that is in view stays, and offers a new code.
  useEffect(() => {
    awaitedCodes
      .update((stored) => (stored && stored.expiresAt > Date.now() ? stored : null), form)
      .catch(logged('drop an expired code'));
  }, [form]);
  return {
    awaited: value,
    loading,
    remember: (awaited) =>
      awaitedCodes.set({ ...awaited, expiresAt: Date.now() + PROOF_MINUTES * 60_000 }, form),
    forget: () => awaitedCodes.remove(form),
  };
}
