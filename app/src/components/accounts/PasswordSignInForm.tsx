'use no memo';

import type { Destination } from '@meal-decider/core/accounts/destination';
import { loginSchema } from '@meal-decider/core/accounts/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { signInByPassword } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';

import { EmailField, PasswordField } from './fields';
import { FormBody } from './FormBody';

interface PasswordSignInFormProps {
  destination?: Destination;
  onForgot(email: string): void;
}

export function PasswordSignInForm({
  destination,
  onForgot,
}: PasswordSignInFormProps): ReactElement {
  const { t } = useTranslation(['accounts', 'kit']);
  const form = useAccountForm({
    schema: loginSchema,
    defaults: { email: '', password: '' },
    send: (login) => signInByPassword(login, destination),
    fieldOf: { wrong_password: 'password' },
  });
  const { control, getValues, setFocus, submit } = form;
  return (
    <FormBody
      form={form}
      action={t('kit:signIn')}
      after={
        <Button variant="text" label={t('forgot')} onPress={() => onForgot(getValues('email'))} />
      }>
      <EmailField
        control={control}
        name="email"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={submit} />
    </FormBody>
  );
}
