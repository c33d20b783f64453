'use no memo';

import { codeSchema } from '@meal-decider/core/accounts/fields';
import * as z from '@meal-decider/core/z';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import type { AwaitedCode } from '~/hooks/account/useAwaitedCode';
import { showNotice } from '~/hooks/kit/notices';

import { CodeField } from './fields';
import { FormBody } from './FormBody';
import { MailNote } from './MailNote';

const schema = z.object({ code: codeSchema });

export interface CodeFormProps {
  awaited: AwaitedCode;
  onCode(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
  onChangeAddress(): unknown;
}

/** Takes a mailed code, and sends it as soon as it is whole. */
export function CodeForm({
  awaited,
  onCode,
  onResend,
  onChangeAddress,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useAccountForm({
    schema,
    defaults: { code: '' },
    send: ({ code }) => onCode(code),
    fieldOf: { wrong_code: 'code', proof_expired: 'code' },
  });
  const wholeCode = codeSchema.safeParse(form.watch('code')).data;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (wholeCode) void submit();
  }, [wholeCode]);

  async function resend(): Promise<void> {
    await onResend();
    form.reset();
    showNotice(t('resent'));
  }

  return (
    <FormBody
      form={form}
      action={t('continue')}
      after={
        <>
          <Button variant="text" label={t('resend')} onPress={resend} />
          <Button variant="text" label={t('changeAddress')} onPress={onChangeAddress} />
        </>
      }>
      <MailNote {...awaited} />
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
    </FormBody>
  );
}
