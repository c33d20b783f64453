import type { Verification } from '@meal-decider/core/accounts/requests';
import { useState } from 'react';

import { isRefusal } from '~/utils/failure';

import { signInByProof } from './signIn';

interface Proving {
  prove(proof: Verification): Promise<void>;
  /** A good link or code that is held back until the person has been asked for their password. */
  held?: Verification;
  release(): void;
}

export function useProof(isReset?: boolean): Proving {
  const [held, setHeld] = useState<Verification>();
  async function prove(proof: Verification): Promise<void> {
    try {
      await signInByProof(proof, isReset);
    } catch (error) {
      if (!isRefusal(error, 'password_check') && !isRefusal(error, 'wrong_password')) throw error;
      setHeld(proof);
    }
  }
  return { prove, held, release: () => setHeld(undefined) };
}
