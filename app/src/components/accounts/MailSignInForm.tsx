'use no memo';

import { magicLinkSchema } from '@meal-decider/core/accounts/requests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '~/components/kit/Text';
import { requestMail, type OnAccepted } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';

import { CodeForm, type AwaitedCode } from './CodeForm';
import { EmailField } from './fields';
import { FormBody } from './FormBody';

interface MailSignInFormProps {
  purpose: 'sign-in' | 'reset';
  email?: string;
  onAccepted: OnAccepted;
}

export function MailSignInForm({
  purpose,
  email = '',
  onAccepted,
}: MailSignInFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const [awaited, setAwaited] = useState<AwaitedCode>();
  const form = useAccountForm({
    schema: magicLinkSchema,
    defaults: { email, purpose },
    async send(request) {
      const resend = (): ReturnType<typeof requestMail> => requestMail(request);
      setAwaited({ ...(await resend()), email: request.email, resend });
    },
  });

  if (awaited) {
    return (
      <CodeForm
        awaited={awaited}
        onAccepted={onAccepted}
        onChangeAddress={() => setAwaited(undefined)}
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
