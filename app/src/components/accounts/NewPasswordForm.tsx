'use no memo';

import { passwordChangeSchema } from '@meal-decider/core/accounts/requests';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { savePassword } from '~/hooks/account/profile';
import { requestMail } from '~/hooks/account/signIn';
import { useAccountForm } from '~/hooks/account/useAccountForm';
import { showNotice } from '~/hooks/kit/notices';
import { isRefusal } from '~/utils/failure';

import { CodeField, PasswordField } from './fields';
import { FormBody } from './FormBody';
import { MailNote } from './MailNote';

interface NewPasswordFormProps {
  email: string;
  asksForCurrent: boolean;
  onSaved(): void;
  /** Tells the owner whether anything is typed, so that it can ask before closing. */
  onDraft?(hasDraft: boolean): void;
}

/** Falls back on a mailed code when the current password is forgotten or the server wants proof. */
export function NewPasswordForm({
  email,
  asksForCurrent,
  onSaved,
  onDraft,
}: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const mail = useMutation({ mutationFn: () => requestMail({ email, purpose: 'confirm' }) });
  const usesCode = !mail.isIdle;
  const form = useAccountForm({
    schema: passwordChangeSchema,
    defaults: { password: '', currentPassword: asksForCurrent ? '' : undefined },
    async send(change) {
      try {
        await savePassword(change);
      } catch (error) {
        if (isRefusal(error, 'confirmation_needed')) return askForCode();
        throw error;
      }
      showNotice(t('passwordSaved'));
      onSaved();
    },
    fieldOf: { wrong_password: 'currentPassword', wrong_code: 'code', proof_expired: 'code' },
  });
  const { control, submit } = form;
  const { isDirty } = form.formState;
  useEffect(() => onDraft?.(isDirty), [onDraft, isDirty]);

  function askForCode(): void {
    form.reset({ password: form.getValues('password'), code: '' });
    mail.mutate();
  }

  return (
    <FormBody
      form={form}
      action={t('savePassword')}
      after={
        (asksForCurrent || usesCode) && (
          <Button
            variant="text"
            label={t(usesCode ? 'resend' : 'forgot')}
            busy={mail.isPending}
            onPress={askForCode}
          />
        )
      }>
      {mail.data && <MailNote email={email} delivery={mail.data.delivery} />}
      <ActionFailure error={mail.error} />
      {usesCode && <CodeField control={control} name="code" onSubmitEditing={submit} />}
      {asksForCurrent && !usesCode && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('currentPassword')}
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('newPassword')}
        isNew
        onSubmitEditing={submit}
      />
    </FormBody>
  );
}
