import { codeSchema, passwordSchema } from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';

import { isRefusal } from '~/utils/failure';

import { requestMail } from './signIn';
import { useAwaitedCode, type AwaitedCode } from './useAwaitedCode';

export interface Identity {
  password?: string;
  code?: string;
}

export interface IdentityCheck {
  /** What the form's `proof` field holds. With `none` there is no field, until the server asks. */
  kind: 'password' | 'code' | 'none';
  schema: z.ZodMiniType<string, string>;
  awaited: AwaitedCode | null;
  mailCode(): Promise<void>;
  /** Makes a change with the typed proof. False if it has mailed a code instead. */
  attempt(proof: string, change: (identity: Identity) => Promise<unknown>): Promise<boolean>;
}

const SCHEMAS = { password: passwordSchema, code: codeSchema, none: z.string() };

/** The refusals that belong beside the `proof` field. */
export const PROOF_REFUSALS = {
  wrong_password: 'proof',
  wrong_code: 'proof',
  proof_expired: 'proof',
} as const;

/** Shows that a signed-in person owns the account: by its password, or else by a mailed code. */
export function useIdentityCheck(form: string, email: string, hasPassword: boolean): IdentityCheck {
  const { awaited, remember, forget } = useAwaitedCode(form);
  const kind = awaited ? 'code' : hasPassword ? 'password' : 'none';
  const mailCode = async (): Promise<void> =>
    remember({ ...(await requestMail({ email, purpose: 'confirm' })), email });

  async function attempt(
    proof: string,
    change: (identity: Identity) => Promise<unknown>
  ): Promise<boolean> {
    try {
      await change(kind === 'none' ? {} : { [kind]: proof });
    } catch (error) {
      if (!isRefusal(error, 'confirmation_needed')) throw error;
      await mailCode();
      return false;
    }
    await forget();
    return true;
  }

  return { kind, schema: SCHEMAS[kind], awaited, mailCode, attempt };
}
