import type { ReactElement } from 'react';

import { useProof } from '~/hooks/account/useProof';

import { CodeForm, type CodeFormProps } from './CodeForm';
import { PasswordCheckForm } from './PasswordCheckForm';

interface SignInCodeFormProps extends Omit<CodeFormProps, 'onCode'> {
  /** What was typed at sign-up, for as long as the page has not been reloaded. */
  password?: string;
  isReset?: boolean;
}

export function SignInCodeForm({ password, isReset, ...form }: SignInCodeFormProps): ReactElement {
  const { prove, held, release } = useProof(isReset);
  if (held) return <PasswordCheckForm proof={held} onExpired={release} />;
  const { email } = form.awaited;
  return <CodeForm {...form} onCode={(code) => prove({ email, code, password })} />;
}
