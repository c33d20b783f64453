'use no memo';

import type { Destination } from '@meal-decider/core/accounts/destination';
import { emailSchema } from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';
import { requestMail } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { useAwaitedCode } from '~/hooks/account/useAwaitedCode';

import { EmailField } from './fields';
import { FormBody } from './FormBody';
import { SignInCodeForm } from './SignInCodeForm';

const schema = z.object({ email: emailSchema });

interface MailSignInFormProps {
  purpose: 'sign-in' | 'reset' | 'delete';
  typedEmail: string;
  destination?: Destination;
}

export function MailSignInForm({
  purpose,
  typedEmail,
  destination,
}: MailSignInFormProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { awaited, loading, remember, forget } = useAwaitedCode(purpose);
  const send = async ({ email }: { email: string }): Promise<void> =>
    remember({ ...(await requestMail({ email, purpose, destination })), email });
  const form = useAccountForm({ schema, defaults: { email: typedEmail }, send });

  if (loading) return null;
  if (awaited) {
    return (
      <SignInCodeForm
        awaited={awaited}
        isReset={purpose === 'reset'}
        onResend={() => send(awaited)}
        onChangeAddress={forget}
      />
    );
  }
  return (
    <FormBody form={form} action={t('sendMail')}>
      <Text tone="muted">{t(`mailLead.${purpose}`)}</Text>
      <EmailField control={form.control} name="email" autoFocus onSubmitEditing={form.submit} />
    </FormBody>
  );
}
