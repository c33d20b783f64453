'use no memo';

import { codeSchema } from '@meal-decider/core/accounts/fields';
import type { MailSent } from '@meal-decider/core/accounts/requests';
import * as z from '@meal-decider/core/z';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { signInByProof, type OnAccepted } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { showNotice } from '~/hooks/kit/notices';

import { CodeField } from './fields';
import { FormBody } from './FormBody';
import { MailNote } from './MailNote';

const schema = z.object({ code: codeSchema });

export interface AwaitedCode extends MailSent {
  email: string;
  resend(): Promise<unknown>;
}

interface CodeFormProps {
  awaited: AwaitedCode;
  onChangeAddress(): void;
  onAccepted?: OnAccepted;
}

export function CodeForm({
  awaited: { email, delivery, resend },
  onChangeAddress,
  onAccepted,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useAccountForm({
    schema,
    defaults: { code: '' },
    send: ({ code }) => signInByProof({ email, code }, onAccepted),
    fieldOf: { wrong_code: 'code', proof_expired: 'code' },
  });
  const again = useMutation({ mutationFn: resend, onSuccess: () => showNotice(t('resent')) });
  return (
    <FormBody
      form={form}
      action={t('continue')}
      after={
        <>
          <ActionFailure error={again.error} />
          <Button
            variant="text"
            label={t('resend')}
            busy={again.isPending}
            onPress={again.mutate}
          />
          <Button variant="text" label={t('changeAddress')} onPress={onChangeAddress} />
        </>
      }>
      <MailNote email={email} delivery={delivery} />
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
    </FormBody>
  );
}
