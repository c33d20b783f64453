'use no memo';

import { registerSchema } from '@meal-decider/core/accounts/requests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signUp } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';

import { CodeForm, type AwaitedCode } from './CodeForm';
import { EmailField, NameField, PasswordField } from './fields';
import { FormBody } from './FormBody';

/** The whole of signing up, the mailed code included. It starts the session and never navigates. */
export function SignUpForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const [awaited, setAwaited] = useState<AwaitedCode>();
  const form = useAccountForm({
    schema: registerSchema,
    defaults: { displayName: '', email: '', password: '' },
    async send(details) {
      const sent = await signUp(details);
      if (sent) setAwaited({ ...sent, email: details.email, resend: () => signUp(details) });
    },
    fieldOf: { email_taken: 'email' },
  });
  const { control, setFocus, submit } = form;

  if (awaited) return <CodeForm awaited={awaited} onChangeAddress={() => setAwaited(undefined)} />;
  return (
    <FormBody form={form} action={t('createAccount')}>
      <NameField
        control={control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        hint={t('emailHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" isNew onSubmitEditing={submit} />
    </FormBody>
  );
}
