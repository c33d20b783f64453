'use no memo';

import { passwordSchema } from '@meal-decider/core/accounts/fields';
import type { Verification } from '@meal-decider/core/accounts/requests';
import * as z from '@meal-decider/core/z';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Callout } from '~/components/kit/Callout';
import { signInByProof } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { showFailure } from '~/hooks/kit/notices';
import { isRefusal } from '~/utils/failure';

import { PasswordField } from './fields';
import { FormBody } from './FormBody';

const schema = z.object({ password: passwordSchema });

interface PasswordCheckFormProps {
  proof: Verification;
  onExpired(): void;
}

/** Lets whoever first proves an address keep a password that was given for it before. */
export function PasswordCheckForm({ proof, onExpired }: PasswordCheckFormProps): ReactElement {
  const { t } = useTranslation('accounts');

  async function signIn(password: string | null): Promise<void> {
    try {
      await signInByProof({ ...proof, password });
    } catch (error) {
      if (!isRefusal(error, 'proof_expired')) throw error;
      showFailure(error);
      onExpired();
    }
  }

  const form = useAccountForm({
    schema,
    defaults: { password: '' },
    send: ({ password }) => signIn(password),
    fieldOf: { wrong_password: 'password' },
  });
  return (
    <FormBody
      form={form}
      action={t('passwordCheck.keep')}
      after={
        <Button variant="text" label={t('passwordCheck.skip')} onPress={() => signIn(null)} />
      }>
      <Callout title={t('passwordCheck.title')} message={t('passwordCheck.message')} />
      <PasswordField
        control={form.control}
        name="password"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}
