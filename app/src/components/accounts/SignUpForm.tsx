'use no memo';

import type { Destination } from '@meal-decider/core/accounts/destination';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signUp } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { useAwaitedCode } from '~/hooks/account/useAwaitedCode';

import { EmailField, NameField, PasswordField } from './fields';
import { FormBody } from './FormBody';
import { SignInCodeForm } from './SignInCodeForm';

const withoutPassword = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z.string(),
});
const withPassword = z.extend(withoutPassword, { password: newPasswordSchema });

interface SignUpFormProps {
  asksForPassword: boolean;
  destination?: Destination;
  /** Other ways on, shown until a code has been mailed. */
  after?: ReactNode;
}

/** The whole of signing up, the mailed code included. */
export function SignUpForm({
  asksForPassword,
  destination,
  after,
}: SignUpFormProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { awaited, loading, remember, forget } = useAwaitedCode('sign-up');
  const [sentPassword, setSentPassword] = useState<string>();

  async function send(displayName: string, email: string, password?: string): Promise<void> {
    const sent = await signUp({ displayName, email, password, destination });
    setSentPassword(password);
    if (sent) await remember({ ...sent, displayName, email });
  }

  const form = useAccountForm({
    schema: asksForPassword ? withPassword : withoutPassword,
    defaults: { displayName: '', email: '', password: '' },
    send: ({ displayName, email, password }) => send(displayName, email, password || undefined),
    fieldOf: { email_taken: 'email' },
  });
  const { control, setFocus, submit } = form;

  if (loading) return null;
  if (awaited) {
    const { displayName = '', email } = awaited;
    return (
      <SignInCodeForm
        awaited={awaited}
        password={sentPassword}
        onResend={() => send(displayName, email, sentPassword)}
        onChangeAddress={() => {
          form.reset({ ...form.getValues(), displayName, email });
          return forget();
        }}
      />
    );
  }
  return (
    <FormBody form={form} action={t(asksForPassword ? 'createAccount' : 'mailCode')} after={after}>
      <NameField
        control={control}
        name="displayName"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        hint={t('emailHint')}
        enterKeyHint={asksForPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={asksForPassword ? () => setFocus('password') : submit}
      />
      {asksForPassword && (
        <PasswordField control={control} name="password" isNew onSubmitEditing={submit} />
      )}
    </FormBody>
  );
}
