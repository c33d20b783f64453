import { codeSchema, passwordSchema } from '@meal-decider/core/accounts/fields';
import type { User } from '@meal-decider/core/accounts/user';
import type { DeletionRequest } from '@meal-decider/core/deletion/request';
import { useState } from 'react';

import { requestMail } from '~/api/account';
import { useAwaitedCode, type AwaitedCode } from '~/hooks/account/useAwaitedCode';
import { isRefusal } from '~/utils/failure';

const SCHEMAS = { password: passwordSchema, code: codeSchema };

type ProofKind = keyof typeof SCHEMAS;

export interface Proof {
  user: User;
  /** Null for someone without a password, until a code has been mailed. */
  kind: ProofKind | null;
  awaited: AwaitedCode | null;
  typed: string;
  mistake?: string;
  /** Why the attempt failed, if it was not the proof. */
  otherFailure: Error | null;
  retype(text: string): void;
  mailCode(): Promise<void>;
  switchToPassword(): Promise<void>;
  /** What to send, or nothing if the field must be mended first. */
  read(): DeletionRequest | undefined;
}

/** The password or mailed code with which a person confirms an erasure. */
export function useProof(
  form: string,
  user: User,
  attempt: { error: Error | null; reset(): void }
): Proof {
  const { awaited, remember, forget } = useAwaitedCode(form);
  const kind = awaited ? 'code' : user.hasPassword ? 'password' : null;
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string>();
  const { error } = attempt;
  const isWrong = isRefusal(error) && error.status === 403;

  function retype(text: string): void {
    setTyped(text);
    setMistake(undefined);
    if (error) attempt.reset();
  }

  return {
    ...{ user, kind, awaited, typed, retype },
    mistake: isWrong ? error.message : mistake,
    otherFailure: isWrong ? null : error,
    async mailCode() {
      const { email } = user;
      await remember({ ...(await requestMail({ email, purpose: 'confirm' })), email });
      retype('');
    },
    async switchToPassword() {
      await forget();
      retype('');
    },
    read() {
      if (!kind) return undefined;
      const parsed = SCHEMAS[kind].safeParse(typed);
      setMistake(parsed.error?.issues[0]?.message);
      return parsed.data ? { [kind]: parsed.data } : undefined;
    },
  };
}
